import type { ByteSource } from '@domain/media/media-store';

import type { StoredEntry } from './job-store';
import { readExport, type ExportEntry } from '../reading/read-export';

/** Yields the entries from the index `cursor` on. `storedEntries` tell which zip members need not be read again. */
export async function* readEntriesFrom(
  source: ByteSource,
  storedEntries: StoredEntry[],
  cursor: number,
): AsyncGenerator<ExportEntry> {
  const memberIndex = (storedEntries[cursor] ?? storedEntries.at(-1))?.member_index ?? 0;
  const index = storedEntries.find((entry) => entry.member_index === memberIndex)?.index ?? 0;
  for await (const entry of readExport(source, { index, memberIndex })) {
    if (entry.index >= cursor) yield entry;
  }
}

/** Groups `items` into non-empty batches. Only the last batch can end before `isFull` returns true. */
export async function* collectBatches<Item>(
  items: AsyncIterable<Item>,
  isFull: (batch: Item[]) => boolean,
): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (!isFull(batch)) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}
