import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { useTranslator } from '@presentation/i18n/use-translator';

import { useMatchingRecipes } from '../../hooks/use-matching-recipes';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';
import { Touchable } from '../buttons/touchable';
import { ProgressPanel } from '../feedback/progress-panel';
import { SearchField } from '../inputs/search-field';
import { LIST_KEYBOARD_PROPS } from '../layout/keyboard-views';
import { RecipePhoto } from '../media/recipe-photo';
import { AppText } from '../text/app-text';

export function RecipePicker({ onPick }: { onPick(recipe: Recipe): void }) {
  const { translate } = useTranslator();
  const [query, setQuery] = useState('');
  const recipes = useMatchingRecipes(query);

  const emptyMessage = (
    <AppText tone="muted" isCentered>
      {translate(query === '' ? 'recipes.emptyTitle' : 'recipes.noMatchTitle')}
    </AppText>
  );

  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      <FlatList
        data={recipes}
        {...LIST_KEYBOARD_PROPS}
        ListEmptyComponent={recipes ? emptyMessage : <ProgressPanel message={translate('common.loading')} />}
        renderItem={({ item: recipe }) => (
          <Touchable onPress={() => onPick(recipe)} style={[layout.row, styles.row]}>
            <View style={styles.photo}>
              <RecipePhoto isThumbnail title={recipe.title} path={recipe.photo_path} />
            </View>
            <AppText variant="strong" style={layout.fill}>
              {recipe.title}
            </AppText>
          </Touchable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  photo: { width: 80, overflow: 'hidden', borderRadius: radius.control },
});
