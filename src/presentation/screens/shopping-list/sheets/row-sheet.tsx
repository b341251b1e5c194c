import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { UndoAction } from '@application/shopping/list-actions';
import { sortByText } from '@core/text';
import { formatAmount } from '@domain/ingredients/format-amount';
import { parsePurchaseAmount } from '@domain/shopping/purchase-amount';
import type { ShareSource } from '@domain/shopping/share';
import type { ShoppingRow } from '@domain/shopping/shopping-row';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { layout } from '@presentation/base/theme/layout';
import { showToast } from '@presentation/base/widgets/feedback/toast';
import { AislePicker } from '@presentation/base/widgets/inputs/aisle-picker';
import { EditFooter } from '@presentation/base/widgets/sheets/edit-footer';
import { Sheet } from '@presentation/base/widgets/sheets/sheet';
import { formatPurchase } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

import { ShareCard } from '../items/share-card';

/** Edits the shares that `row` had when the sheet opened. A share that another member adds meanwhile is untouched. */
export function RowSheet({ row, onClose }: { row: ShoppingRow; onClose(): void }) {
  const navigation = useNavigation();
  const { listActions } = useWorkspace();
  const { translate, locale } = useTranslator();
  const [editedTexts, setEditedTexts] = useState(new Map<string, string>());
  const [invalidShareIds, setInvalidShareIds] = useState<string[]>([]);
  const [aisle, setAisle] = useState(row.aisle);

  function saveRow(): void {
    const edits = [...editedTexts].map(([shareId, text]) => ({ shareId, amount: parsePurchaseAmount(text) }));
    const invalidEdits = edits.filter(({ amount }) => amount === null);
    if (invalidEdits.length > 0) return setInvalidShareIds(invalidEdits.map(({ shareId }) => shareId));

    for (const { shareId, amount } of edits) if (amount) listActions.setShareAmount(shareId, amount);
    if (aisle !== row.aisle) void listActions.setAisle(row.name, aisle);
    onClose();
  }

  function finishRemoval(name: string, undoRemoval: UndoAction): void {
    showToast(translate('common.removed', { name }), { label: translate('common.undo'), onPress: undoRemoval });
    onClose();
  }

  function openRecipe(source: ShareSource): void {
    onClose();
    navigation.navigate('RecipeDetail', { recipeId: source.recipe_id });
  }

  const deleteRow = () => finishRemoval(row.label, listActions.deleteShares(row.shares));

  return (
    <Sheet
      title={formatPurchase(row, locale)}
      onClose={onClose}
      footer={<EditFooter removeLabel={translate('common.delete')} onRemove={deleteRow} onSave={saveRow} />}
    >
      <View style={layout.tightStack}>
        {sortByText(row.shares, (share) => share.source?.recipe_title ?? '').map((share) => (
          <ShareCard
            key={share.id}
            share={share}
            amountText={editedTexts.get(share.id) ?? formatAmount(share, locale)}
            isAmountInvalid={invalidShareIds.includes(share.id)}
            onAmountChange={(text) => setEditedTexts(new Map(editedTexts).set(share.id, text))}
            onSubmit={saveRow}
            onOpenRecipe={openRecipe}
            onRemoveRecipe={(source) => finishRemoval(source.recipe_title, listActions.removeRecipe(source.recipe_id))}
          />
        ))}
      </View>
      <AislePicker aisle={aisle} onSelect={setAisle} />
    </Sheet>
  );
}
