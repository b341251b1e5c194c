import { useMemo } from 'react';

import { sortByText } from '@core/text';
import type { Aisle } from '@domain/ingredients/aisle';
import type { PantryItem } from '@domain/pantry/pantry-item';
import { createAisleResolver } from '@domain/shopping/aisle-choice';
import { getPurchaseLabel } from '@domain/shopping/purchase-label';
import { useRecords } from '@presentation/base/hooks/use-workspace';
import { useTranslator } from '@presentation/i18n/use-translator';

export type PantryListItem = PantryItem & { label: string; aisle: Aisle };

/** Returns the non-empty ones of the sections "To buy" and "In stock", each sorted by label. */
export function usePantrySections() {
  const { locale } = useTranslator();
  const pantryItems = useRecords('pantry_items');
  const aisleChoices = useRecords('aisle_choices');

  return useMemo(() => {
    const resolveAisle = createAisleResolver(aisleChoices.values());
    const labelledItems = [...pantryItems.values()].map((item): PantryListItem => ({
      ...item,
      label: getPurchaseLabel(item, locale),
      aisle: resolveAisle(item.name),
    }));
    const items = sortByText(labelledItems, (item) => item.label);
    const sections = [
      { key: 'pantry.toBuy', icon: 'basket', data: items.filter((item) => !item.in_stock) },
      { key: 'pantry.inStock', icon: 'pantry', data: items.filter((item) => item.in_stock) },
    ] as const;
    return sections.filter((section) => section.data.length > 0);
  }, [aisleChoices, locale, pantryItems]);
}
