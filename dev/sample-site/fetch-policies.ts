import { PUBLIC_FETCH_POLICY, type FetchPolicy } from '@functions/web-import/fetch-policy';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Allows the public web and the sample site. */
export const DEV_FETCH_POLICY: FetchPolicy = { ...PUBLIC_FETCH_POLICY, allowedPrivateAddresses: [LOOPBACK_ADDRESS] };

/** Allows 127.0.0.1 only and resolves no hostname, so that no URL inside a page is ever requested from another host. */
export const LOOPBACK_ONLY_FETCH_POLICY: FetchPolicy = {
  allowedPrivateAddresses: [LOOPBACK_ADDRESS],
  deniedAddressRanges: ['0.0.0.0/0', '::/0'],
  lookup(hostname, _options, callback) {
    process.nextTick(callback, new Error(`Hostname ${hostname} is refused: only ${LOOPBACK_ADDRESS} is allowed`), []);
  },
};
