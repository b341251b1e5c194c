import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackServer {
  origin: string;
  port: number;
  /** The handler of each path. Any other path gets a 404. */
  routes: Map<string, RequestListener>;
  requestedPaths: string[];
  close(): Promise<void>;
}

export async function startLoopbackServer(): Promise<LoopbackServer> {
  const routes = new Map<string, RequestListener>();
  const requestedPaths: string[] = [];
  const server = createServer((request, response) => {
    const path = request.url ?? '';
    requestedPaths.push(path);
    (routes.get(path) ?? respondWith(404))(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address() as AddressInfo;
  return {
    origin: `http://127.0.0.1:${port}`,
    port,
    routes,
    requestedPaths,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function respondWith(status: number, body: string | Buffer = '', headers = {}): RequestListener {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

export function redirectTo(location: string): RequestListener {
  return respondWith(302, '', { Location: location });
}

/** Responds with a page whose JSON-LD recipe has `properties` in addition to a title and one ingredient. */
export function respondWithRecipe(properties: object): RequestListener {
  const recipe = { '@type': 'Recipe', name: 'Onion soup', recipeIngredient: ['4 onions'], ...properties };
  return respondWith(200, `<script type="application/ld+json">${JSON.stringify(recipe)}</script>`);
}
