import sharp from 'sharp';

import { createByteSource, type ByteSource } from '@domain/media/media-store';
import { readExport, type ExportEntry } from '@functions/bulk-import/reading/read-export';

import { encodeContent } from '../../support/build-export-file';

export async function readSourceEntries(source: ByteSource): Promise<ExportEntry[]> {
  const entries: ExportEntry[] = [];
  for await (const entry of readExport(source)) entries.push(entry);
  return entries;
}

/** `content` is bytes, text, or a value that is written as JSON. */
export function readEntries(content: unknown): Promise<ExportEntry[]> {
  return readSourceEntries(createByteSource(encodeContent(content)));
}

/** Returns the fields of the file's only recipe, its ingredients as "group: line", and the width of its photo. */
export async function readOnlyRecipe(content: unknown) {
  const entries = await readEntries(content);
  const recipe = entries[0]?.recipe;
  if (!recipe || entries.length > 1) throw new Error(`Expected one readable recipe: ${JSON.stringify(entries)}`);

  const photo = await recipe.readPhoto();
  return {
    ...recipe.fields,
    lines: recipe.fields.ingredients.map(({ group, text }) => (group ? `${group}: ${text}` : text)),
    photoWidth: photo && (await sharp(photo).metadata()).width,
  };
}
