import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { renderIndexPage, renderRecipePage } from './sample-pages';
import { renderSamplePhoto } from './sample-photos';
import { SAMPLE_RECIPES } from './sample-recipes';

const HTML_HEADERS = { 'Content-Type': 'text/html; charset=utf-8' };

export interface SampleSite {
  origin: string;
  close(): Promise<void>;
}

async function sendResponse(path: string, response: ServerResponse): Promise<void> {
  const pageRecipe = SAMPLE_RECIPES.find(({ slug }) => path === `/recipes/${slug}`);
  const photoRecipe = SAMPLE_RECIPES.find(({ slug }) => path === `/photos/${slug}.jpg`);

  if (path === '') {
    response.writeHead(200, HTML_HEADERS).end(renderIndexPage(SAMPLE_RECIPES));
  } else if (pageRecipe) {
    response.writeHead(200, HTML_HEADERS).end(renderRecipePage(pageRecipe));
  } else if (photoRecipe) {
    const photo = await renderSamplePhoto(photoRecipe.slug);
    response.writeHead(200, { 'Content-Type': 'image/jpeg' }).end(photo);
  } else {
    response.writeHead(404).end('Not found');
  }
}

/** Serves an index at `/` and each sample recipe at `/recipes/<slug>`. Port 0 selects a free port. */
export async function startSampleSite({ host, port }: { host: string; port: number }): Promise<SampleSite> {
  const server = createServer(({ url = '' }, response) => {
    const path = url.replace(/\/?(?:\?.*)?$/, '');
    sendResponse(path, response).catch((error) => response.writeHead(500).end(String(error)));
  });
  await once(server.listen(port, host), 'listening');

  return {
    origin: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
