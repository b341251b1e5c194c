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
