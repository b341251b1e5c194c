import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@core/collections';
import { unwrapResult } from '@core/result';
import { groupIngredientLines } from '@domain/ingredients/headings';
import { buildRecipeFields } from '@domain/recipes/build-recipe';
import { EMPTY_DRAFT, type RecipeDraft } from '@domain/recipes/recipe-draft';
import { parseTypedShares } from '@domain/shopping/new-shares';
import { buildShareEdit } from '@domain/shopping/share-edits';
import { getVisibleUntil, type DocumentEdit } from '@domain/sync/collections';
import { toRemoteData } from '@domain/sync/remote-format';
import { stampFields } from '@domain/sync/synced-document';

import { getAdminFirestore } from '../../dev/backend/admin';

const BATCH_SIZE = 400;

/** Writes `edits` straight to the emulator as new documents, stamped with `updatedAt`. */
export async function seedDocuments(householdId: string, edits: DocumentEdit[], updatedAt = Date.now()) {
  const firestore = getAdminFirestore();
  for (const batchEdits of splitIntoChunks(edits, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const { collection, id, fields } of batchEdits) {
      const document = stampFields(fields, { updated_at: updatedAt, device_id: 'seed' });
      const metadata = {
        household_id: householdId,
        created_by: 'seed',
        synced_at: FieldValue.serverTimestamp(),
        visible_until: getVisibleUntil({ collection, id, document }),
      };
      batch.set(firestore.doc(`households/${householdId}/${collection}/${id}`), toRemoteData(document, metadata));
    }
    await batch.commit();
  }
}

export type RecipeOutline = Partial<Omit<RecipeDraft, 'ingredients'>> & { title: string; lines?: string[] };

/** Returns the ids of the new recipes. */
export async function seedRecipes(householdId: string, outlines: RecipeOutline[]): Promise<string[]> {
  const edits = outlines.map(({ lines = [], ...outline }) => ({
    collection: 'recipes' as const,
    id: randomUUID(),
    fields: buildRecipeFields({ ...EMPTY_DRAFT, ...outline, ingredients: groupIngredientLines(lines) }, 'manual'),
  }));
  await seedDocuments(householdId, edits);
  return edits.map((edit) => edit.id);
}

export async function seedListItems(householdId: string, lines: string[]): Promise<void> {
  const shares = lines.flatMap((line) => unwrapResult(parseTypedShares(line, 'en')));
  await seedDocuments(
    householdId,
    shares.map((share) => buildShareEdit(randomUUID(), share)),
  );
}
