import { z } from 'zod';

export const MAX_MEMBER_COUNT = 5;
export const MAX_HOUSEHOLD_NAME_LENGTH = 40;
export const INVITE_LIFETIME_DAYS = 7;

export const householdNameSchema = z.string().trim().min(1).max(MAX_HOUSEHOLD_NAME_LENGTH);

/** The document `households/{id}`. */
export const householdSchema = z.object({ household_id: z.string(), name: z.string(), owner_id: z.string() });
export type Household = z.infer<typeof householdSchema>;

/** The document `households/{id}/members/{uid}`. `joined_at` is in epoch milliseconds. */
export const memberSchema = z.object({
  user_id: z.string(),
  display_name: z.string(),
  role: z.enum(['owner', 'member']),
  joined_at: z.number(),
});
export type Member = z.infer<typeof memberSchema>;

/** The document `invites/{invite_id}`. `invite_id` is the SHA-256 of the token; `expires_at` is in epoch milliseconds. */
export const inviteSchema = z.object({
  invite_id: z.string(),
  household_id: z.string(),
  created_by: z.string(),
  expires_at: z.number(),
  status: z.enum(['open', 'used', 'revoked']),
});
export type Invite = z.infer<typeof inviteSchema>;
