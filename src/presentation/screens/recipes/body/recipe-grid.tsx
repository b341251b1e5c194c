import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { contentWidth, space } from '@presentation/base/theme/tokens';
import { LIST_KEYBOARD_PROPS } from '@presentation/base/widgets/layout/keyboard-views';

import { RecipeTile, TILE_MARGIN } from '../items/recipe-tile';

const MIN_PHONE_CARD_WIDTH = 175;
const MIN_WIDE_CARD_WIDTH = 260;
const POSITION_OPTIONS = { disabled: true };

export function RecipeGrid({ recipes }: { recipes: Recipe[] }) {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, contentWidth.grid);
  const minCardWidth =
    (width < contentWidth.list ? MIN_PHONE_CARD_WIDTH : MIN_WIDE_CARD_WIDTH) * Math.max(fontScale, 1);
  const columnCount = Math.max(Math.floor(gridWidth / minCardWidth), 1);

  return (
    <FlashList
      data={recipes}
      numColumns={columnCount}
      keyExtractor={(recipe) => recipe.id}
      renderItem={({ item }) => <RecipeTile recipe={item} />}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      {...LIST_KEYBOARD_PROPS}
      contentContainerStyle={{
        paddingHorizontal: (width - gridWidth) / 2 + space.lg - TILE_MARGIN,
        paddingBottom: space.lg,
      }}
    />
  );
}
