import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { crc32, createGunzip } from 'node:zlib';

import {
  fromRandomAccessReaderPromise,
  getFileNameLowLevel,
  RandomAccessReader,
  type Entry,
  type ZipFile,
} from 'yauzl';

import { FailureError } from '@core/failure';
import type { ByteSource } from '@domain/media/media-store';

import { consumeBudget, MAX_DOCUMENT_BYTES, type ExpansionBudget } from './limits';

const READ_BLOCK_BYTES = 512 * 1024;
const GUNZIP_BLOCK_BYTES = 128 * 1024;
const UTF8_NAME_FLAG = 0x800;

export interface ZipEntry {
  /** Only a lookup key within the archive. It never becomes a file system or database path. */
  name: string;
  size: number;
  /** Returns null when the entry is corrupt or encrypted. */
  readBytes(): Promise<Buffer | null>;
}

/** Any error of `source` becomes a `FailureError`, so that a storage outage is never mistaken for corrupt data. */
export async function readBuffer(source: ByteSource, start = 0, end = source.size): Promise<Buffer> {
  try {
    const { buffer, byteOffset, byteLength } = await source.readRange(start, end);
    return Buffer.from(buffer, byteOffset, byteLength);
  } catch (error) {
    throw error instanceof FailureError ? error : new FailureError('storage_read_failed', String(error));
  }
}

/** Returns null when `decode` rejects its input. A `FailureError` concerns the whole file and is rethrown. */
async function catchDecodingError<T>(decode: () => Promise<T>): Promise<T | null> {
  try {
    return await decode();
  } catch (error) {
    if (error instanceof FailureError) throw error;
    return null;
  }
}

class ByteSourceReader extends RandomAccessReader {
  constructor(private readonly source: ByteSource) {
    super();
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(this.readBlocks(start, end), { objectMode: false });
  }

  /** yauzl's default builds a stream pipeline for each header, which dominates the time for a long directory. */
  override read(
    target: Buffer,
    offset: number,
    length: number,
    position: number,
    callback: (error: Error | null) => void,
  ): void {
    readBuffer(this.source, position, position + length)
      .then((bytes) =>
        callback(bytes.copy(target, offset) < length ? new Error('Unexpected end of the archive') : null),
      )
      .catch(callback);
  }

  private async *readBlocks(start: number, end: number): AsyncGenerator<Buffer> {
    for (let offset = start; offset < end; offset += READ_BLOCK_BYTES) {
      yield await readBuffer(this.source, offset, Math.min(offset + READ_BLOCK_BYTES, end));
    }
  }
}

/** macOS writes decomposed UTF-8 names without setting the UTF-8 flag, so the flag is derived from the bytes. */
function decodeEntryName({ fileNameRaw, extraFields }: Entry): string {
  return getFileNameLowLevel(isUtf8(fileNameRaw) ? UTF8_NAME_FLAG : 0, fileNameRaw, extraFields, false).normalize(
    'NFC',
  );
}

/** yauzl fails the stream as soon as it exceeds `uncompressedSize`, so an understated size cannot defeat the budget. */
async function readZipEntry(zipFile: ZipFile, entry: Entry): Promise<Buffer | null> {
  const stream: AsyncIterable<Buffer> = await zipFile.openReadStreamPromise(entry);
  const bytes = Buffer.alloc(entry.uncompressedSize);
  let offset = 0;
  for await (const block of stream) offset += block.copy(bytes, offset);
  return crc32(bytes) === entry.crc32 ? bytes : null;
}

/** Reads only the central directory and charges its declared sizes to `budget`. Returns null for a corrupt archive. */
export function listZipEntries(source: ByteSource, budget: ExpansionBudget): Promise<ZipEntry[] | null> {
  return catchDecodingError(async () => {
    // With `decodeStrings`, yauzl would reject the whole archive for one absolute or `..` name.
    const options = { autoClose: false, decodeStrings: false };
    const zipFile = await fromRandomAccessReaderPromise(new ByteSourceReader(source), source.size, options);
    consumeBudget(budget, { entryCount: zipFile.entryCount });

    const entries: ZipEntry[] = [];
    for await (const entry of zipFile.eachEntry()) {
      consumeBudget(budget, { byteCount: entry.uncompressedSize });
      entries.push({
        name: decodeEntryName(entry),
        size: entry.uncompressedSize,
        readBytes: () => catchDecodingError(() => readZipEntry(zipFile, entry)),
      });
    }
    return entries;
  });
}

/** Returns null when `bytes` are corrupt or truncated. */
export function decompressGzip(bytes: Buffer, budget: ExpansionBudget): Promise<Buffer | null> {
  return catchDecodingError(async () => {
    const stream: AsyncIterable<Buffer> = createGunzip({ chunkSize: GUNZIP_BLOCK_BYTES }).end(bytes);
    const blocks: Buffer[] = [];
    let size = 0;
    // A gzip header declares no size, so the output is charged as it arrives.
    for await (const block of stream) {
      consumeBudget(budget, { byteCount: block.length });
      size += block.length;
      if (size > MAX_DOCUMENT_BYTES) {
        throw new FailureError('archive_too_large', `A gzip stream expands past ${MAX_DOCUMENT_BYTES} bytes`);
      }
      blocks.push(block);
    }
    return Buffer.concat(blocks);
  });
}
