import { getUnitGroup, toBaseAmount } from '@domain/ingredients/amounts';
import type { Amount } from '@domain/ingredients/ingredient';
import type { DocumentEdit } from '@domain/sync/collections';

import { subtractAmounts } from './amount-difference';
import { isShareChecked } from './check-state';
import { buildMarkField, type Share } from './share';

type ShareEdit = Extract<DocumentEdit, { collection: 'shopping_shares' }>;

export function buildShareEdit(id: string, fields: ShareEdit['fields']): ShareEdit {
  return { collection: 'shopping_shares', id, fields };
}

/** Checks the open ones of `shares`. The others keep saying who checked them. */
export function buildCheckEdits(shares: readonly Share[], userId: string): ShareEdit[] {
  return shares
    .filter((share) => !isShareChecked(share))
    .map((share) =>
      buildShareEdit(share.id, { ...buildMarkField(userId, toBaseAmount(share).quantity ?? true), cleared: false }),
    );
}

/**
 * Withdraws the member's own mark where that alone opens a share, so that correcting a mistaken tap never overrules a
 * check that has not arrived yet. Otherwise marks the share as unchecked.
 */
export function buildUncheckEdits(shares: readonly Share[], userId: string): ShareEdit[] {
  return shares.map((share) => {
    const otherMarks = share.marks.filter((mark) => mark.userId !== userId);
    const staysChecked = isShareChecked({ ...share, marks: otherMarks });
    return buildShareEdit(share.id, buildMarkField(userId, staysChecked ? false : null));
  });
}

/** Sets the amount of `share`. Raising a checked share adds the difference as an open share with `newShareId`. */
export function buildAmountEdit(share: Share, amount: Amount, newShareId: string): ShareEdit {
  const isComparable = share.quantity !== null && getUnitGroup(share.unit) === getUnitGroup(amount.unit);
  const increase = isComparable && isShareChecked(share) ? subtractAmounts(amount, [share]) : null;
  if (!increase) return buildShareEdit(share.id, { quantity: amount.quantity, unit: amount.unit });

  const { name, note, aisle } = share;
  // The plan entry does not need the increase, so "Shop for this week" would drop a share that names the entry.
  const source = share.source && { ...share.source, plan_entry_id: null };
  return buildShareEdit(newShareId, { ...increase, name, note, aisle, source, in_pantry: false });
}
