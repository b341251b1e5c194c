import { unescape } from 'node:querystring';

import { MAX_IMAGE_EDGE_PX } from '@domain/media/media-path';

import type { ExportDocument } from './list-documents';
import { resizeImage } from '../../media/resize-image';
import type { PhotoReference } from '../conversion/export-format';

const MAX_SOURCE_PHOTO_BYTES = 30 * 1024 * 1024;
/** The declared media type is ignored: exports get it wrong, and the decoder detects the format. */
const DATA_URL_PREFIX = /^data:[^,]{0,100};base64,/i;

type EntryFinder = ExportDocument['findRelatedEntry'];

async function readPhotoBytes(reference: PhotoReference, findEntry: EntryFinder): Promise<Buffer | null> {
  if ('base64' in reference) return Buffer.from(reference.base64, 'base64');
  if (DATA_URL_PREFIX.test(reference.url)) return Buffer.from(reference.url.replace(DATA_URL_PREFIX, ''), 'base64');

  const entry = findEntry(reference.url) ?? findEntry(unescape(reference.url));
  return entry && entry.size <= MAX_SOURCE_PHOTO_BYTES ? entry.readBytes() : null;
}

/** Returns the first of `references` that is a usable image inside the export, as a JPEG. No URL is ever requested. */
export async function readPhoto(references: PhotoReference[], findEntry: EntryFinder): Promise<Buffer | null> {
  for (const reference of references) {
    const bytes = await readPhotoBytes(reference, findEntry);
    const photo = bytes?.length ? await resizeImage(bytes, MAX_IMAGE_EDGE_PX) : null;
    if (photo) return photo;
  }
  return null;
}
