import type { CaughtMail } from '../../dev/backend/mail-catcher';
import { getServiceOrigin } from '../../dev/ports';

/** Returns the mail delivered to `recipient`, oldest first. `issueToken` responds only after the delivery. */
export async function listMails(recipient: string): Promise<CaughtMail[]> {
  const response = await fetch(`${getServiceOrigin('mailbox')}/?${new URLSearchParams({ to: recipient })}`);
  return response.json();
}

export async function readLatestSignInLink(recipient: string): Promise<string> {
  const link = (await listMails(recipient)).at(-1)?.link;
  if (!link) throw new Error(`No mail with a link was delivered to ${recipient}`);
  return link;
}

/** Returns the token of a sign-in or invite link. */
export function getLinkToken(link: string): string {
  return new URL(link).hash.slice(1);
}
