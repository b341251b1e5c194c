import type { CallableOptions } from 'firebase-functions/v2/https';

import { FailureError } from '@core/failure';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** The secrets that a function must bind in order to call `sendMail`. */
  secrets: NonNullable<CallableOptions['secrets']>;
  /** Throws `mail_delivery_failed` when the server does not accept the mail. */
  sendMail(mail: Mail): Promise<void>;
}

export interface SmtpSettings {
  host: string;
  port: number;
  from: string;
  credentials?: { user: string; pass: string };
}

/** Shorter than the function's timeout, so that the caller learns the cause. */
const SMTP_TIMEOUT_MS = 10_000;

/** `getSettings` is called per mail, because settings cannot be read while the functions are being defined. */
export function createSmtpMailer(getSettings: () => SmtpSettings, secrets: Mailer['secrets'] = []): Mailer {
  return {
    secrets,
    async sendMail(mail) {
      const { host, port, from, credentials } = getSettings();
      // Loaded on demand, so that functions which send no mail start without it.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        host,
        port,
        auth: credentials,
        // Port 465 uses TLS from the start. On any other port, credentials are sent only after STARTTLS.
        requireTLS: credentials !== undefined,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      try {
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        throw new FailureError('mail_delivery_failed', `SMTP server ${host}:${port} failed: ${String(error)}`);
      }
    },
  };
}
