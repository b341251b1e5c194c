import { foldText } from '@core/text';

import { memoize } from './memoize';

const SPELLING_VARIANTS = new Map([
  ['sosse', 'sauce'],
  ['yoghurt', 'yogurt'],
  ['jogurt', 'joghurt'],
  ['chilli', 'chili'],
  ['fillet', 'filet'],
  ['typ ', 'type '],
  ['fest kochend', 'festkochend'],
  ['mehlig kochend', 'mehligkochend'],
  ['mozarella', 'mozzarella'],
  ['mayonaise', 'mayonnaise'],
  ['tumeric', 'turmeric'],
  ['zuchini', 'zucchini'],
]);

const PLURAL_MARK_OR_APOSTROPHE = /\((?:e[nrs]?|n|s|se)\)|\/(?:e[nr]?|n|s)\b|['’`´]/g;
const FAT_CONTENT_SUFFIX = /% ?(?:fett|fat)\b/g;
const ATTACHED_PREFIX = /\b(bio|dosen|tiefkue?hl)(?!t(?:e[mnrs]?)?\b)/g;
/** Letters of any script, without the blocks of symbols and emoji. `\p{L}` would take milliseconds to compile. */
const WORD = /[a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g;
const UMLAUT_DIGRAPH = /([aou])e+/g;

const GERMAN_ADJECTIVE_STEMS = [
  'rot|grue?n|gelb|weiss|schwarz|braun|blau|bunt|hell|dunkl|sue?ss|saur|scharf|mittelscharf|edelsue?ss|rosenscharf',
  'mild|fein|grob|zart|glatt|kraus|jung|neu|dick|breit|fest|roh|ganz|mager|trocken|neutral|nativ|still|wild|vegan',
  '\\w*ge\\w{2,}(?:t|en)|\\w{2,}(?:isch|ig|lich|frei|arm|los|iert|kochend)',
];
const GERMAN_ADJECTIVE = new RegExp(`^(${GERMAN_ADJECTIVE_STEMS.join('|')})(?:e[mnrs]?)?$`);
const MAX_ADJECTIVE_LENGTH = 24;

/** "Eis", "Reis" and "Mais" are not plurals. */
const PLURAL_ENDING = /(?:er|e|n|(?<![aeou]i)s)$/;
const MIN_STEM_LENGTH = 3;

/** Extends `foldText` to the words that are commonly spelled in two ways. */
export function foldSpelling(text: string): string {
  let foldedText = foldText(text);
  SPELLING_VARIANTS.forEach((spelling, variant) => {
    foldedText = foldedText.replaceAll(variant, spelling);
  });
  return foldedText;
}

/** Returns the folded words of `name`, without punctuation and plural marks such as "(n)". */
export const splitWords = memoize((name): string[] => {
  const text = foldSpelling(name).replace(PLURAL_MARK_OR_APOSTROPHE, '').replace(FAT_CONTENT_SUFFIX, '');
  return text.replace(ATTACHED_PREFIX, '$1 ').match(WORD) ?? [];
});

/** Returns the lookup form of folded `words`, in which word breaks and "ae" for "ä" make no difference. */
export function toTerm(...words: string[]): string {
  return words.join('').replace(UMLAUT_DIGRAPH, '$1');
}

const findAdjectiveStem = memoize((word) =>
  word.length <= MAX_ADJECTIVE_LENGTH ? (GERMAN_ADJECTIVE.exec(word)?.[1] ?? null) : null,
);

export function isAdjective(word: string): boolean {
  return findAdjectiveStem(word) !== null;
}

/** Replaces the ending of `word` if it is a German adjective, and returns any other word unchanged. */
export function inflectAdjective(word: string, ending: string): string {
  const stem = findAdjectiveStem(word);
  return stem === null ? word : stem + ending;
}

/** Returns a stem that the regular German or English singular and plural of `term` have in common. */
export function stripPlural(term: string): string {
  let stem = term;
  for (;;) {
    const ending = PLURAL_ENDING.exec(stem.slice(-3))?.[0];
    if (ending === undefined || stem.length - ending.length < MIN_STEM_LENGTH) break;
    stem = stem.slice(0, -ending.length);
  }
  return stem.replace(/y$/, 'i').replace(/v$/, 'f');
}
