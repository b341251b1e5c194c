import { z } from 'zod';

import { LOCALES } from './locale';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;

export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(1024);

/** The document `users/{uid}`. It may be absent, and any field may be. The e-mail address lives in Authentication. */
export const userProfileSchema = z.object({
  display_name: z.string().optional(),
  locale: z.enum(LOCALES).optional(),
  theme: z.enum(THEME_PREFERENCES).optional(),
  /** Written by the server only. */
  household_id: z.string().nullable().default(null),
});
export type UserProfile = z.infer<typeof userProfileSchema>;
export type ProfileUpdate = Omit<UserProfile, 'household_id'>;

/** Proposes the capitalized first word of the e-mail address. */
export function suggestDisplayName(email: string): string {
  const firstWord = /^[^@.+_-]*/.exec(email)?.[0].slice(0, MAX_DISPLAY_NAME_LENGTH) ?? '';
  return firstWord.charAt(0).toUpperCase() + firstWord.slice(1);
}
