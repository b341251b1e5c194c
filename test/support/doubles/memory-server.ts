import type { Unsubscribe } from '@core/async';
import { createFailure, createSuccess, type Result } from '@core/result';
import { decodeRecord, getDocumentKey, type DocumentEntry } from '@domain/sync/collections';
import type { SyncScope } from '@domain/sync/remote-database';
import { mergeDocuments } from '@domain/sync/synced-document';

export interface ServerDocument extends DocumentEntry {
  syncedAt: number;
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;

/** The households' documents, with the same write rules as Firestore. `connectToServer` gives a device access. */
export function createMemoryServer() {
  const households = new Map<string, Map<string, ServerDocument>>();
  const writeListeners = new Set<() => void>();
  const revokedScopes: SyncScope[] = [];
  let isRefused: (entry: DocumentEntry) => boolean = () => false;

  function getDocuments(householdId: string): Map<string, ServerDocument> {
    const documents = households.get(householdId) ?? new Map<string, ServerDocument>();
    households.set(householdId, documents);
    return documents;
  }

  function mergeWithStored(householdId: string, entry: DocumentEntry): DocumentEntry {
    const stored = getDocuments(householdId).get(getDocumentKey(entry));
    return { ...entry, document: mergeDocuments(stored?.document, entry.document) };
  }

  /** Writes without rules, as the Admin SDK does. A write that changes nothing keeps the document's `syncedAt`. */
  function writeDocuments(householdId: string, entries: DocumentEntry[]): void {
    const documents = getDocuments(householdId);
    for (const entry of entries) {
      const merged = mergeWithStored(householdId, entry);
      const key = getDocumentKey(entry);
      if (merged.document !== documents.get(key)?.document) documents.set(key, { ...merged, syncedAt: Date.now() });
    }
    writeListeners.forEach((listener) => listener());
  }

  return {
    writeDocuments,
    listDocuments: (householdId: string) => [...getDocuments(householdId).values()],

    /** Refuses the whole transaction when one entry is refused, is incomplete or sets another member's mark. */
    commitDocuments({ userId, householdId }: SyncScope, entries: DocumentEntry[]): Result<DocumentEntry[]> {
      const mergedEntries = entries.map((entry) => mergeWithStored(householdId, entry));
      const hasForeignMark = entries
        .flatMap(({ document }) => Object.keys(document.fields))
        .some((name) => name.startsWith('mark_') && name !== `mark_${userId}`);
      const isValid = mergedEntries.every(({ collection, id, document }) => decodeRecord(collection, id, document));
      if (hasForeignMark || !isValid || entries.some(isRefused)) return createFailure('forbidden');

      writeDocuments(householdId, entries);
      return createSuccess(mergedEntries);
    },

    /** Replaces the predicate that selects the writes to refuse. */
    refuseWrites(predicate: (entry: DocumentEntry) => boolean): void {
      isRefused = predicate;
    },

    revokeAccess(scope: SyncScope): void {
      revokedScopes.push(scope);
      writeListeners.forEach((listener) => listener());
    },

    hasAccess: ({ userId, householdId }: SyncScope) =>
      !revokedScopes.some((scope) => scope.userId === userId && scope.householdId === householdId),

    watchWrites(listener: () => void): Unsubscribe {
      writeListeners.add(listener);
      return () => writeListeners.delete(listener);
    },
  };
}
