import { z } from 'zod';

import { LOCALES } from '@domain/account/locale';
import { groupIngredientLines } from '@domain/ingredients/headings';
import { indexPantryStock } from '@domain/pantry/pantry-stock';
import { buildIngredient } from '@domain/recipes/build-recipe';
import { createAisleResolver } from '@domain/shopping/aisle-choice';
import { buildRecipeShares } from '@domain/shopping/new-shares';
import { createRowBuilder } from '@domain/shopping/shopping-row';

const inputSchema = z.object({
  language: z.enum(LOCALES),
  recipes: z.array(z.object({ servings: z.number(), wanted: z.number(), lines: z.array(z.string()) })),
});

export function inspectInput(input: unknown) {
  const { language, recipes } = inputSchema.parse(input);
  const stock = indexPantryStock([]);

  const shares = recipes
    .flatMap(({ servings, wanted: targetServings, lines }, recipeIndex) => {
      const id = String(recipeIndex);
      const recipe = { id, title: id, servings, ingredients: groupIngredientLines(lines).map(buildIngredient) };
      return buildRecipeShares(recipe, { servings: targetServings, addition_id: id, plan_entry_id: null }, stock)
        .shares;
    })
    .map((fields, shareIndex) => ({ ...fields, id: String(shareIndex), marks: [], cleared: false, deleted: false }));

  const buildRows = createRowBuilder({ locale: language, resolveAisle: createAisleResolver([]), stock });
  const rows = buildRows(shares);
  return { rows: rows.map(({ label, quantity, unit, aisle }) => ({ name: label, quantity, unit, aisle })) };
}
