import { z } from 'zod';

import { linkTokenSchema } from '@domain/account/account-calls';
import { displayNameSchema } from '@domain/account/user-profile';
import { documentIdSchema } from '@domain/server/document-id';

import { householdNameSchema } from './household';

const emptySchema = z.object({});
const householdIdSchema = z.object({ household_id: z.string() });
const userIdSchema = z.object({ user_id: documentIdSchema });

export const householdCalls = {
  createHousehold: {
    request: z.object({ name: householdNameSchema, display_name: displayNameSchema }),
    response: householdIdSchema,
  },
  createInvite: { request: emptySchema, response: z.object({ url: z.string() }) },
  revokeInvite: { request: z.object({ invite_id: documentIdSchema }), response: emptySchema },
  /** Needs no sign-in and consumes nothing. Fails for an invalid, expired, revoked or used invite. */
  previewInvite: {
    request: z.object({ token: linkTokenSchema }),
    response: z.object({ household_name: z.string(), member_count: z.number(), is_member: z.boolean() }),
  },
  joinHousehold: {
    request: z.object({ token: linkTokenSchema, display_name: displayNameSchema }),
    response: householdIdSchema,
  },
  removeMember: { request: userIdSchema, response: emptySchema },
  transferOwnership: { request: userIdSchema, response: emptySchema },
  leaveHousehold: { request: emptySchema, response: emptySchema },
  deleteHousehold: { request: emptySchema, response: emptySchema },
};
