import { z } from 'zod';

import { FAILURE_CODES } from '@core/failure';

export const MAX_BULK_RECIPE_COUNT = 2000;

export const IMPORT_JOB_STATUSES = ['queued', 'processing', 'preview', 'importing', 'done', 'failed'] as const;
export type ImportJobStatus = (typeof IMPORT_JOB_STATUSES)[number];

export const UNREADABLE_REASONS = ['damaged', 'no_title', 'no_content', 'too_large'] as const;
export type UnreadableReason = (typeof UNREADABLE_REASONS)[number];

export const previewEntrySchema = z.object({
  /** The position of the recipe in the file, from 0. */
  index: z.number(),
  /** The title of the recipe. An entry without one has its file name here, or an empty string. */
  title: z.string(),
  status: z.enum(['new', 'duplicate', 'unreadable']),
  /** For a duplicate, the title of its match in the collection or earlier in the file. */
  matched_title: z.string().nullable(),
  unreadable_reason: z.enum(UNREADABLE_REASONS).nullable(),
});
export type PreviewEntry = z.infer<typeof previewEntrySchema>;

/** When the job is done, the four counts add up to the number of preview entries. */
const importSummarySchema = z.object({
  imported_count: z.number(),
  /** Unselected duplicates, and selected recipes that reached the collection in another way after the preview. */
  duplicate_count: z.number(),
  unreadable_count: z.number(),
  /** New recipes that the user did not select. */
  unselected_count: z.number(),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

/**
 * The fields of `households/{id}/import_jobs/{job_id}`, which only the server writes. The document also holds the
 * timestamp `expires_at`, for the TTL policy.
 */
export const importJobSchema = z.object({
  job_id: z.string(),
  household_id: z.string(),
  created_by: z.string(),
  kind: z.literal('bulk'),
  status: z.enum(IMPORT_JOB_STATUSES),
  /** The number of recipes in the file, which is 0 until the preview; from `importing` on, the number selected. */
  total: z.number(),
  /** The number of recipes read so far; from `importing` on, the number of selected recipes processed. */
  done: z.number(),
  error: z.enum(FAILURE_CODES).nullable(),
  file_name: z.string(),
  file_size: z.number(),
  /** The index of the first entry that the import has not processed. */
  cursor: z.number(),
  /** In epoch milliseconds. It is set while the status is `processing` or `importing`, and a live run renews it. */
  lease_expires_at: z.number().nullable(),
  created_at: z.number(),
  summary: importSummarySchema,
});
export type ImportJob = z.infer<typeof importJobSchema>;

/** True when the run of `job` has died. `parseBulk` then resumes it. */
export function hasExpiredLease(job: Pick<ImportJob, 'lease_expires_at'>, nowMs: number): boolean {
  return job.lease_expires_at !== null && job.lease_expires_at <= nowMs;
}
