import type { RecipeDraft } from '@domain/recipes/recipe-draft';

import { buildScanDraft } from './extraction/build-scan-draft';
import type { PageRecognizer, RecognizedLine } from './page-recognizer';
import { validateImage } from './validate-image';

/** Reads one recipe from `images`, given in page order. Every image is validated before the first is recognized. */
export async function scanRecipe(pageRecognizer: PageRecognizer, images: Uint8Array[]): Promise<RecipeDraft> {
  await Promise.all(images.map(validateImage));

  // Pages are recognized one at a time, so peak memory does not depend on their count.
  const pages: RecognizedLine[][] = [];
  for (const image of images) pages.push(await pageRecognizer.recognizePage(image));
  return buildScanDraft(pages);
}
