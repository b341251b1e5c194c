import { useState } from 'react';

import { useIsComplete, useRecords } from '@presentation/base/hooks/use-workspace';
import { Button, IconButton } from '@presentation/base/widgets/buttons/button';
import { Skeleton } from '@presentation/base/widgets/feedback/skeleton';
import { StatusMessage } from '@presentation/base/widgets/feedback/status-message';
import { TabScreen } from '@presentation/base/widgets/layout/tab-screen';
import { CollectionPlaceholder } from '@presentation/base/widgets/sync/collection-placeholder';
import { useTranslator } from '@presentation/i18n/use-translator';

import { FilterBar } from './body/filter-bar';
import { OpenImportLink } from './body/open-import-link';
import { RecipeGrid } from './body/recipe-grid';
import { useRecipeFilter } from './hooks/use-recipe-filter';
import { AddSheet } from './sheets/add-sheet';

export function RecipesScreen() {
  const { translate } = useTranslator();
  const hasRecipes = useRecords('recipes').size > 0;
  const isComplete = useIsComplete('recipes');
  const filter = useRecipeFilter();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const openAddSheet = () => setIsAddSheetOpen(true);

  function renderContent() {
    if (!hasRecipes && !isComplete) return <CollectionPlaceholder column="grid" />;
    if (!hasRecipes) {
      return (
        <StatusMessage
          icon="recipes"
          title={translate('recipes.emptyTitle')}
          message={translate('recipes.emptyMessage')}
        >
          <Button icon="add" label={translate('common.add')} onPress={openAddSheet} />
        </StatusMessage>
      );
    }
    if (!filter.recipes) return <Skeleton column="grid" />;
    if (filter.recipes.length > 0) return <RecipeGrid recipes={filter.recipes} />;
    return (
      <StatusMessage
        icon="search"
        title={translate('recipes.noMatchTitle')}
        message={translate('recipes.noMatchMessage')}
      >
        <Button variant="tonal" label={translate('recipes.showAll')} onPress={filter.resetFilter} />
      </StatusMessage>
    );
  }

  return (
    <TabScreen
      column="grid"
      title={translate('recipes.title')}
      headerAction={<IconButton variant="filled" icon="add" label={translate('recipes.add')} onPress={openAddSheet} />}
      toolbar={
        <>
          <OpenImportLink />
          {hasRecipes && <FilterBar filter={filter} />}
        </>
      }
    >
      {renderContent()}
      {isAddSheetOpen && <AddSheet onClose={() => setIsAddSheetOpen(false)} />}
    </TabScreen>
  );
}
