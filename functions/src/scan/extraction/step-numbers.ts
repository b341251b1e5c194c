import { parseAmount } from '@domain/ingredients/parse-amount';

import { hasCookingVerb, namesFood, startsWithQuantity, STEP_NUMBER } from './wording';

/** The position before a number that follows a sentence: "… stellen. 3. Gemüse", "… soft. 3 Add". */
const BEFORE_INNER_NUMBER = /(?<=[\p{L})][.!]) (?=\d{1,2}[.)]? [\p{Lu}\p{N}])/u;
/** A number without a full stop, which may be a step number or a quantity. */
const BARE_NUMBER = /^\d{1,2} (?=\p{Lu}|\p{N}+ )/u;

export interface Passage {
  /** Without its step number. */
  text: string;
  stepNumber: number | null;
}

function readFirstNumber(text: string): number {
  return Number(/\d+/.exec(text)?.[0]);
}

/** "2 Die Zwiebel schälen" is numbered and "2 EL Öl erhitzen" is not, but "2 Eier trennen" can be either. */
function classifyBareNumber(text: string): 'step' | 'ambiguous' | 'none' {
  if (!BARE_NUMBER.test(text)) return 'none';
  const [number, nextWord = ''] = text.split(' ', 2);
  if (/^\p{N}/u.test(nextWord) || hasCookingVerb(nextWord)) return 'step';
  if (!startsWithQuantity(text) || parseAmount(`${number} ${nextWord}`)) return 'none';
  return namesFood(nextWord) ? 'ambiguous' : 'step';
}

function hasBareNumbering(parts: string[]): boolean {
  if (parts.some((part) => classifyBareNumber(part) === 'step')) return true;
  const numbers = parts.filter((part) => classifyBareNumber(part) === 'ambiguous').map(readFirstNumber);
  return numbers[0] === 1 && numbers[1] === 2;
}

/** Reads the step numbers of `paragraphs`, and splits a paragraph where the next number stands inside it. */
export function splitAtStepNumbers(paragraphs: string[]): Passage[] {
  const usesBareNumbers = hasBareNumbering(paragraphs);

  function readPassage(text: string): Passage {
    const hasBareNumber = usesBareNumbers && classifyBareNumber(text) !== 'none';
    const unnumberedText = text.replace(hasBareNumber ? BARE_NUMBER : STEP_NUMBER, '');
    return { text: unnumberedText, stepNumber: unnumberedText === text ? null : readFirstNumber(text) };
  }

  const passages: Passage[] = [];
  let lastNumber = 0;
  for (const paragraph of paragraphs) {
    for (const [index, part] of paragraph.split(BEFORE_INNER_NUMBER).entries()) {
      const passage = readPassage(part);
      const previous = passages.at(-1);
      if (previous && index > 0 && passage.stepNumber !== lastNumber + 1) {
        previous.text += ` ${part}`;
      } else {
        passages.push(passage);
        lastNumber = passage.stepNumber ?? lastNumber;
      }
    }
  }
  return passages;
}
