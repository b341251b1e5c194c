import { LINK_PATHS } from './account-calls';

export interface AppLink {
  kind: 'signIn' | 'invite';
  /** As found in the link. It may be truncated or otherwise invalid. */
  token: string;
}

/** Reads `<origin>/<path>#<token>`. The origin is not checked: a token only ever goes to our own server. */
export function parseAppLink(url: string): AppLink | null {
  const [, path, token] = /\/([\w-]+)\/?(?:\?[^#]*)?#([\w-]+)/.exec(url) ?? [];
  if (!token) return null;
  if (path === LINK_PATHS.signIn) return { kind: 'signIn', token };
  if (path === LINK_PATHS.invite) return { kind: 'invite', token };
  return null;
}
