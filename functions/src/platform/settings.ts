import { defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';

import type { SmtpSettings } from './mailer';

// `firebase deploy` names every parameter that has no value. functions/.env.example describes them.
const LINK_ORIGIN = defineString('LINK_ORIGIN');
const MAIL_FROM = defineString('MAIL_FROM');
const SMTP_HOST = defineString('SMTP_HOST');
const SMTP_PORT = defineString('SMTP_PORT');
const SMTP_USER = defineString('SMTP_USER');
export const SMTP_PASSWORD = defineSecret('SMTP_PASSWORD');

const originSchema = z
  .url({ protocol: /^https$/, abort: true, error: 'expected an https URL' })
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'expected an origin without a path')
  .transform((url) => url.origin);

function readSetting<T>(parameter: { name: string; value(): string }, schema: z.ZodType<T>): T {
  const text = parameter.value().trim();
  if (text === '') throw new Error(`The setting ${parameter.name} is missing`);
  const result = schema.safeParse(text);
  if (!result.success) throw new Error(`The setting ${parameter.name} is invalid: ${z.prettifyError(result.error)}`);
  return result.data;
}

export function readLinkOrigin(): string {
  return readSetting(LINK_ORIGIN, originSchema);
}

export function readSmtpSettings(): SmtpSettings {
  return {
    host: readSetting(SMTP_HOST, z.hostname()),
    port: readSetting(SMTP_PORT, z.coerce.number().int().min(1).max(65_535)),
    from: readSetting(MAIL_FROM, z.string().includes('@')),
    credentials: { user: readSetting(SMTP_USER, z.string()), pass: readSetting(SMTP_PASSWORD, z.string()) },
  };
}
