import type { RecognizedWord } from '../page-recognizer';

/** Misreadings that no German or English word looks like, with their replacements. A space splits the word. */
const CORRECTIONS: [RegExp, string][] = [
  [/(?<=\d[oO]?)[oO](?=[oO]?(?:$|\P{L}|k?g\b|ml\b))/gu, '0'], // old-style figures: "35o°F"
  [/(?<![\p{L}\p{N}])[lI](?=\p{N}|\/\d|[.,]\d)/gu, '1'], // "l½", "I00"
  [/(?<=\p{Ll}|^Ö)I(?=\p{Ll}|\b)/gu, 'l'], // "WaInuss"
  [/(?<=^\p{L}?\p{Ll}+)0(?=\p{Ll}*$)/u, 'o'], // "s0"
  [/^l(?=[fmnst])/, 'I'], // "lngwer"
  [/^f(?=[gnsvx]|[lr][lmst])/, 'fi'], // the ligature in "fnely" and "frst"
  [/(?<=\p{L})–(?=\p{L}|$)|(?<=\d)–(?=\p{L})/gu, '-'],
  [/(?<=\p{L}{2}[,;])(?=[\p{L}\p{N}])|(?<=\p{Ll}{3}[.:])(?=\p{Lu})/gu, ' '], // "tender.Remove"
  [/(?<=^\d{1,2}[.)])(?=\p{Lu})/u, ' '], // "1.Heat"
  [/(?<=^\p{N}+)['"]?(?=\p{L}{3}|EL|TL)/u, ' '], // "2EL", "2'scallions"
  [/[•|]+/g, ' $& '],
];

/** In many typefaces "1", "l" and "I" are the same stroke, so their position tells which one it is. */
function resolveStroke(text: string, previousText: string | undefined): string {
  if (!/^[1lI]$/.test(text)) return text;
  const followsFraction = /\p{No}$|\d[/,]\d+$/u.test(previousText ?? '');
  if (followsFraction || (text !== '1' && /^\d+(?:\.\d+)?$/.test(previousText ?? ''))) return 'l';
  return text === 'l' && /\p{L},?$/u.test(previousText ?? '') ? 'I' : text;
}

export function correctWords(words: RecognizedWord[]): RecognizedWord[] {
  return words
    .flatMap((word) => {
      const text = CORRECTIONS.reduce(
        (result, [pattern, replacement]) => result.replace(pattern, replacement),
        word.text,
      );
      const getX = (offset: number) => word.left + ((word.right - word.left) * offset) / text.length;
      return [...text.matchAll(/\S+/g)].map(({ 0: part, index }) => ({
        ...word,
        text: part,
        left: getX(index),
        right: getX(index + part.length),
      }));
    })
    .map((word, index, all) => ({ ...word, text: resolveStroke(word.text, all[index - 1]?.text) }));
}
