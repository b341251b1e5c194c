import { FailureError } from '@core/failure';
import { captureResult } from '@core/result';
import { MAX_IMAGE_EDGE_PX } from '@domain/media/media-path';
import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import type { RecipeDraft } from '@domain/recipes/recipe-draft';
import type { CallResponse } from '@domain/server/server-api';

import type { FetchPolicy } from './fetch-policy';
import { fetchResource, type FetchOptions } from './fetch-resource';
import { readRecipePage } from './read-recipe-page';
import { resizeImage } from '../media/resize-image';

const MAX_DOWNLOAD_BYTES = 10 * 1024 * 1024;
const MAX_DRAFT_LENGTH = 200_000;

// The two timeouts leave time for reading and resizing within the callable's 30 seconds.
const PAGE_FETCH_OPTIONS: FetchOptions = {
  accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
  maxBytes: MAX_DOWNLOAD_BYTES,
  timeoutMs: 12_000,
};
const PHOTO_FETCH_OPTIONS: FetchOptions = {
  accept: 'image/jpeg,image/webp,image/*;q=0.8',
  maxBytes: MAX_DOWNLOAD_BYTES,
  timeoutMs: 5000,
};

/** Such a draft could not be saved, and the editor could not display it. */
function exceedsLimits(draft: RecipeDraft): boolean {
  return (
    draft.ingredients.length > RECIPE_LIMITS.ingredientCount ||
    draft.steps.length > RECIPE_LIMITS.stepCount ||
    JSON.stringify(draft).length > MAX_DRAFT_LENGTH
  );
}

/** Returns null for any failure, because a recipe is still useful without its photo. */
async function fetchPhoto(url: string, policy: FetchPolicy): Promise<Buffer | null> {
  const image = await captureResult(() => fetchResource(url, policy, PHOTO_FETCH_OPTIONS));
  return image.ok ? resizeImage(image.value.bytes, MAX_IMAGE_EDGE_PX) : null;
}

/** Downloads and reads the page at `url`. Throws `recipe_unreadable` if the download fails or holds no recipe. */
export async function importRecipe(url: string, policy: FetchPolicy): Promise<CallResponse<'importWeb'>> {
  const page = await captureResult(() => fetchResource(url, policy, PAGE_FETCH_OPTIONS));
  if (!page.ok) throw new FailureError('recipe_unreadable', `The page request failed: ${page.failure.detail}`);

  const recipe = readRecipePage(page.value.bytes, page.value);
  if (!recipe) throw new FailureError('recipe_unreadable', 'The page contains no recipe');
  if (exceedsLimits(recipe.draft)) throw new FailureError('recipe_unreadable', 'The draft exceeds the size limits');

  const photo = recipe.imageUrl ? await fetchPhoto(recipe.imageUrl, policy) : null;
  // The requested URL is kept, not the redirect target, so that the app recognises it when it is entered again.
  return { draft: { ...recipe.draft, source_url: url }, photo_base64: photo?.toString('base64') ?? null };
}
