import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

import { parseWebUrl } from '@domain/capture/source-url';

import type { FetchPolicy } from './fetch-policy';

const MAX_REDIRECT_COUNT = 5;
const USER_AGENT = 'Mozilla/5.0 (compatible; Korbello/1.0; recipe import)';

export interface FetchOptions {
  /** The value of the `Accept` header. */
  accept: string;
  /** Applies to the body after decompression. */
  maxBytes: number;
  /** Covers the whole exchange: every redirect and the complete body. */
  timeoutMs: number;
}

export interface FetchedResource {
  bytes: Uint8Array;
  /** The URL after redirects. */
  url: string;
  /** The `charset` parameter of the `Content-Type` header. */
  charset: string | undefined;
}

/**
 * Downloads a URL that a user or a page supplied. The agents check the resolved IP address of every connection, so
 * neither a redirect nor a changed DNS record can reach an address that `policy` refuses.
 */
export async function fetchResource(url: string, policy: FetchPolicy, options: FetchOptions): Promise<FetchedResource> {
  if (!parseWebUrl(url)) throw new Error('url must use the http or https scheme');

  const agentOptions = {
    allowIPAddressList: policy.allowedPrivateAddresses,
    denyIPAddressList: policy.deniedAddressRanges,
    lookup: policy.lookup,
  };
  let finalUrl = url;
  const response = await axios.get<Buffer>(url, {
    adapter: 'http',
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // A proxy from the environment would make the connection itself, unchecked.
    proxy: false,
    headers: { 'User-Agent': USER_AGENT, Accept: options.accept },
    responseType: 'arraybuffer',
    maxContentLength: options.maxBytes,
    maxRedirects: MAX_REDIRECT_COUNT,
    signal: AbortSignal.timeout(options.timeoutMs),
    beforeRedirect: ({ href }) => {
      finalUrl = href;
    },
  });

  const charset = /charset=["']?([\w-]+)/i.exec(String(response.headers['content-type']))?.[1];
  return { bytes: response.data, url: finalUrl, charset };
}
