import { z } from 'zod';

import { documentIdSchema } from '@domain/server/document-id';

export const bulkImportCalls = {
  parseBulk: { request: z.object({ job_id: documentIdSchema }), response: z.object({}) },
};
