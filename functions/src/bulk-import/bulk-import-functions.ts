import type { Firestore } from 'firebase-admin/firestore';

import { buildMediaPath } from '@domain/media/media-path';

import { removeMedia } from '../media/server-media';
import { requireMembership } from '../platform/access';
import { defineCallable } from '../platform/define-callable';

export function createBulkImportFunctions({ firestore }: { firestore: Firestore }) {
  return {
    closeBulkJob: defineCallable('closeBulkJob', async ({ job_id }, caller) => {
      const { householdId } = await requireMembership(firestore, caller);
      await firestore.recursiveDelete(firestore.doc(`households/${householdId}/import_jobs/${job_id}`));
      await removeMedia(firestore, buildMediaPath({ householdId, kind: 'bulk', id: job_id }));
      return {};
    }),
  };
}
