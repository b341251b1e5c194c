import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { memo } from 'react';
import { useStore } from 'zustand';

import { captureResult } from '@core/result';
import { formatAmount } from '@domain/ingredients/format-amount';
import type { ShoppingRow } from '@domain/shopping/shopping-row';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { IconButton } from '@presentation/base/widgets/buttons/button';
import { showToast } from '@presentation/base/widgets/feedback/toast';
import { CheckRow } from '@presentation/base/widgets/layout/check-row';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { useTranslator } from '@presentation/i18n/use-translator';

import { RowCaption } from './row-caption';

interface ListRowProps {
  slotKey: string;
  onEdit(row: ShoppingRow): void;
}

export const ListRow = memo(function ListRow({ slotKey, onEdit }: ListRowProps) {
  const { listView, listActions, roster, scope } = useWorkspace();
  const { translate, locale } = useTranslator();
  const slot = useStore(listView.store, (state) => state.slots.get(slotKey));
  const members = useStore(roster.store, (state) => state.members);
  if (!slot) return null;

  const getMemberName = (userId: string) =>
    members.find((member) => member.user_id === userId)?.display_name ?? translate('list.formerMember');
  const { row, isRemoved } = slot;
  const isDone = row.isChecked || isRemoved;
  const tone = isDone ? 'muted' : 'text';
  const amount = formatAmount(row, locale);
  const checkerKey = row.checkedBy === scope.userId ? 'list.checkedByYou' : 'list.checkedBy';
  const checkerText = row.checkedBy && translate(checkerKey, { name: getMemberName(row.checkedBy) });

  function toggleRow(): void {
    const overrulingUserId = listActions.toggleRow(row);
    void captureResult(() => impactAsync(ImpactFeedbackStyle.Light));
    if (overrulingUserId) showToast(translate('list.justChecked', { name: getMemberName(overrulingUserId) }));
  }

  return (
    <CheckRow
      isChecked={row.isChecked}
      isDisabled={isRemoved}
      isDimmed={isDone}
      onToggle={toggleRow}
      onLongPress={() => onEdit(row)}
      accessory={
        <IconButton
          icon="more"
          label={translate('common.optionsFor', { name: row.label })}
          isDisabled={isRemoved}
          onPress={() => onEdit(row)}
        />
      }
    >
      <AppText testID="row-title" variant="large" tone={tone} isStruckThrough={isDone} numberOfLines={3}>
        {amount !== '' && (
          <AppText variant="largeStrong" tone={tone}>
            {`${amount} `}
          </AppText>
        )}
        {row.label}
      </AppText>
      <RowCaption {...slot} checkerText={checkerText} />
    </CheckRow>
  );
});
