import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Workspace } from '@application/workspace';
import type { CollectionName } from '@domain/sync/collections';

export const OpenWorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(OpenWorkspaceContext);
  if (!workspace) throw new Error('useWorkspace was called while no household is open');
  return workspace;
}

export function useRecords<Name extends CollectionName>(collection: Name) {
  return useStore(useWorkspace().sync.data, (state) => state.records[collection]);
}

export function useIsComplete(...collections: CollectionName[]): boolean {
  return useStore(useWorkspace().sync.data, (state) =>
    collections.every((name) => state.completeCollections.includes(name)),
  );
}

/** Counts the queued changes and photos. */
export function useUnsentCount(): number {
  const { sync, photos } = useWorkspace();
  return (
    useStore(sync.data, (state) => state.pendingCount) + useStore(photos.store, (state) => state.pendingUploadCount)
  );
}
