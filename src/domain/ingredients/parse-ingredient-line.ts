import { cleanText, truncateText } from '@core/text';

import { MAX_INGREDIENT_TEXT_LENGTH, type Ingredient } from './ingredient';
import { NO_AMOUNT, type LineState } from './parser/line-state';
import { removeListMarker } from './parser/list-marker';
import { joinTokens, resolveInflectionMarkers, tokenizeText } from './parser/tokens';
import { extractCapacity } from './steps/capacity';
import { extractLeadingDescriptors } from './steps/descriptors';
import { extractAlternativeCount, extractLeadingAmount, extractPieceWord } from './steps/leading-amount';
import { extractNotes, extractTrailingPreparation } from './steps/notes';
import { extractFoodPart, extractLabel, extractQualifiers, extractVagueQuantity } from './steps/prefixes';
import { extractAmountFromNotes, extractTrailingAmount } from './steps/trailing-amount';
import { extractUnitFromName } from './steps/unit-in-name';

/** The steps work inward, first from the start of the line and then from its end, until only the name is left. */
const STEPS: readonly ((line: LineState) => LineState)[] = [
  extractLabel,
  extractQualifiers,
  extractVagueQuantity,
  extractFoodPart,
  extractLeadingAmount,
  extractAlternativeCount,
  extractPieceWord,
  extractLeadingDescriptors,
  extractNotes,
  extractTrailingPreparation,
  extractTrailingAmount,
  extractAmountFromNotes,
];

const EDGE_PUNCTUATION = ' ,;:*_-–—/';

function trimPunctuation(text: string): string {
  let startOffset = 0;
  let endOffset = text.length;
  while (startOffset < endOffset && EDGE_PUNCTUATION.includes(text.charAt(startOffset))) startOffset++;
  while (startOffset < endOffset && EDGE_PUNCTUATION.includes(text.charAt(endOffset - 1))) endOffset--;
  return text.slice(startOffset, endOffset);
}

/** Removes Markdown emphasis and dot leaders, and splits "400-g-Dose", which would otherwise be one word. */
function normalizeLine(line: string): string {
  return removeListMarker(line.replaceAll('**', '').replace(/\.{4,}/g, ' ')).replace(
    /(\d)[- ]?(k?g|m?l|oz)-(?=[a-z])/gi,
    '$1 $2 ',
  );
}

function buildName({ tokens, amount }: LineState): string {
  const isSingular = amount?.unit === null && (amount.quantity_max ?? amount.quantity ?? 1) <= 1;
  return trimPunctuation(resolveInflectionMarkers(joinTokens(tokens), !isSingular))
    .replace(/^["„“]([^"„“”]+)["“”]$/, '$1')
    .replace(/([a-zäöüß]{4})\.$/i, '$1');
}

/** Reads a German or English ingredient line. A line that cannot be read stays whole as the name. */
export function parseIngredientLine(line: string): Ingredient {
  const text = truncateText(normalizeLine(line) || cleanText(line) || line, MAX_INGREDIENT_TEXT_LENGTH);
  const initialState: LineState = { tokens: tokenizeText(text), amount: null, notes: [] };
  const state = STEPS.reduce((previousState, applyStep) => applyStep(previousState), initialState);

  const name = buildName(state);
  if (name === '') return { ...NO_AMOUNT, name: text, note: null };
  const note = state.notes.map(trimPunctuation).filter(Boolean).join(', ');
  const { quantity, quantity_max, unit } = state.amount ?? NO_AMOUNT;
  return extractCapacity(extractUnitFromName({ quantity, quantity_max, unit, name, note: note || null }));
}
