/** Matches "Step 1:", "Schritt 1 von 4", "1. Schritt", "1.", "1)", "1 –" and bullets. */
export const STEP_MARKER =
  /^(?:(?:step|schritt) ?\d{1,2}(?: ?(?:of|von|\/) ?\d{1,2})?\b ?[.:)|–-]?|\d{1,2}\.? schritt\b:?|\d{1,2}(?:\.\)?|\)|:?$| ?[–-] )(?!\d)|[•*–-] ) ?/i;
const BARE_STEP_NUMBER = /^\d+(?= ?\p{Lu})/u;

/** A number without punctuation may be a quantity, so it is removed only if the numbers count all the entries. */
export function removeStepNumbers(entries: string[]): string[] {
  const isCounted =
    entries.length > 1 && entries.every((entry, index) => Number(BARE_STEP_NUMBER.exec(entry)?.[0]) === index + 1);
  return entries.map((entry) => entry.replace(isCounted ? BARE_STEP_NUMBER : STEP_MARKER, '').trim());
}
