/** Hermes normalizes through the platform, which is slow, so ASCII text skips it. */
function normalizeUnicode(text: string, form: 'NFC' | 'NFD'): string {
  return /[\u0080-\uffff]/.test(text) ? text.normalize(form) : text;
}

/** Removes soft hyphens and zero-width characters, composes accents and collapses whitespace. */
export function cleanText(text: string): string {
  const visibleText = text.replace(/[\u00ad\u200b\u2060\ufeff]/g, '');
  return normalizeUnicode(visibleText, 'NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the case- and accent-insensitive form of `text` that comparisons use. */
export function foldText(text: string): string {
  return normalizeUnicode(cleanText(text).toLowerCase(), 'NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss');
}

/** Splits `text` at any line terminator and returns the cleaned, non-empty lines. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map(cleanText)
    .filter((line) => line !== '');
}

/** Shortens `text` to at most `maxLength` UTF-16 code units, ending in an ellipsis, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${prefix.trimEnd()}…`;
}

/** Orders by code unit, which gives the same order on every device whatever its language. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns `items` in alphabetical order of their text, ignoring case and accents. */
export function sortByText<T>(items: Iterable<T>, getText: (item: T) => string): T[] {
  return [...items]
    .map((item) => ({ item, sortKey: foldText(getText(item)) }))
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}
