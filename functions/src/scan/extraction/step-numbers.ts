import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { startsWithQuantity, STEP_NUMBER } from './wording';

/** The position before a number that follows a sentence: "… stellen. 3. Gemüse", "… soft. 3 Add". */
const BEFORE_INNER_NUMBER = /(?<=[\p{L})][.!]) (?=\d{1,2}[.)]? [\p{Lu}\p{N}])/u;
const LEADING_NUMBER = /^(?:step |schritt )?(\d{1,2})[.):]?(?: |$)/i;
/** "2 Eier trennen" starts with a quantity. Numbers without a full stop are step numbers if this many count upward. */
const MIN_BARE_NUMBER_COUNT = 2;

export interface Passage {
  /** Without its step number. */
  text: string;
  stepNumber: number | null;
}

function readLeadingNumber(text: string): number {
  return Number(LEADING_NUMBER.exec(text)?.[1]);
}

function startsWithBareNumber(text: string): boolean {
  if (/^\d{1,2} \p{N}/u.test(text)) return true;
  const opening = text.split(' ', 3).join(' ');
  return (
    /^\d{1,2} \p{Lu}/u.test(text) && startsWithQuantity(text) && !/^\S+ (?:EL|TL) /.test(opening) && isCount(opening)
  );
}

/** English steps start with verbs that are units too, but only a verb is capitalized and followed by "the". */
function isCount(opening: string): boolean {
  return opening.endsWith(' the') || parseIngredientLine(opening).unit === null;
}

function hasBareNumbering(parts: string[]): boolean {
  const numbers = parts.filter(startsWithBareNumber).map(readLeadingNumber);
  const successorCount = numbers.filter((number, index) => numbers[index - 1] === number - 1).length;
  return (
    successorCount + 1 >= MIN_BARE_NUMBER_COUNT &&
    parts.filter((part) => STEP_NUMBER.test(part)).length <= successorCount
  );
}

/** Reads the step numbers of `paragraphs`, and splits a paragraph where the next number stands inside it. */
export function splitAtStepNumbers(paragraphs: string[]): Passage[] {
  const partsByParagraph = paragraphs.map((text) => text.split(BEFORE_INNER_NUMBER));
  const isBare = hasBareNumbering(partsByParagraph.flat());

  const passages: Passage[] = [];
  let lastNumber = 0;
  for (const parts of partsByParagraph) {
    parts.forEach((part, index) => {
      const number = readLeadingNumber(part);
      const hasNumber = STEP_NUMBER.test(part) || (isBare && startsWithBareNumber(part));
      const current = index > 0 ? passages.at(-1) : undefined;
      if (hasNumber && (!current || number === lastNumber + 1)) {
        passages.push({
          text: part.replace(STEP_NUMBER.test(part) ? STEP_NUMBER : LEADING_NUMBER, ''),
          stepNumber: number,
        });
        lastNumber = number;
      } else if (current) current.text += ` ${part}`;
      else passages.push({ text: part, stepNumber: null });
    });
  }
  return passages;
}
