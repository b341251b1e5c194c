import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { useStore } from 'zustand';

import { formatAmount } from '@domain/ingredients/format-amount';
import { hasOpenRow } from '@domain/shopping/shopping-row';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { layout } from '@presentation/base/theme/layout';
import { minHeight, space } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/buttons/button';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { RowSurface } from '@presentation/base/widgets/layout/check-row';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { joinParts } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

import type { PantryListItem } from '../hooks/use-pantry-sections';

export function PantryRow({ item, onEdit }: { item: PantryListItem; onEdit(): void }) {
  const { pantry, listView } = useWorkspace();
  const { translate, locale } = useTranslator();
  const name = item.label;
  const isOnList = useStore(listView.store, ({ rows }) => !item.in_stock && hasOpenRow(rows, item.name));

  return (
    <RowSurface>
      <Touchable onPress={onEdit} style={[layout.fill, styles.text]}>
        <AppText variant="large">{name}</AppText>
        <AppText variant="caption" tone="muted">
          {joinParts([
            isOnList && translate('pantry.onList'),
            formatAmount(item, locale),
            translate(`aisles.${item.aisle}`),
          ])}
        </AppText>
      </Touchable>
      <Switch
        accessibilityLabel={translate('pantry.inStockNamed', { name })}
        value={item.in_stock}
        onValueChange={(isInStock) => void pantry.setInStock(item, isInStock)}
        style={styles.stockSwitch}
      />
      {item.in_stock || isOnList ? (
        <IconButton icon="more" label={translate('common.optionsFor', { name })} onPress={onEdit} />
      ) : (
        <IconButton
          variant="text"
          icon="addToList"
          label={translate('pantry.addToList', { name })}
          onPress={() => pantry.addToShoppingList(item)}
        />
      )}
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  text: {
    minHeight: minHeight.listRow,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  stockSwitch: { alignSelf: 'center', marginLeft: space.md },
});
