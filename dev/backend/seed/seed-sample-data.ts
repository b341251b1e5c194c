import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { buildMediaPath, getThumbnailPath, THUMBNAIL_EDGE_PX } from '@domain/media/media-path';
import { buildRecipeFields } from '@domain/recipes/build-recipe';
import { STILL_VISIBLE, toRemoteData } from '@domain/sync/remote-format';
import { stampFields } from '@domain/sync/synced-document';
import { resizeImage } from '@functions/media/resize-image';
import { listMediaDocuments } from '@functions/media/server-media';
import type { Membership } from '@functions/platform/access';

import { getServiceOrigin } from '../../ports';
import { renderSamplePhoto } from '../../sample-site/sample-photos';
import { SAMPLE_RECIPES, type SampleRecipe } from '../../sample-site/sample-recipes';
import { getAdminAuth, getAdminFirestore } from '../admin';
import { seedHousehold, type SeededUser } from './seed-household';
import { TEST_LOGINS } from './test-logins';

/** One recipe per language stays out of the household, so that there is something to import. */
export const UNSEEDED_SLUGS = ['chickpea-curry', 'flammkuchen'];

export function getSampleRecipeUrl(slug: string): string {
  return `${getServiceOrigin('sampleSite')}/recipes/${slug}`;
}

async function seedUser({ email, password, displayName }: typeof TEST_LOGINS.owner): Promise<SeededUser> {
  // The address is verified, so that a sign-in link does not void the printed password.
  const { uid } = await getAdminAuth().createUser({ email, password, emailVerified: true });
  return { userId: uid, displayName };
}

/** Stores the photo and the thumbnail of a sample recipe, and returns the photo's path. */
async function seedPhoto(slug: string, owner: Membership): Promise<string> {
  const photo = await renderSamplePhoto(slug);
  const thumbnail = await resizeImage(photo, THUMBNAIL_EDGE_PX);
  if (!thumbnail) throw new Error(`The photo of sample recipe "${slug}" is not a valid image`);

  const photoPath = buildMediaPath({ householdId: owner.householdId, kind: 'photo', id: randomUUID() });
  const documents = [
    ...listMediaDocuments(photoPath, photo, owner),
    ...listMediaDocuments(getThumbnailPath(photoPath), thumbnail, owner),
  ];
  await Promise.all(documents.map(({ path, data }) => getAdminFirestore().doc(path).set(data)));
  return photoPath;
}

async function seedRecipe({ slug, draft }: SampleRecipe, owner: Membership): Promise<void> {
  const fields = {
    ...buildRecipeFields({ ...draft, source_url: getSampleRecipeUrl(slug) }, 'web'),
    photo_path: await seedPhoto(slug, owner),
  };
  const data = toRemoteData(stampFields(fields, { updated_at: Date.now(), device_id: 'seed' }), {
    household_id: owner.householdId,
    created_by: owner.userId,
    synced_at: FieldValue.serverTimestamp(),
    visible_until: STILL_VISIBLE,
  });
  await getAdminFirestore().collection(`households/${owner.householdId}/recipes`).add(data);
}

/** All ids are random, so an app that still holds the session of an earlier seed is signed out, not left stale. */
export async function seedSampleData(): Promise<void> {
  const [owner, member] = await Promise.all([seedUser(TEST_LOGINS.owner), seedUser(TEST_LOGINS.member)]);
  const householdId = await seedHousehold('Test kitchen', owner, [member]);
  const recipes = SAMPLE_RECIPES.filter(({ slug }) => !UNSEEDED_SLUGS.includes(slug));
  await Promise.all(recipes.map((recipe) => seedRecipe(recipe, { householdId, userId: owner.userId })));
}
