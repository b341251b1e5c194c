import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { layout } from '@presentation/base/theme/layout';
import { IconButton } from '@presentation/base/widgets/buttons/button';
import { showToast } from '@presentation/base/widgets/feedback/toast';
import { Card } from '@presentation/base/widgets/layout/card';
import { ScrollBody, StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { RecipePhoto } from '@presentation/base/widgets/media/recipe-photo';
import { MealSheet } from '@presentation/base/widgets/planning/meal-sheet';
import { QuestionSheet } from '@presentation/base/widgets/sheets/question-sheet';
import { useTranslator } from '@presentation/i18n/use-translator';

import { AddToListButton } from './add-to-list-button';
import { ColumnPair } from './column-pair';
import { IngredientList } from './ingredient-list';
import { RecipeMethod } from './recipe-method';
import { RecipeSummary } from './recipe-summary';

export function RecipePage({ recipe }: { recipe: Recipe }) {
  const navigation = useNavigation();
  const { recipes } = useWorkspace();
  const { translate } = useTranslator();
  const [chosenServings, setChosenServings] = useState<number | null>(null);
  const [openSheet, setOpenSheet] = useState<'plan' | 'delete' | null>(null);
  const servings = chosenServings ?? recipe.servings;
  const closeSheet = () => setOpenSheet(null);

  function deleteRecipe() {
    navigation.goBack();
    showToast(translate('recipe.deleted'));
    return recipes.deleteRecipe(recipe.id);
  }

  const headerActions = (
    <>
      <IconButton
        variant="raised"
        icon="edit"
        label={translate('common.edit')}
        onPress={() => navigation.navigate('RecipeEditor', { recipeId: recipe.id })}
      />
      <IconButton
        variant="raised"
        icon="delete"
        label={translate('common.delete')}
        onPress={() => setOpenSheet('delete')}
      />
    </>
  );
  const footer = (
    <View style={layout.tightRow}>
      <AddToListButton recipe={recipe} servings={servings} />
      <IconButton
        variant="tonal"
        icon="addToPlan"
        label={translate('recipe.addToPlan')}
        onPress={() => setOpenSheet('plan')}
      />
    </View>
  );

  return (
    <StackScreen column="detail" title={translate('recipe.title')} headerActions={headerActions} footer={footer}>
      <ScrollBody column="detail">
        <ColumnPair>
          <Card>
            <RecipePhoto title={recipe.title} path={recipe.photo_path} />
          </Card>
          <RecipeSummary recipe={recipe} servings={servings} />
        </ColumnPair>
        <ColumnPair>
          {recipe.ingredients.length > 0 && (
            <IngredientList recipe={recipe} servings={servings} onServingsChange={setChosenServings} />
          )}
          <RecipeMethod recipe={recipe} />
        </ColumnPair>
      </ScrollBody>

      {openSheet === 'plan' && <MealSheet initialMeal={{ recipe_id: recipe.id, servings }} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <QuestionSheet
          isDestructive
          title={translate('recipe.deleteTitle')}
          message={translate('recipe.deleteMessage', { name: recipe.title })}
          confirmLabel={translate('common.delete')}
          onConfirm={deleteRecipe}
          onClose={closeSheet}
        />
      )}
    </StackScreen>
  );
}
