import { z } from 'zod';

import { documentIdSchema } from '@domain/server/document-id';

import { MAX_BULK_RECIPE_COUNT, previewEntrySchema } from './import-job';

const jobRequestSchema = z.object({ job_id: documentIdSchema });

export const bulkImportCalls = {
  /** Fails with `file_too_large`, or with `import_in_progress` while the household has an active job. */
  createBulkJob: {
    request: z.object({ file_name: z.string().max(1000), file_size: z.number().int().min(0) }),
    response: z.object({ job_id: documentIdSchema }),
    timeoutSeconds: 120,
  },
  /** Starts parsing the uploaded file, or resumes a job whose lease has expired. In any other state it does nothing. */
  parseBulk: { request: jobRequestSchema, response: z.object({}) },
  getBulkPreview: { request: jobRequestSchema, response: z.object({ entries: z.array(previewEntrySchema) }) },
  /** The first call sets the selection. A repeated call does nothing. */
  startBulkImport: {
    request: jobRequestSchema.extend({
      selected_indexes: z.array(z.number().int().min(0)).min(1).max(MAX_BULK_RECIPE_COUNT),
    }),
    response: z.object({}),
  },
  /** Cancels or dismisses the job and deletes its file. Recipes that are already imported stay. */
  closeBulkJob: { request: jobRequestSchema, response: z.object({}), timeoutSeconds: 120 },
};
