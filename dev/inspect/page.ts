import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { FailureError } from '@core/failure';
import { readRecipePage } from '@functions/web-import/read-recipe-page';

import { toDraftOutput } from './draft-output';

const inputSchema = z.object({ path: z.string(), url: z.string().nullable().default(null) });

/** Reads the saved page at `path`. Neither `url` nor any URL inside the page is requested. */
export async function inspectInput(input: unknown) {
  const { path, url } = inputSchema.parse(input);
  const recipe = readRecipePage(await readFile(path), { url });
  if (!recipe) throw new FailureError('recipe_unreadable', `${path} contains no recipe`);
  return { ...toDraftOutput(recipe.draft), imageUrl: recipe.imageUrl };
}
