export type JsonObject = Record<string, unknown>;

/** Recipes nest a few levels deep. Deeper data is ignored, so that it cannot overflow the call stack. */
export const MAX_JSON_DEPTH = 20;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Any schema.org property may hold one value, a list or nested lists. Returns the values as a flat list. */
export function listValues(value: unknown): unknown[] {
  return [value].flat(MAX_JSON_DEPTH).filter((item) => item !== null && item !== undefined);
}

/** Returns the non-blank texts of a property. An object stands for its `@value`, `name` or `text`. */
export function listTexts(value: unknown): string[] {
  return listValues(value)
    .map((item) => (isJsonObject(item) ? (item['@value'] ?? item.name ?? item.text) : item))
    .flatMap((item) => (typeof item === 'string' || typeof item === 'number' ? String(item).trim() : []))
    .filter((text) => text !== '');
}

/** Returns the first non-blank text of any of `values`, or an empty string. */
export function getFirstText(...values: unknown[]): string {
  return listTexts(values)[0] ?? '';
}
