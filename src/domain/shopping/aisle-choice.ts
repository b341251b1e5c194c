import { z } from 'zod';

import { identifyFood } from '@domain/foods/identify-food';
import { AISLES, type Aisle } from '@domain/ingredients/aisle';
import { ingredientNameSchema } from '@domain/ingredients/ingredient';
import { deriveId } from '@domain/server/document-id';
import type { DocumentEdit } from '@domain/sync/collections';

/** The fields of `households/{id}/aisle_choices/{id}`: the aisle that the household chose for a food. */
export const aisleChoiceFieldsSchema = z.object({
  name: ingredientNameSchema,
  aisle: z.enum(AISLES),
  deleted: z.boolean().default(false),
});
export type AisleChoice = z.infer<typeof aisleChoiceFieldsSchema> & { id: string; chosenAt: number };

export type AisleResolver = (name: string, fallback?: Aisle) => Aisle;

/** Resolves by the household's newest choice, then the dictionary, then `fallback`. */
export function createAisleResolver(choices: Iterable<AisleChoice>): AisleResolver {
  const oldestFirst = [...choices].sort((first, second) => first.chosenAt - second.chosenAt);
  const chosenAisles = new Map(oldestFirst.map(({ name, aisle }) => [identifyFood(name).key, aisle]));

  return (name, fallback = 'other') => {
    const food = identifyFood(name);
    return chosenAisles.get(food.key) ?? food.aisle ?? fallback;
  };
}

export function buildAisleChoiceEdit(name: string, aisle: Aisle): DocumentEdit {
  return { collection: 'aisle_choices', id: deriveId(identifyFood(name).key), fields: { name, aisle } };
}
