import type { Member } from '@domain/household/household';
import { formatAmount } from '@domain/ingredients/format-amount';
import type { ShoppingRow } from '@domain/shopping/shopping-row';
import { joinParts } from '@presentation/i18n/formats';
import type { Translate, Translator } from '@presentation/i18n/translator';

export function getMemberName(members: readonly Member[], userId: string, translate: Translate): string {
  return members.find((member) => member.user_id === userId)?.display_name ?? translate('list.formerMember');
}

/** Says what the shopper need not buy, or must look at. Empty for most rows. */
export function describeCoverage(row: ShoppingRow, { translate, locale }: Translator): string {
  const pantryLabel = row.insufficientStock
    ? translate('list.lowInPantry', { amount: formatAmount(row.insufficientStock, locale) })
    : translate('list.inPantry');
  return joinParts([
    row.amountInBasket && translate('list.inBasket', { amount: formatAmount(row.amountInBasket, locale) }),
    row.isInPantry && pantryLabel,
  ]);
}

/** Names the notes of typed items and the source recipes. Never empty, so that every row has its second line. */
export function describeOrigin(row: ShoppingRow, translate: Translate): string {
  const typedNotes = new Set(row.shares.filter((share) => !share.source).map((share) => share.note));
  return joinParts([...typedNotes, ...row.sources.map((source) => source.title)]) || translate('list.typedItem');
}
