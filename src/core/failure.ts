/** Every failure that can reach a user. The functions send these codes and the app maps each one to a message. */
export const FAILURE_CODES = [
  // General
  'offline',
  'timeout',
  'cancelled',
  'unauthenticated',
  'forbidden',
  'invalid_input',
  'text_too_long',
  'not_found',
  'rate_limited',
  'storage_write_failed',
  'storage_read_failed',
  'update_required',
  'unexpected',
  // Account
  'invalid_credentials',
  'email_in_use',
  'weak_password',
  'recent_sign_in_required',
  'sign_in_link_invalid',
  'mail_delivery_failed',
  // Household
  'already_in_household',
  'household_full',
  'household_not_empty',
  'owner_must_transfer',
  'invite_invalid',
  'invite_expired',
  'invite_revoked',
  'invite_used',
  // Web import
  'invalid_url',
  'recipe_unreadable',
  // Images
  'camera_denied',
  'image_invalid',
  'image_too_large',
  // Bulk import
  'file_too_large',
  'document_too_large',
  'too_many_recipes',
  'archive_too_large',
  'archive_too_deep',
  'archive_damaged',
  'unknown_format',
  'import_in_progress',
] as const;

export type FailureCode = (typeof FAILURE_CODES)[number];

export interface Failure {
  code: FailureCode;
  /** Technical detail for logs. It is never shown to users. */
  detail?: string;
}

/** Carries a failure out of a deep call stack. Boundaries convert it to a `Result` with `captureResult`. */
export class FailureError extends Error {
  constructor(
    readonly code: FailureCode,
    detail: string,
  ) {
    super(detail);
    this.name = 'FailureError';
  }
}

export function toFailure(error: unknown): Failure {
  if (error instanceof FailureError) return { code: error.code, detail: error.message };
  return { code: 'unexpected', detail: String(error) };
}
