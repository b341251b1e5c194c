/** Every URL here leads to the test's own server, so a broken guard cannot reach anything else. */
import type { LookupFunction } from 'node:net';
import { gzipSync } from 'node:zlib';

import { PUBLIC_FETCH_POLICY } from '@functions/web-import/fetch-policy';
import { fetchResource, type FetchOptions } from '@functions/web-import/fetch-resource';

import { redirectTo, respondWith, startLoopbackServer, type LoopbackServer } from './loopback-server';
import { LOOPBACK_ONLY_FETCH_POLICY } from '../../../dev/sample-site/fetch-policies';

const OPTIONS: FetchOptions = { accept: 'text/html', maxBytes: 10_000, timeoutMs: 30_000 };

const resolveToLoopback: LookupFunction = (_hostname, { all }, callback) => {
  process.nextTick(callback, null, all ? [{ address: '127.0.0.1', family: 4 }] : '127.0.0.1', 4);
};

let server: LoopbackServer;

function fetchPath(path: string, options = OPTIONS) {
  return fetchResource(server.origin + path, LOOPBACK_ONLY_FETCH_POLICY, options);
}

beforeEach(async () => {
  server = await startLoopbackServer();
  server.routes.set('/page', respondWith(200, 'Soup', { 'Content-Type': 'text/html; charset="ISO-8859-1"' }));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

describe('a permitted request', () => {
  it('returns the body and the charset', async () => {
    expect(await fetchPath('/page')).toMatchObject({ bytes: Buffer.from('Soup'), charset: 'ISO-8859-1' });
  });

  it('returns the URL after redirects', async () => {
    server.routes.set('/short', redirectTo('/page'));
    expect((await fetchPath('/short')).url).toBe(`${server.origin}/page`);
  });

  it("resolves hostnames with the policy's resolver", async () => {
    const policy = { ...LOOPBACK_ONLY_FETCH_POLICY, lookup: resolveToLoopback };
    await fetchResource(`http://recipes.localhost:${server.port}/page`, policy, OPTIONS);
    expect(server.requestedPaths).toEqual(['/page']);
  });

  it('ignores a proxy in the environment', async () => {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'test', http_proxy: server.origin });
    await fetchPath('/page');
    // A request to a proxy carries the absolute URL in place of the path.
    expect(server.requestedPaths).toEqual(['/page']);
  });
});

describe('the address guard', () => {
  it.each(['http://127.0.0.1', 'https://127.0.0.1', 'http://2130706433', 'http://0x7f.1', 'http://[::ffff:127.0.0.1]'])(
    'refuses %s under the release policy',
    async (origin) => {
      const request = fetchResource(`${origin}:${server.port}/page`, PUBLIC_FETCH_POLICY, OPTIONS);
      await expect(request).rejects.toThrow('private IP address');
      expect(server.requestedPaths).toEqual([]);
    },
  );

  it('refuses a hostname that resolves to a private address', async () => {
    const policy = { ...PUBLIC_FETCH_POLICY, lookup: resolveToLoopback };
    const request = fetchResource(`http://recipes.localhost:${server.port}/page`, policy, OPTIONS);
    await expect(request).rejects.toThrow('private IP address');
    expect(server.requestedPaths).toEqual([]);
  });

  it.each(['http', 'https'])('refuses a redirect to an unlisted private address over %s', async (scheme) => {
    server.routes.set('/short', redirectTo(`${scheme}://[::ffff:127.0.0.1]:${server.port}/page`));
    await expect(fetchPath('/short')).rejects.toThrow('private IP address');
    expect(server.requestedPaths).toEqual(['/short']);
  });

  it('refuses a scheme other than http and https', async () => {
    const request = fetchResource('data:text/html,Soup', LOOPBACK_ONLY_FETCH_POLICY, OPTIONS);
    await expect(request).rejects.toThrow('http or https');
  });

  it('refuses every hostname under the loopback-only policy', async () => {
    const request = fetchResource(`http://localhost:${server.port}/page`, LOOPBACK_ONLY_FETCH_POLICY, OPTIONS);
    await expect(request).rejects.toThrow('Hostname localhost is refused');
  });
});

describe('the limits', () => {
  it('stops after five redirects', async () => {
    server.routes.set('/loop', redirectTo('/loop'));
    await expect(fetchPath('/loop')).rejects.toThrow('redirects');
    expect(server.requestedPaths).toHaveLength(6);
  });

  it('applies maxBytes to the decompressed body', async () => {
    const body = gzipSync(Buffer.alloc(OPTIONS.maxBytes + 1));
    server.routes.set('/large', respondWith(200, body, { 'Content-Encoding': 'gzip' }));
    await expect(fetchPath('/large')).rejects.toThrow('maxContentLength');
  });

  it('applies timeoutMs to a body that keeps arriving', async () => {
    server.routes.set('/slow', (_request, response) => {
      const timer = setInterval(() => response.write('.'), 20);
      response.on('close', () => clearInterval(timer));
    });
    await expect(fetchPath('/slow', { ...OPTIONS, timeoutMs: 200 })).rejects.toThrow('canceled');
  });
});
