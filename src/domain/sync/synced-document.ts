import { z } from 'zod';

const stampSchema = z.object({ updated_at: z.number(), device_id: z.string() });
/** When (epoch milliseconds, corrected to server time) and by which device a field was written. */
export type Stamp = z.infer<typeof stampSchema>;

export type Fields = Record<string, unknown>;

export const syncedDocumentSchema = z.object({
  fields: z.record(z.string(), z.unknown()),
  stamps: z.record(z.string(), stampSchema),
});
/** The mergeable form of a document. `fields` may hold keys that this version does not know; they are kept. */
export type SyncedDocument = z.infer<typeof syncedDocumentSchema>;

export function stampFields(fields: Fields, stamp: Stamp): SyncedDocument {
  return { fields, stamps: Object.fromEntries(Object.keys(fields).map((name) => [name, stamp])) };
}

function isNewerStamp(candidate: Stamp, current: Stamp | undefined): boolean {
  if (!current) return true;
  if (candidate.updated_at !== current.updated_at) return candidate.updated_at > current.updated_at;
  return candidate.device_id > current.device_id;
}

/**
 * Merges per field: the newest stamp wins and ties go by device id. The operation is commutative, associative and
 * idempotent. It returns `base` itself when `incoming` changes nothing.
 */
export function mergeDocuments(base: SyncedDocument | undefined, incoming: SyncedDocument): SyncedDocument {
  if (!base) return incoming;
  const newerStamps = Object.entries(incoming.stamps).filter(([name, stamp]) => isNewerStamp(stamp, base.stamps[name]));
  if (newerStamps.length === 0) return base;

  const merged = { fields: { ...base.fields }, stamps: { ...base.stamps } };
  for (const [name, stamp] of newerStamps) {
    merged.fields[name] = incoming.fields[name];
    merged.stamps[name] = stamp;
  }
  return merged;
}

export function getNewestStampTime(document: SyncedDocument | undefined): number {
  return Math.max(0, ...Object.values(document?.stamps ?? {}).map((stamp) => stamp.updated_at));
}
