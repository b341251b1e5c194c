import { foldText } from '@core/text';

const SPELLING_VARIANTS = new Map([
  ['sosse', 'sauce'],
  ['yoghurt', 'yogurt'],
  ['chilli', 'chili'],
  ['fillet', 'filet'],
  ['typ ', 'type '],
]);
const SPELLING_VARIANT = new RegExp([...SPELLING_VARIANTS.keys()].join('|'), 'g');

const PLURAL_MARK_OR_APOSTROPHE = /\((?:e[nrs]?|n|s|se)\)|\/(?:e[nr]?|n|s)\b|['’`´]/g;
const ATTACHED_PREFIX = /\b(bio|dosen|tiefkue?hl)(?!t(?:e[mnrs]?)?\b)/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

const GERMAN_ADJECTIVE_STEMS = [
  'rot|grue?n|gelb|weiss|schwarz|braun|blau|bunt|hell|dunkl|sue?ss|saur|scharf|mittelscharf|edelsue?ss|rosenscharf',
  'mild|fein|grob|zart|glatt|kraus|jung|neu|dick|breit|fest|roh|ganz|mager|trocken|neutral|nativ|wild|vegan',
  '\\w*ge\\w{2,}(?:t|en)|\\w{2,}(?:isch|ig|lich|frei|arm|los|iert|end)',
];
const GERMAN_ADJECTIVE = new RegExp(`^(${GERMAN_ADJECTIVE_STEMS.join('|')})(?:e[mnrs]?)?$`);
const MAX_ADJECTIVE_LENGTH = 24;

/** "Eis", "Reis" and "Mais" are not plurals. */
const PLURAL_ENDING = /(?:er|e|n|(?<![ae]i)s)$/;
const MIN_STEM_LENGTH = 3;

/** Extends `foldText` to the words that have two common spellings. */
export function foldSpelling(text: string): string {
  return foldText(text).replace(SPELLING_VARIANT, (variant) => SPELLING_VARIANTS.get(variant) ?? variant);
}

/** Returns the folded words of `name`, without punctuation and plural marks such as "(n)". */
export function splitWords(name: string): string[] {
  return foldSpelling(name).replace(PLURAL_MARK_OR_APOSTROPHE, '').replace(ATTACHED_PREFIX, '$1 ').match(WORD) ?? [];
}

/** Returns the lookup form of folded `words`, in which word breaks and "ae" for "ä" make no difference. */
export function toTerm(...words: string[]): string {
  return words.join('').replace(/([aou])e+/g, '$1');
}

/** Replaces the ending of `word` if it is a German adjective, and returns any other word unchanged. */
export function inflectAdjective(word: string, ending: string): string {
  const stem = word.length > MAX_ADJECTIVE_LENGTH ? undefined : GERMAN_ADJECTIVE.exec(word)?.[1];
  return stem === undefined ? word : stem + ending;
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
