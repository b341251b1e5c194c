import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { ShoppingRow } from '@domain/shopping/shopping-row';
import { useIsComplete, useWorkspace } from '@presentation/base/hooks/use-workspace';
import { Button } from '@presentation/base/widgets/buttons/button';
import { StatusMessage } from '@presentation/base/widgets/feedback/status-message';
import { TabScreen } from '@presentation/base/widgets/layout/tab-screen';
import { CollectionPlaceholder } from '@presentation/base/widgets/sync/collection-placeholder';
import { useTranslator } from '@presentation/i18n/use-translator';

import { AisleList } from './body/aisle-list';
import { ListToolbar } from './body/list-toolbar';
import { SortButton } from './body/sort-button';
import { useShoppingMode } from './hooks/use-shopping-mode';
import { RowSheet } from './sheets/row-sheet';

export function ShoppingListScreen() {
  const navigation = useNavigation();
  const { listView } = useWorkspace();
  const { translate } = useTranslator();
  const sections = useStore(listView.store, (state) => state.sections);
  const isComplete = useIsComplete('shopping_shares');
  const [editedRow, setEditedRow] = useState<ShoppingRow | null>(null);
  useShoppingMode();

  function renderContent() {
    if (sections.length > 0) return <AisleList sections={sections} onEditRow={setEditedRow} />;
    if (!isComplete) return <CollectionPlaceholder column="list" />;
    return (
      <StatusMessage icon="basket" title={translate('list.emptyTitle')} message={translate('list.emptyMessage')}>
        <Button
          variant="tonal"
          label={translate('list.browseRecipes')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Recipes' })}
        />
      </StatusMessage>
    );
  }

  return (
    <TabScreen column="list" title={translate('list.title')} toolbar={<ListToolbar />}>
      {renderContent()}
      <SortButton />
      {editedRow && <RowSheet row={editedRow} onClose={() => setEditedRow(null)} />}
    </TabScreen>
  );
}
