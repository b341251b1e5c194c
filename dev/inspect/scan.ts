import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { createOcrPageRecognizer } from '@functions/scan/ocr-page-recognizer';
import { scanRecipe } from '@functions/scan/scan-recipe';

import { toDraftOutput } from './draft-output';

const inputSchema = z.object({ paths: z.array(z.string()) });
const pageRecognizer = createOcrPageRecognizer();

export async function inspectInput(input: unknown) {
  const images = await Promise.all(inputSchema.parse(input).paths.map((path) => readFile(path)));
  const draft = await scanRecipe(pageRecognizer, images);
  const doubtful = draft.ingredients.filter((ingredient) => ingredient.is_doubtful).map(({ text }) => text);
  return { ...toDraftOutput(draft), doubtful };
}
