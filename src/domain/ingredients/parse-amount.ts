import { cleanText } from '@core/text';

import { NO_AMOUNT, type AmountRange } from './parser/line-state';
import { isArticle, readMeasure, readUnit } from './parser/read-measure';
import { tokenizeText } from './parser/tokens';
import { MULTIPLICATION_SIGNS } from './vocabulary/amount-words';

const MAX_AMOUNT_TEXT_LENGTH = 100;

/** Reads the text of an amount field, as the inverse of `formatAmount`. Returns null if any of `text` would be lost. */
export function parseAmount(text: string): AmountRange | null {
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) return null;
  const tokens = tokenizeText(cleanText(text));
  if (tokens.length === 0) return NO_AMOUNT;

  const bareUnit = readUnit(tokens, isArticle(tokens, 0) ? 1 : 0);
  const match =
    bareUnit?.unit && bareUnit.factor === 1
      ? { ...bareUnit, amount: { ...NO_AMOUNT, unit: bareUnit.unit } }
      : readMeasure(tokens, 0);
  if (!match || match.notes.some((note) => note !== '')) return null;
  return MULTIPLICATION_SIGNS.skipPhrase(tokens, match.endIndex) === tokens.length ? match.amount : null;
}
