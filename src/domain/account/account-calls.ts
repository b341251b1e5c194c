import { z } from 'zod';

import { LOCALES } from './locale';
import { displayNameSchema, emailSchema } from './user-profile';

/** A secret of 32 random bytes in base64url, as sign-in and invite links carry it after the `#`. */
export const linkTokenSchema = z.string().regex(/^[\w-]{43}$/);

/** Links are `<origin>/<path>#<token>`. */
export const LINK_PATHS = { signIn: 'sign-in-link', invite: 'join' } as const;

export const accountCalls = {
  issueToken: {
    request: z.object({ email: emailSchema, locale: z.enum(LOCALES) }),
    response: z.object({}),
  },
  redeemToken: {
    request: z.object({ token: linkTokenSchema }),
    response: z.object({ custom_token: z.string(), was_password_voided: z.boolean() }),
  },
  setDisplayName: { request: z.object({ display_name: displayNameSchema }), response: z.object({}) },
  deleteAccount: { request: z.object({}), response: z.object({}) },
};
