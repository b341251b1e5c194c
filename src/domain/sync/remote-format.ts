import { syncedDocumentSchema, type Fields, type SyncedDocument } from './synced-document';

/** The `visible_until` of a document that is neither deleted nor cleared. */
export const STILL_VISIBLE = Number.MAX_SAFE_INTEGER;

/** The keys that every synced Firestore document holds beside its fields and their `stamps`. */
interface RemoteMetadata {
  household_id: string;
  created_by: string;
  /** The SDK's server timestamp sentinel. Every write sets it, because it is the pull cursor. */
  synced_at: unknown;
  /** When the document was deleted or cleared, in epoch milliseconds. A new device skips the long-hidden ones. */
  visible_until: number;
}

/** Builds the flat Firestore representation of `document`. Every field must have an entry in `stamps`. */
export function toRemoteData(document: SyncedDocument, metadata: RemoteMetadata): Fields {
  return { ...document.fields, ...metadata, stamps: document.stamps };
}

/** The inverse of `toRemoteData`. Returns undefined when the stamps are malformed. */
export function fromRemoteData(data: Fields): SyncedDocument | undefined {
  const { household_id, created_by, synced_at, visible_until, stamps, ...fields } = data;
  return syncedDocumentSchema.safeParse({ fields, stamps }).data;
}
