import { createHash, randomBytes } from 'node:crypto';

import { LINK_PATHS } from '@domain/account/account-calls';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** Only this hash is stored, so a reader of the database cannot rebuild a link. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** The token is the fragment, which browsers send to no server. */
export function buildLink(origin: string, kind: keyof typeof LINK_PATHS, token: string): string {
  return `${origin}/${LINK_PATHS[kind]}#${token}`;
}
