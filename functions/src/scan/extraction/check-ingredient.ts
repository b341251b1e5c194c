import type { Unit } from '@domain/ingredients/ingredient';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { correctFoodName } from './correct-food-name';
import { namesKnownFood } from '../../drafts/ingredient-lines';
import { joinWords } from '../layout/text-line';
import type { RecognizedWord } from '../page-recognizer';

const MIN_NUMBER_CONFIDENCE = 0.97;
const MIN_WORD_CONFIDENCE = 0.5;
/** Where the dictionary does not confirm the name, the words must be more certain. */
const MIN_UNCONFIRMED_WORD_CONFIDENCE = 0.9;

/** Misreadings of the amount that starts an ingredient line, with what they most likely are. */
const AMOUNT_CORRECTIONS: [RegExp, string][] = [
  [/^[lI](?= |[lI] )/, '1'],
  [/^[lI](?=\p{Lu}\p{Ll})|^I(?=[bfhjkpwyz])/u, '1 '], // "lZwiebel", "Iyellow"
  [/^(\p{N}) ?[I|] |^(\d) 1 (?=\p{L})/u, '$1$2 l '],
  [/^(\d{2,4}) 9 /, '$1 g '],
  [/^(\d?)%(?= )/, '$1½'],
  [/^([1-9])([1-3]\/[2-8]) /, '$1 $2 '], // "11/2"
  [/^(\d{1,2})[.,'] (?=\p{L})/u, '$1 '], // a speck after the quantity
];

/** Amounts that no recipe prints: two fractions in a row, a digit after a fraction, a leading zero, "1 l" as "11". */
const MALFORMED_AMOUNT = /\p{No}\p{N}|^0[\d ]|^[1-3]1 |^[^\p{L}\p{N}("]/u;

/** The range of quantities that recipes use. "½ cup" misread as "12 cup", or "50 g" as "509", falls outside it. */
const PLAUSIBLE_QUANTITIES = new Map<Unit | null, [minimum: number, maximum: number]>([
  [null, [0.1, 40]],
  ['g', [1, 3000]],
  ['ml', [5, 3000]],
  ['kg', [0.1, 6]],
  ['l', [0.1, 6]],
  ['lb', [0.1, 10]],
  ['cup', [0.1, 10]],
  ['tbsp', [0.25, 10]],
  ['tsp', [0.1, 8]],
]);

function hasPlausibleAmount(text: string): boolean {
  const { quantity, unit } = parseIngredientLine(text);
  const range = PLAUSIBLE_QUANTITIES.get(unit);
  if (quantity === null) return unit === null || !range;
  return !range || (quantity >= range[0] && quantity <= range[1]);
}

function hasUncertainWord(words: RecognizedWord[], text: string): boolean {
  const minWordConfidence = namesKnownFood(text) ? MIN_WORD_CONFIDENCE : MIN_UNCONFIRMED_WORD_CONFIDENCE;
  return words.some((word) => word.confidence < (/\p{N}/u.test(word.text) ? MIN_NUMBER_CONFIDENCE : minWordConfidence));
}

function trimPunctuation(text: string): string {
  return text.replace(/^[–-] ?|[,;]$| [•|*]$|(?<=\p{L}{5})\.$/gu, '');
}

/** Returns the text of one list item, and whether the user should compare it with the page. */
export function checkIngredient(words: RecognizedWord[]): { text: string; isDoubtful: boolean } {
  const recognizedText = trimPunctuation(joinWords(words));
  const text = AMOUNT_CORRECTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    trimPunctuation(correctFoodName(words)),
  );
  const isDoubtful =
    text !== recognizedText ||
    hasUncertainWord(words, text) ||
    MALFORMED_AMOUNT.test(text) ||
    !hasPlausibleAmount(text);
  return { text, isDoubtful };
}
