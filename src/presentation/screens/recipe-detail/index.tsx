import { useIsComplete, useRecords } from '@presentation/base/hooks/use-workspace';
import { Button } from '@presentation/base/widgets/buttons/button';
import { StatusMessage } from '@presentation/base/widgets/feedback/status-message';
import { StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { CollectionPlaceholder } from '@presentation/base/widgets/sync/collection-placeholder';
import { useTranslator } from '@presentation/i18n/use-translator';
import type { ScreenProps } from '@presentation/navigation/routes';

import { RecipePage } from './body/recipe-page';

export function RecipeDetailScreen({ navigation, route }: ScreenProps<'RecipeDetail'>) {
  const { translate } = useTranslator();
  const recipe = useRecords('recipes').get(route.params.recipeId);
  const isComplete = useIsComplete('recipes');

  if (recipe) return <RecipePage recipe={recipe} />;
  return (
    <StackScreen column="detail" title={translate('recipe.title')}>
      {isComplete ? (
        <StatusMessage icon="recipes" title={translate('recipe.deleted')} message={translate('recipe.deletedMessage')}>
          <Button
            variant="tonal"
            label={translate('list.browseRecipes')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Recipes' })}
          />
        </StatusMessage>
      ) : (
        <CollectionPlaceholder column="detail" />
      )}
    </StackScreen>
  );
}
