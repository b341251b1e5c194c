import { useState } from 'react';
import { SectionList } from 'react-native';

import { useIsComplete, useWorkspace } from '@presentation/base/hooks/use-workspace';
import { columns, layout } from '@presentation/base/theme/layout';
import { StatusMessage } from '@presentation/base/widgets/feedback/status-message';
import { ItemEntryField, useItemEntry } from '@presentation/base/widgets/inputs/item-entry-field';
import { LIST_KEYBOARD_PROPS } from '@presentation/base/widgets/layout/keyboard-views';
import { ListHeading } from '@presentation/base/widgets/layout/list-heading';
import { TabScreen } from '@presentation/base/widgets/layout/tab-screen';
import { CollectionPlaceholder } from '@presentation/base/widgets/sync/collection-placeholder';
import { useTranslator } from '@presentation/i18n/use-translator';

import { usePantrySections, type PantryListItem } from './hooks/use-pantry-sections';
import { PantryRow } from './items/pantry-row';
import { PantryItemSheet } from './sheets/pantry-item-sheet';

export function PantryScreen() {
  const { pantry } = useWorkspace();
  const { translate } = useTranslator();
  const isComplete = useIsComplete('pantry_items');
  const sections = usePantrySections();
  const entry = useItemEntry(pantry.addTypedItems);
  const [editedItem, setEditedItem] = useState<PantryListItem | null>(null);

  function renderContent() {
    if (sections.length === 0 && !isComplete) return <CollectionPlaceholder column="list" />;
    if (sections.length === 0) {
      return (
        <StatusMessage
          icon="pantry"
          title={translate('pantry.emptyTitle')}
          message={translate('pantry.emptyMessage')}
        />
      );
    }
    return (
      <SectionList
        stickySectionHeadersEnabled
        sections={sections}
        {...LIST_KEYBOARD_PROPS}
        contentContainerStyle={[columns.list, layout.listEnd]}
        renderSectionHeader={({ section }) => <ListHeading icon={section.icon} title={translate(section.key)} />}
        renderItem={({ item }) => <PantryRow item={item} onEdit={() => setEditedItem(item)} />}
      />
    );
  }

  return (
    <TabScreen
      column="list"
      title={translate('pantry.title')}
      toolbar={
        <ItemEntryField
          entry={entry}
          label={translate('pantry.addItem')}
          placeholder={translate('pantry.addExample')}
        />
      }
    >
      {renderContent()}
      {editedItem && <PantryItemSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </TabScreen>
  );
}
