import { createFailure, createSuccess, type Result } from '@core/result';
import { buildMediaPath, MAX_IMAGE_EDGE_PX } from '@domain/media/media-path';
import { findRecipeByUrl } from '@domain/recipes/duplicates';
import type { SourceKind } from '@domain/recipes/recipe';
import type { RecipeDraft } from '@domain/recipes/recipe-draft';

import type { WorkspaceContext } from '../workspace-context';

/** The editor's input after a capture. Nothing is stored until the user saves it. */
export interface CapturedDraft {
  draft: RecipeDraft;
  sourceKind: SourceKind;
  photoUri: string | null;
  /** The scanned pages, which the editor can show beside the lines. */
  pageUris: string[];
}

export interface ScanOptions {
  signal: AbortSignal;
  onImageUploaded(uploadedCount: number): void;
}

/** Web import and scan. Both return the id of a draft, which the editor then gets from `getDraft`. */
export function createRecipeCapture({ scope, services, sync }: WorkspaceContext) {
  const { serverApi, mediaStore, imageSource, connectivity, createId } = services;
  let latestCapture: (CapturedDraft & { id: string }) | null = null;

  function registerDraft(capturedDraft: CapturedDraft): Result<string> {
    latestCapture = { ...capturedDraft, id: createId() };
    return createSuccess(latestCapture.id);
  }

  async function extractDraft(pages: { uri: string; path: string }[], { signal, onImageUploaded }: ScanOptions) {
    for (const [index, { uri, path }] of pages.entries()) {
      const image = await imageSource.compressImage(uri, MAX_IMAGE_EDGE_PX);
      if (!image.ok) return image;
      const upload = await mediaStore.put(path, image.value, { signal });
      if (!upload.ok) return upload;
      onImageUploaded(index + 1);
    }
    return serverApi.callFunction('extractScan', { image_paths: pages.map((page) => page.path) });
  }

  return {
    getDraft: (draftId: string): CapturedDraft | null => (latestCapture?.id === draftId ? latestCapture : null),
    findRecipeByUrl: (url: string) => findRecipeByUrl([...sync.getRecords().recipes.values()], url),

    async importWebPage(url: string, signal: AbortSignal): Promise<Result<string>> {
      const result = await serverApi.callFunction('importWeb', { url });
      if (signal.aborted) return createFailure('cancelled');
      if (!result.ok) return result;
      const { draft, photo_base64: photoBase64 } = result.value;
      const photoUri = photoBase64 && `data:image/jpeg;base64,${photoBase64}`;
      return registerDraft({ draft, sourceKind: 'web', photoUri, pageUris: [] });
    },

    async scanPages(pageUris: string[], options: ScanOptions): Promise<Result<string>> {
      if (!connectivity.isOnline()) return createFailure('offline');
      const { householdId } = scope;
      const pages = pageUris.map((uri) => ({
        uri,
        path: buildMediaPath({ householdId, kind: 'scan', id: createId() }),
      }));

      const result = await extractDraft(pages, options);
      // The function removes the images that reach it. What this removal misses expires by itself.
      if (!result.ok) pages.forEach(({ path }) => void mediaStore.remove(path));
      if (options.signal.aborted) return createFailure('cancelled');
      return result.ok
        ? registerDraft({ draft: result.value.draft, sourceKind: 'scan', photoUri: null, pageUris })
        : result;
    },
  };
}
