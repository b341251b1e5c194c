import { createSmtpMailer } from '@functions/platform/mailer';

import { LOOPBACK_HOST, PORTS } from '../../dev/ports';
import { createUniqueEmail } from '../support/accounts';

it('sends no credentials to an SMTP server without TLS', async () => {
  const mailer = createSmtpMailer(() => ({
    host: LOOPBACK_HOST,
    port: PORTS.smtp,
    from: 'sign-in@korbello.test',
    credentials: { user: 'user', pass: 'password' },
  }));
  const delivery = mailer.sendMail({ to: createUniqueEmail(), subject: 'Subject', text: 'Text', html: 'Text' });
  await expect(delivery).rejects.toMatchObject({
    code: 'mail_delivery_failed',
    message: expect.stringContaining('STARTTLS'),
  });
});
