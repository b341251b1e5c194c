import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { columns } from '@presentation/base/theme/layout';
import { contentWidth, space } from '@presentation/base/theme/tokens';
import { LIST_KEYBOARD_PROPS } from '@presentation/base/widgets/layout/keyboard-views';

import { RecipeTile } from '../items/recipe-tile';

const MIN_PHONE_CARD_WIDTH = 175;
const MIN_WIDE_CARD_WIDTH = 260;
const CELL_PADDING = space.md / 2;

/** Renders about five screens of cards at a time, so only their thumbnails are loaded. */
export function RecipeGrid({ recipes }: { recipes: Recipe[] }) {
  const { width, fontScale } = useWindowDimensions();
  const minCardWidth =
    (width < contentWidth.list ? MIN_PHONE_CARD_WIDTH : MIN_WIDE_CARD_WIDTH) * Math.max(fontScale, 1);
  const columnCount = Math.max(Math.floor(Math.min(width, contentWidth.grid) / minCardWidth), 1);

  return (
    <FlatList
      key={columnCount}
      data={recipes}
      numColumns={columnCount}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={5}
      {...LIST_KEYBOARD_PROPS}
      contentContainerStyle={[columns.grid, styles.grid]}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <RecipeTile recipe={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.lg - CELL_PADDING, paddingBottom: space.lg },
  cell: { padding: CELL_PADDING },
});
