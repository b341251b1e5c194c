import { posix } from 'node:path';

import { extractWebUrl, parseWebUrl } from '@domain/capture/source-url';

import { readRecipePage } from '../../web-import/read-recipe-page';
import type { ExportedRecipe, PhotoReference } from '../conversion/export-format';

/** Browsers save the resources of `Name.html` in `Name_files`, or in German in `Name-Dateien`. */
const RESOURCE_DIRECTORY_SUFFIXES = ['_files', '-Dateien'];
const SAVED_FROM_COMMENT = /<!-- saved from url=\(\d+\)(\S+)/;

/** True for a table of contents and for the embedded frames of a saved page, which are not expected to hold a recipe. */
export function isAuxiliaryPage(name: string): boolean {
  return (
    posix.basename(name) === 'index.html' || RESOURCE_DIRECTORY_SUFFIXES.some((suffix) => name.includes(`${suffix}/`))
  );
}

function listPhotoReferences(imageUrl: string, pageName: string): PhotoReference[] {
  const imageName = posix.basename(parseWebUrl(imageUrl)?.pathname ?? imageUrl);
  const savedCopies = RESOURCE_DIRECTORY_SUFFIXES.map(
    (suffix) => `${posix.parse(pageName).name}${suffix}/${imageName}`,
  );
  return [imageUrl, ...savedCopies].map((url) => ({ url }));
}

/** Reads a web page that a browser saved under `name`. `html` is the decoded form of `bytes`. */
export function readSavedPage(bytes: Buffer, html: string, name: string): ExportedRecipe | null {
  const recipe = readRecipePage(bytes, { url: null });
  if (!recipe) return null;
  const savedFromUrl = extractWebUrl(SAVED_FROM_COMMENT.exec(html)?.[1] ?? '');
  return {
    draft: { ...recipe.draft, source_url: savedFromUrl ?? recipe.draft.source_url },
    photos: recipe.imageUrl ? listPhotoReferences(recipe.imageUrl, name) : [],
  };
}
