import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { indexPantryStock } from '@domain/pantry/pantry-stock';
import { createAisleResolver } from '@domain/shopping/aisle-choice';
import { buildSortedLayout, updatePinnedLayout, type ListLayout } from '@domain/shopping/list-layout';
import { createRowBuilder, type ListContext, type ShoppingRow } from '@domain/shopping/shopping-row';
import type { CollectionName } from '@domain/sync/collections';

import type { WorkspaceContext } from '../workspace-context';

interface ListViewState extends ListLayout {
  rows: ShoppingRow[];
  checkedCount: number;
  /** Whether the pinned layout differs from the sorted one. */
  isUnsorted: boolean;
}

export type ListView = ReturnType<typeof createListView>;

/** Reuses the parts of `previous` that are unchanged, so that a check renders only its own row. */
function reuseUnchangedParts(previous: ListLayout, next: ListLayout): ListLayout {
  const reuseIfEqual = <T>(previousPart: T | undefined, part: T) =>
    previousPart !== undefined && isDeepEqual(previousPart, part) ? previousPart : part;
  return {
    sections: reuseIfEqual(previous.sections, next.sections),
    slots: new Map([...next.slots].map(([key, slot]) => [key, reuseIfEqual(previous.slots.get(key), slot)])),
  };
}

function hasMisplacedSlot({ sections, slots }: ListLayout): boolean {
  return sections.some((section) =>
    section.slotKeys.some((key) => slots.get(key)?.isRemoved || slots.get(key)?.row.aisle !== section.key),
  );
}

/** The rows of the shopping list and their positions. While the layout is pinned, no change moves a row. */
export function createListView({ sync, preferences }: Pick<WorkspaceContext, 'sync' | 'preferences'>) {
  const store = createStore<ListViewState>(() => ({
    ...buildSortedLayout([]),
    rows: [],
    checkedCount: 0,
    isUnsorted: false,
  }));
  let buildRows = createRowBuilder(readListContext());
  let isPinned = false;

  function readListContext(): ListContext {
    const records = sync.getRecords();
    return {
      locale: preferences.store.getState().locale,
      resolveAisle: createAisleResolver(records.aisle_choices.values()),
      stock: indexPantryStock(records.pantry_items.values()),
    };
  }

  function refreshRows(): void {
    const rows = buildRows(sync.getRecords().shopping_shares.values());
    const previous = store.getState();
    const layout = reuseUnchangedParts(
      previous,
      isPinned ? updatePinnedLayout(previous, rows) : buildSortedLayout(rows),
    );
    const checkedCount = rows.filter((row) => row.isChecked).length;
    store.setState({ ...layout, rows, checkedCount, isUnsorted: hasMisplacedSlot(layout) });
  }

  function rebuildAllRows(): void {
    buildRows = createRowBuilder(readListContext());
    refreshRows();
  }

  sync.data.subscribe(({ records }, previous) => {
    const hasChanged = (collection: CollectionName) => records[collection] !== previous.records[collection];
    if (hasChanged('aisle_choices') || hasChanged('pantry_items')) rebuildAllRows();
    else if (hasChanged('shopping_shares')) refreshRows();
  });
  const unsubscribeFromPreferences = preferences.store.subscribe(({ locale }, previous) => {
    if (locale !== previous.locale) rebuildAllRows();
  });

  return {
    store,
    stop: unsubscribeFromPreferences,

    /** Called when the user touches the list. An empty list has nothing to keep in position. */
    pinLayout(): void {
      isPinned = store.getState().slots.size > 0;
    },

    releaseLayout(): void {
      isPinned = false;
      if (store.getState().isUnsorted) refreshRows();
    },
  };
}
