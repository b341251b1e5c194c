import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { rankPastItems, suggestItems } from '@domain/shopping/suggestions';
import { useRecords, useWorkspace } from '@presentation/base/hooks/use-workspace';
import { layout } from '@presentation/base/theme/layout';
import { minHeight, space } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/buttons/button';
import { ProgressTrack } from '@presentation/base/widgets/feedback/progress-panel';
import { showToast } from '@presentation/base/widgets/feedback/toast';
import { Chip } from '@presentation/base/widgets/inputs/chip';
import { ItemEntryField, useItemEntry } from '@presentation/base/widgets/inputs/item-entry-field';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { useTranslator } from '@presentation/i18n/use-translator';

function ListProgress() {
  const { listView, listActions } = useWorkspace();
  const { translate } = useTranslator();
  const total = useStore(listView.store, (state) => state.rows.length);
  const checked = useStore(listView.store, (state) => state.checkedCount);

  function clearCheckedRows(): void {
    const undoClear = listActions.clearCheckedRows();
    showToast(translate('list.cleared', { count: checked }), { label: translate('common.undo'), onPress: undoClear });
  }

  if (total === 0) return null;
  const progress = translate('list.progress', { checked, total });
  return (
    <View style={layout.row}>
      <View style={[layout.fill, styles.progress]}>
        <AppText variant="label" tone="muted" numberOfLines={1}>
          {progress}
        </AppText>
        <ProgressTrack fraction={checked / total} label={progress} />
      </View>
      <Button
        variant="text"
        label={translate('list.clearChecked')}
        isDisabled={checked === 0}
        onPress={clearCheckedRows}
        style={styles.clearButton}
      />
    </View>
  );
}

function Suggestions({ typedText, onPick }: { typedText: string; onPick(line: string): void }) {
  const { locale } = useTranslator();
  const shares = useRecords('shopping_shares');
  const pastItems = useMemo(
    () =>
      rankPastItems(
        [...shares.values()].map((share) => share.name),
        locale,
      ),
    [locale, shares],
  );

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={layout.tightRow}
    >
      {suggestItems(typedText, pastItems, locale).map(({ label, line }) => (
        <Chip key={label} role="button" label={label} onPress={() => onPick(line)} />
      ))}
    </ScrollView>
  );
}

/** Quick add, and below it the progress. Suggestions take the progress's place, so that they move no row. */
export function ListToolbar() {
  const { translate } = useTranslator();
  const entry = useItemEntry(useWorkspace().listActions.addTypedItems);
  return (
    <View>
      <ItemEntryField entry={entry} label={translate('list.addItem')} placeholder={translate('list.addExample')} />
      <View style={styles.secondLine}>
        {entry.text.trim() === '' ? <ListProgress /> : <Suggestions typedText={entry.text} onPick={entry.submitText} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  secondLine: { minHeight: minHeight.button, marginBottom: -space.sm },
  progress: { gap: space.xs },
  clearButton: { maxWidth: '65%', paddingRight: 0 },
});
