import { posix } from 'node:path';

import { decodeBuffer } from 'encoding-sniffer';

import { FailureError } from '@core/failure';
import { MAX_BULK_FILE_BYTES } from '@domain/media/media-path';
import { createByteSource, type ByteSource } from '@domain/media/media-store';

import { decompressGzip, listZipEntries, readBuffer, type ZipEntry } from './archives';
import {
  checkRecipeCount,
  createExpansionBudget,
  MAX_DOCUMENT_BYTES,
  MAX_NESTING_DEPTH,
  type ExpansionBudget,
} from './limits';

const SNIFFED_BYTE_COUNT = 1024;
const METADATA_NAME = /(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$)|\/$/;
/** Entries with these extensions hold no recipe, so they are not even fetched. */
const ASSET_NAME = /\.(?:jpe?g|png|webp|gif|avif|heic|svg|ico|mp4|mov|webm|pdf|css|js|download|woff2?|ttf|xml)$/i;
/** An entry with such a name is one recipe. It is reported as damaged if its content is unrecognizable. */
const SINGLE_RECIPE_NAME = /(?:\.(?:paprikarecipe|melarecipe|crumb)|(?:^|\/)recipe\.json)$/i;

interface FileLocation {
  /** The name of the innermost zip entry. It is empty for the export file itself. */
  name: string;
  /** The index of the enclosing entry in the outermost zip archive, where a later run can resume. */
  memberIndex: number;
  /** Looks up an entry of the same archive by a relative path, which may omit the extension. */
  findRelatedEntry(relativePath: string): ZipEntry | undefined;
}

export type ExportDocument = FileLocation &
  ({ kind: 'json' | 'html'; bytes: Buffer } | { kind: 'unreadable'; reason: 'damaged' | 'too_large' });

interface Traversal {
  budget: ExpansionBudget;
  /** The number of containers around the current file. */
  depth: number;
  startMemberIndex: number;
}

export function decodeText(bytes: Buffer): string {
  return decodeBuffer(bytes, { defaultEncoding: 'utf-8' });
}

async function detectContentKind(source: ByteSource): Promise<'zip' | 'gzip' | 'json' | 'html' | null> {
  const head = await readBuffer(source, 0, Math.min(SNIFFED_BYTE_COUNT, source.size));
  const signature = head.toString('hex', 0, 4);
  if (signature === '504b0304') return 'zip';
  if (signature.startsWith('1f8b')) return 'gzip';

  const text = decodeText(head).trimStart();
  if (/^(?:\[\s*)?\{\s*"/.test(text)) return 'json';
  return text.startsWith('<') ? 'html' : null;
}

function indexEntriesByPath(entries: ZipEntry[]): Map<string, ZipEntry> {
  const pairs = entries.map((entry) => [posix.normalize(entry.name), entry] as const);
  const pairsWithoutExtension = pairs.map(([path, entry]) => [path.replace(/\.\w+$/, ''), entry] as const);
  return new Map([...pairsWithoutExtension, ...pairs]);
}

async function* traverseZip(
  source: ByteSource,
  location: FileLocation,
  traversal: Traversal,
): AsyncGenerator<ExportDocument> {
  const entries = (await listZipEntries(source, traversal.budget))?.filter(({ name }) => !METADATA_NAME.test(name));
  if (!entries) {
    yield { ...location, kind: 'unreadable', reason: 'damaged' };
    return;
  }
  checkRecipeCount(entries.filter(({ name }) => SINGLE_RECIPE_NAME.test(name)).length);

  const entriesByPath = indexEntriesByPath(entries);
  const isOutermost = traversal.depth === 0;
  // An entry is held in memory. Only in the outermost archive can it be a whole export that was zipped again.
  const maxEntryBytes = isOutermost ? MAX_BULK_FILE_BYTES : MAX_DOCUMENT_BYTES;

  for (const [index, entry] of entries.entries()) {
    if (ASSET_NAME.test(entry.name) || (isOutermost && index < traversal.startMemberIndex)) continue;
    const entryLocation: FileLocation = {
      name: entry.name,
      memberIndex: isOutermost ? index : location.memberIndex,
      findRelatedEntry: (path) => entriesByPath.get(posix.join(posix.dirname(entry.name), path.normalize('NFC'))),
    };
    if (entry.size > maxEntryBytes) yield { ...entryLocation, kind: 'unreadable', reason: 'too_large' };
    else yield* traverseExtractedBytes(await entry.readBytes(), entryLocation, traversal);
  }
}

async function* traverseExtractedBytes(
  bytes: Buffer | null,
  location: FileLocation,
  traversal: Traversal,
): AsyncGenerator<ExportDocument> {
  if (bytes) yield* traverseFile(createByteSource(bytes), location, { ...traversal, depth: traversal.depth + 1 });
  else yield { ...location, kind: 'unreadable', reason: 'damaged' };
}

async function* traverseFile(
  source: ByteSource,
  location: FileLocation,
  traversal: Traversal,
): AsyncGenerator<ExportDocument> {
  const kind = await detectContentKind(source);
  if ((kind === 'zip' || kind === 'gzip') && traversal.depth >= MAX_NESTING_DEPTH) {
    throw new FailureError('archive_too_deep', `Containers are nested more than ${MAX_NESTING_DEPTH} levels deep`);
  }

  if (kind === null) {
    if (SINGLE_RECIPE_NAME.test(location.name)) yield { ...location, kind: 'unreadable', reason: 'damaged' };
  } else if (kind === 'zip') {
    yield* traverseZip(source, location, traversal);
  } else if (source.size > MAX_DOCUMENT_BYTES) {
    yield { ...location, kind: 'unreadable', reason: 'too_large' };
  } else if (kind === 'gzip') {
    yield* traverseExtractedBytes(
      await decompressGzip(await readBuffer(source), traversal.budget),
      location,
      traversal,
    );
  } else {
    yield { ...location, kind, bytes: await readBuffer(source) };
  }
}

/** Yields the JSON and HTML documents of an export file one at a time, through any zip and gzip containers. */
export function listDocuments(source: ByteSource, startMemberIndex: number): AsyncGenerator<ExportDocument> {
  const location = { name: '', memberIndex: 0, findRelatedEntry: () => undefined };
  return traverseFile(source, location, { budget: createExpansionBudget(source.size), depth: 0, startMemberIndex });
}
