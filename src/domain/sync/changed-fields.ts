import isDeepEqual from 'fast-deep-equal';

/** A form writes only the fields that the user changed, so that another member's edits to the others survive. */
export function selectChangedFields<T extends object>(fields: T, baseline: object | null): Partial<T> {
  const baselineValues = new Map(Object.entries(baseline ?? {}));
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => !isDeepEqual(value, baselineValues.get(name)),
  );
  return Object.fromEntries(changedEntries) as Partial<T>;
}
