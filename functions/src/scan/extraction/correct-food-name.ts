import { namesKnownFood } from '../../drafts/ingredient-lines';
import { joinWords } from '../layout/text-line';
import type { RecognizedWord } from '../page-recognizer';

/** A word that was read with more confidence than this is taken as printed. */
const MAX_CORRECTED_CONFIDENCE = 0.95;
/** The name of the food stands within this many words of an item's start. */
const MAX_WORD_INDEX = 7;
const CORRECTABLE_WORD = /^\p{L}{4,30},?$/u;

/** Pairs of what was read and what was printed. An empty first part is a narrow letter that was dropped. */
// prettier-ignore
const CONFUSIONS = [
  ['', 'l'], ['', 'i'], ['', 't'], ['', 'f'], ['i', ''], ['i', 'l'], ['l', 'i'], ['e', 'c'], ['c', 'e'], ['t', 'f'],
  ['f', 't'], ['m', 'rn'], ['rn', 'm'], ['ii', 'ü'], ['üü', 'ü'], ['b', 'h'],
] as const;

function listVariants(word: string): string[] {
  return CONFUSIONS.flatMap(([read, printed]) =>
    [...word.matchAll(new RegExp(read, 'g'))].map(
      ({ index }) => word.slice(0, index) + printed + word.slice(index + read.length),
    ),
  );
}

/** Joins `words`, undoing one typical misreading if only that makes them name a food: "1 Sehalotte". */
export function correctFoodName(words: RecognizedWord[]): string {
  const text = joinWords(words);
  if (namesKnownFood(text)) return text;

  const candidates = words
    .slice(0, MAX_WORD_INDEX)
    .filter((word) => word.confidence < MAX_CORRECTED_CONFIDENCE && CORRECTABLE_WORD.test(word.text))
    .flatMap((word) =>
      listVariants(word.text).map((variant) => words.map((other) => (other === word ? variant : other.text)).join(' ')),
    );
  return candidates.find(namesKnownFood) ?? text;
}
