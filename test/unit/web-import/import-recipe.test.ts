import sharp from 'sharp';

import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import { importRecipe } from '@functions/web-import/import-recipe';

import {
  redirectTo,
  respondWith,
  respondWithRecipe,
  startLoopbackServer,
  type LoopbackServer,
} from './loopback-server';
import { LOOPBACK_ONLY_FETCH_POLICY } from '../../../dev/sample-site/fetch-policies';
import { SAMPLE_RECIPES } from '../../../dev/sample-site/sample-recipes';
import { startSampleSite, type SampleSite } from '../../../dev/sample-site/sample-site';

describe('importRecipe', () => {
  let server: LoopbackServer;

  function importPath(path: string) {
    return importRecipe(server.origin + path, LOOPBACK_ONLY_FETCH_POLICY);
  }

  beforeEach(async () => {
    server = await startLoopbackServer();
  });

  afterEach(() => server.close());

  it('returns the photo as a JPEG of at most 1600 pixels', async () => {
    const image = sharp({ create: { width: 2000, height: 100, channels: 3, background: 'red' } });
    server.routes.set('/soup.png', respondWith(200, await image.png().toBuffer()));
    server.routes.set('/soup', respondWithRecipe({ image: '/soup.png' }));

    const { photo_base64 } = await importPath('/soup');

    const metadata = await sharp(Buffer.from(photo_base64 ?? '', 'base64')).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 1600, height: 80 });
  });

  it('resolves a relative photo URL against the redirect target', async () => {
    server.routes.set('/short', redirectTo('/recipes/soup'));
    server.routes.set('/recipes/soup', respondWithRecipe({ image: 'soup.jpg' }));
    await importPath('/short');
    expect(server.requestedPaths).toContain('/recipes/soup.jpg');
  });

  it('keeps the requested URL as the source after a redirect', async () => {
    server.routes.set('/short', redirectTo('/soup'));
    server.routes.set('/soup', respondWithRecipe({}));
    expect((await importPath('/short')).draft.source_url).toBe(`${server.origin}/short`);
  });

  it.each([
    ['is missing', respondWith(404)],
    ['is no image', respondWith(200, '<p>Sign in</p>')],
  ])('returns the draft alone if the photo %s', async (_description, photoHandler) => {
    server.routes.set('/soup', respondWithRecipe({ image: '/soup.jpg' }));
    server.routes.set('/soup.jpg', photoHandler);
    expect(await importPath('/soup')).toMatchObject({ draft: { title: 'Onion soup' }, photo_base64: null });
  });

  it('applies the policy to the photo', async () => {
    server.routes.set('/soup', respondWithRecipe({ image: `http://localhost:${server.port}/soup.jpg` }));
    await importPath('/soup');
    expect(server.requestedPaths).toEqual(['/soup']);
  });

  it.each([
    ['a 403', respondWith(403)],
    ['a page without a recipe', respondWith(200, '<h1>About us</h1>')],
    [
      'too many ingredients',
      respondWithRecipe({ recipeIngredient: Array(RECIPE_LIMITS.ingredientCount + 1).fill('1 egg') }),
    ],
    ['too many steps', respondWithRecipe({ recipeInstructions: Array(RECIPE_LIMITS.stepCount + 1).fill('Stir.') })],
    ['too much text', respondWithRecipe({ recipeInstructions: 'Stir. '.repeat(50_000) })],
  ])('fails with recipe_unreadable for %s', async (_description, pageHandler) => {
    server.routes.set('/soup', pageHandler);
    await expect(importPath('/soup')).rejects.toMatchObject({ code: 'recipe_unreadable' });
  });
});

describe('the sample site', () => {
  let site: SampleSite;

  beforeAll(async () => {
    site = await startSampleSite({ host: '127.0.0.1', port: 0 });
  });

  afterAll(() => site.close());

  it.each(SAMPLE_RECIPES)('serves $slug so that it imports completely', async ({ slug, draft }) => {
    const url = `${site.origin}/recipes/${slug}`;
    expect(await importRecipe(url, LOOPBACK_ONLY_FETCH_POLICY)).toEqual({
      draft: { ...draft, source_url: url, tags: [] },
      photo_base64: expect.any(String),
    });
  });
});
