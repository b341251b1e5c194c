import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '@functions/platform/mailer';

import { getServiceOrigin, LOOPBACK_HOST, PORTS } from '../ports';
import { startLoopbackServer, type Service } from './service';

export interface CaughtMail extends Mail {
  /** The first URL in the plain text. */
  link: string | null;
}

/** Mail to this reserved top-level domain is refused, so that a failed delivery can be tried. */
const UNDELIVERABLE_SUFFIX = '.invalid';

/** Accepts mail by SMTP and serves it as JSON, oldest first, at `GET /?to=<address>` on the mailbox port. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<Service> {
  const mails: CaughtMail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith(UNDELIVERABLE_SUFFIX) ? new Error(`Mailbox ${address} does not exist`) : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const link = /https?:\/\/\S+/.exec(text)?.[0] ?? null;
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text, html: html || '', link };
          mails.push(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`Mail catcher: ${error.message}`));
  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');

  const mailbox = await startLoopbackServer(PORTS.mailbox, (request, response) => {
    const recipient = new URL(request.url ?? '/', getServiceOrigin('mailbox')).searchParams.get('to');
    const body = JSON.stringify(mails.filter(({ to }) => recipient === null || to === recipient));
    response.writeHead(200, { 'content-type': 'application/json; charset=utf-8' }).end(body);
  });

  return {
    async stop() {
      await mailbox.stop();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
