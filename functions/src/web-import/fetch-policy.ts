import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';

/** Decides which IP addresses a web import may connect to. */
export interface FetchPolicy {
  /** Private, loopback and link-local addresses are refused unless they are listed here. */
  allowedPrivateAddresses: string[];
  /** CIDR ranges that are refused although they are public. `allowedPrivateAddresses` takes precedence. */
  deniedAddressRanges?: string[];
  lookup: LookupFunction;
}

export const PUBLIC_FETCH_POLICY: FetchPolicy = { allowedPrivateAddresses: [], lookup };
