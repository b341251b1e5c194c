import { once } from 'node:events';
import { createServer, request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_HOST, PORTS } from '../../../dev/ports';

const BACKEND_PORTS: number[] = [PORTS.auth, PORTS.firestore, PORTS.functions];

/**
 * - `hanging`: requests to the backend get no response, and its open responses get no further byte.
 * - `refusing`: every connection is reset, also those to the web server.
 */
type ProxyMode = 'forwarding' | 'hanging' | 'refusing';

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

/** An HTTP proxy for one browser context, whose faults leave `navigator.onLine` true. It forwards to loopback only. */
export async function startFaultProxy(onResponse?: (url: URL, response: IncomingMessage) => void) {
  let mode: ProxyMode = 'forwarding';

  function forwardRequest(request: IncomingMessage, response: ServerResponse): void {
    const url = URL.parse(request.url ?? '');
    if (url?.hostname !== LOOPBACK_HOST || mode === 'refusing') return void response.destroy();
    const isHanging = () => mode === 'hanging' && BACKEND_PORTS.includes(Number(url.port));
    if (isHanging()) return;

    const upstreamRequest = sendRequest(url, { method: request.method, headers: request.headers, agent: false });
    upstreamRequest.on('response', (upstreamResponse) => {
      onResponse?.(url, upstreamResponse);
      response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
      upstreamResponse.on('data', (chunk) => isHanging() || response.write(chunk));
      upstreamResponse.on('end', () => isHanging() || response.end());
      upstreamResponse.on('error', () => response.destroy());
    });
    upstreamRequest.on('error', () => response.destroy());
    response.on('close', () => upstreamRequest.destroy());
    request.pipe(upstreamRequest);
  }

  const server = createServer(forwardRequest).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    /** `<-loopback>` removes Chromium's implicit bypass of loopback addresses. */
    contextOptions: { proxy: { server: `http://${LOOPBACK_HOST}:${port}`, bypass: '<-loopback>' } },

    setMode(nextMode: ProxyMode): void {
      mode = nextMode;
      if (mode !== 'hanging') server.closeAllConnections();
    },

    stop: () => server.close().closeAllConnections(),
  };
}
