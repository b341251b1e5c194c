import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { createByteSource } from '@domain/media/media-store';
import { readExport } from '@functions/bulk-import/reading/read-export';

import { toDraftOutput } from './draft-output';

const inputSchema = z.object({ path: z.string() });

export async function inspectInput(input: unknown) {
  const source = createByteSource(await readFile(inputSchema.parse(input).path));
  const recipes = [];
  const unreadable = [];
  for await (const { title, recipe } of readExport(source)) {
    if (recipe) recipes.push({ ...toDraftOutput(recipe.draft), hasPhoto: (await recipe.readPhoto()) !== null });
    else unreadable.push(title);
  }
  return { recipes, unreadable };
}
