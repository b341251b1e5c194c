import { groupBy } from '@core/collections';
import { createFailure, createSuccess, type Result } from '@core/result';
import { splitLines, truncateText } from '@core/text';
import type { Locale } from '@domain/account/locale';
import { identifyFood, TAP_WATER_KEY } from '@domain/foods/identify-food';
import { getUnitGroup, sumAmounts } from '@domain/ingredients/amounts';
import { MAX_INGREDIENT_TEXT_LENGTH, type Purchase } from '@domain/ingredients/ingredient';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import { listPurchases, listTypedPurchases } from '@domain/ingredients/purchases';
import type { PantryStock } from '@domain/pantry/pantry-stock';
import { getScaleIndependentNote } from '@domain/recipes/ingredient-display';
import type { Recipe } from '@domain/recipes/recipe';

import type { NewShareFields, ShareSource } from './share';

export const MAX_TYPED_LINE_COUNT = 200;

export type ShoppableRecipe = Pick<Recipe, 'id' | 'title' | 'servings' | 'ingredients'>;
type Addition = Omit<ShareSource, 'recipe_id' | 'recipe_title'>;

export interface RecipeShares {
  shares: NewShareFields[];
  hasOmittedWater: boolean;
}

/** Equal for purchases of one food in one unit group. */
export function getNeedKey({ name, quantity, unit }: Purchase): string {
  return `${identifyFood(name).key}/${quantity === null ? '' : getUnitGroup(unit)}`;
}

/** Returns one share for each food and unit group of `recipe`, scaled to the addition's servings. */
export function buildRecipeShares(recipe: ShoppableRecipe, addition: Addition, stock: PantryStock): RecipeShares {
  const source = { ...addition, recipe_id: recipe.id, recipe_title: recipe.title };
  const factor = addition.servings / recipe.servings;
  const purchases = recipe.ingredients.flatMap((ingredient) =>
    listPurchases(ingredient, factor).map((purchase) => ({
      note: getScaleIndependentNote(ingredient, factor),
      aisle: ingredient.aisle,
      ...purchase,
    })),
  );
  const purchasesToBuy = purchases.filter(({ name }) => identifyFood(name).key !== TAP_WATER_KEY);

  const shares = [...groupBy(purchasesToBuy, getNeedKey).values()].map((group): NewShareFields => {
    const [{ name, aisle }] = group;
    const notes = [...new Set(group.flatMap(({ note }) => note ?? []))];
    return {
      name,
      note: notes.length > 0 ? truncateText(notes.join('; '), MAX_INGREDIENT_TEXT_LENGTH) : null,
      aisle: aisle ?? 'other',
      source,
      in_pantry: stock.has(identifyFood(name).key),
      ...sumAmounts(group),
    };
  });
  return { shares, hasOmittedWater: purchasesToBuy.length < purchases.length };
}

/** A typed item is never pre-checked by the pantry: the user asked for it. */
export function buildTypedShare({ name, quantity, unit }: Purchase, note: string | null = null): NewShareFields {
  return { name, quantity, unit, note, aisle: 'other', source: null, in_pantry: false };
}

/** Reads typed or pasted text with one item on each line. */
export function parseTypedShares(text: string, locale: Locale): Result<NewShareFields[]> {
  const lines = splitLines(text);
  if (lines.length > MAX_TYPED_LINE_COUNT || lines.some((line) => line.length > MAX_INGREDIENT_TEXT_LENGTH)) {
    return createFailure('text_too_long');
  }
  const ingredients = lines.map((line) => parseIngredientLine(line));
  return createSuccess(
    ingredients.flatMap((ingredient) =>
      listTypedPurchases(ingredient, locale).map(({ note, ...purchase }) => buildTypedShare(purchase, note)),
    ),
  );
}
