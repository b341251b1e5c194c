import { groupBy } from '@core/collections';
import type { Aisle } from '@domain/ingredients/aisle';

import type { ShoppingRow } from './shopping-row';

export interface ListSection {
  /** `incoming` holds the rows that arrived while the layout was pinned. */
  key: Aisle | 'incoming';
  slotKeys: string[];
}

export interface ListSlot {
  row: ShoppingRow;
  /** The row has left the list, and its slot stays only so that the rows below do not move. */
  isRemoved: boolean;
}

export interface ListLayout {
  sections: ListSection[];
  slots: ReadonlyMap<string, ListSlot>;
}

export function buildSortedLayout(rows: readonly ShoppingRow[]): ListLayout {
  return {
    sections: [...groupBy(rows, (row) => row.aisle)].map(([aisle, aisleRows]) => ({
      key: aisle,
      slotKeys: aisleRows.map((row) => row.key),
    })),
    slots: new Map(rows.map((row) => [row.key, { row, isRemoved: false }])),
  };
}

/** Shows the current `rows` without moving any slot of `layout`. New rows are appended in the `incoming` section. */
export function updatePinnedLayout(layout: ListLayout, rows: readonly ShoppingRow[]): ListLayout {
  const unassignedRows = new Map(rows.map((row) => [row.key, row]));
  const slots = new Map<string, ListSlot>();

  for (const [slotKey, { row: previousRow }] of layout.slots) {
    const row = unassignedRows.get(previousRow.key);
    slots.set(slotKey, { row: row ?? previousRow, isRemoved: !row });
    unassignedRows.delete(previousRow.key);
  }

  const incomingKeys = layout.sections.find(({ key }) => key === 'incoming')?.slotKeys.slice() ?? [];
  for (const row of unassignedRows.values()) {
    // A row's key changes with its unit group, for example when "milk" becomes "1 l milk". It keeps its slot.
    const formerSlotKey = findFormerSlotKey(slots, row);
    const slotKey = formerSlotKey ?? `incoming/${incomingKeys.length}`;
    slots.set(slotKey, { row, isRemoved: false });
    if (!formerSlotKey) incomingKeys.push(slotKey);
  }

  const sections = layout.sections.filter(({ key }) => key !== 'incoming');
  if (incomingKeys.length > 0) sections.push({ key: 'incoming', slotKeys: incomingKeys });
  return { sections, slots };
}

function findFormerSlotKey(slots: ReadonlyMap<string, ListSlot>, row: ShoppingRow): string | undefined {
  const shareIds = new Set(row.shares.map((share) => share.id));
  for (const [slotKey, slot] of slots) {
    if (slot.isRemoved && slot.row.shares.some((share) => shareIds.has(share.id))) return slotKey;
  }
  return undefined;
}
