import { memo } from 'react';
import { SectionList } from 'react-native';

import type { ListSection } from '@domain/shopping/list-layout';
import type { ShoppingRow } from '@domain/shopping/shopping-row';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { columns, layout } from '@presentation/base/theme/layout';
import { LIST_KEYBOARD_PROPS } from '@presentation/base/widgets/layout/keyboard-views';
import { ListHeading } from '@presentation/base/widgets/layout/list-heading';
import { useTranslator } from '@presentation/i18n/use-translator';

import { ListRow } from '../items/list-row';

interface AisleListProps {
  sections: ListSection[];
  onEditRow(row: ShoppingRow): void;
}

/** Renders slot keys only. Each row reads its own state, so a check does not render the list again. */
export const AisleList = memo(function AisleList({ sections, onEditRow }: AisleListProps) {
  const { listView } = useWorkspace();
  const { translate } = useTranslator();
  return (
    <SectionList
      stickySectionHeadersEnabled
      sections={sections.map(({ key, slotKeys }) => ({ key, data: slotKeys }))}
      keyExtractor={(slotKey) => slotKey}
      initialNumToRender={16}
      windowSize={5}
      {...LIST_KEYBOARD_PROPS}
      onTouchStart={listView.pinLayout}
      contentContainerStyle={[columns.list, layout.listEnd]}
      renderSectionHeader={({ section: { key } }) => (
        <ListHeading icon={key === 'incoming' ? 'addToList' : key} title={translate(`aisles.${key}`)} />
      )}
      renderItem={({ item: slotKey }) => <ListRow slotKey={slotKey} onEdit={onEditRow} />}
    />
  );
});
