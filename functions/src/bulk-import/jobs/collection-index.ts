import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { listDuplicateKeys } from '@domain/recipes/duplicates';
import { recipeFieldsSchema, type RecipeFields } from '@domain/recipes/recipe';
import { deriveId } from '@domain/server/document-id';

const comparedFieldsSchema = recipeFieldsSchema.pick({
  title: true,
  source_url: true,
  ingredients: true,
  deleted: true,
});

export interface CollectionIndex {
  /** Includes the ids of deleted recipes. */
  recipeIds: Set<string>;
  /** The titles of the recipes that are not deleted, by each of their hashed duplicate keys. */
  titlesByKey: Map<string, string>;
}

export function getRecipeCollection(firestore: Firestore, householdId: string): CollectionReference {
  return firestore.collection(`households/${householdId}/recipes`);
}

/** The keys are hashed, because the preview stores them and a URL can be long. */
export function hashDuplicateKeys(recipe: Pick<RecipeFields, 'title' | 'source_url' | 'ingredients'>): string[] {
  return listDuplicateKeys(recipe).map((key) => deriveId(key));
}

export async function loadCollectionIndex(firestore: Firestore, householdId: string): Promise<CollectionIndex> {
  const query = getRecipeCollection(firestore, householdId).select(...comparedFieldsSchema.keyof().options);
  const { docs: snapshots } = await query.get();

  const titlesByKey = new Map<string, string>();
  for (const snapshot of snapshots) {
    const { data: recipe } = comparedFieldsSchema.safeParse(snapshot.data());
    if (!recipe || recipe.deleted) continue;
    for (const key of hashDuplicateKeys(recipe)) titlesByKey.set(key, recipe.title);
  }
  return { recipeIds: new Set(snapshots.map(({ id }) => id)), titlesByKey };
}
