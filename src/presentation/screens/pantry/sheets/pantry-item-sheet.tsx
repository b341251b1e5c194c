import { useState } from 'react';

import { formatAmount } from '@domain/ingredients/format-amount';
import { parsePurchaseAmount } from '@domain/shopping/purchase-amount';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { showToast } from '@presentation/base/widgets/feedback/toast';
import { AislePicker } from '@presentation/base/widgets/inputs/aisle-picker';
import { TextField } from '@presentation/base/widgets/inputs/text-field';
import { EditFooter } from '@presentation/base/widgets/sheets/edit-footer';
import { Sheet } from '@presentation/base/widgets/sheets/sheet';
import { useTranslator } from '@presentation/i18n/use-translator';

import type { PantryListItem } from '../hooks/use-pantry-sections';

export function PantryItemSheet({ item, onClose }: { item: PantryListItem; onClose(): void }) {
  const { pantry, listActions } = useWorkspace();
  const { translate, locale } = useTranslator();
  const [amountText, setAmountText] = useState<string | null>(null);
  const [aisle, setAisle] = useState(item.aisle);
  const [isAmountInvalid, setIsAmountInvalid] = useState(false);

  function saveItem(): void {
    if (amountText !== null) {
      const amount = parsePurchaseAmount(amountText);
      if (!amount) return setIsAmountInvalid(true);
      void pantry.editItem(item.id, amount);
    }
    if (aisle !== item.aisle) void listActions.setAisle(item.name, aisle);
    onClose();
  }

  function removeItem(): void {
    void pantry.editItem(item.id, { deleted: true });
    const undoRemoval = () => pantry.editItem(item.id, { deleted: false });
    showToast(translate('common.removed', { name: item.label }), {
      label: translate('common.undo'),
      onPress: undoRemoval,
    });
    onClose();
  }

  return (
    <Sheet
      title={item.label}
      onClose={onClose}
      footer={<EditFooter removeLabel={translate('common.remove')} onRemove={removeItem} onSave={saveItem} />}
    >
      <TextField
        label={translate('common.amount')}
        value={amountText ?? formatAmount(item, locale)}
        onChangeText={setAmountText}
        onSubmitEditing={saveItem}
        autoCapitalize="none"
        error={isAmountInvalid && translate('common.amountError')}
      />
      <AislePicker aisle={aisle} onSelect={setAisle} />
    </Sheet>
  );
}
