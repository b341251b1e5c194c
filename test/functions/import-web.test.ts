import { unwrapResult } from '@core/result';

import { getServiceOrigin } from '../../dev/ports';
import { createTestHousehold, createTestUser, type TestUser } from '../support/accounts';
import { callFunction, callFunctionUnchecked, getFailureCode } from '../support/call-function';
import {
  respondWith,
  respondWithRecipe,
  startLoopbackServer,
  type LoopbackServer,
} from '../unit/web-import/loopback-server';

describe('importWeb', () => {
  let member: TestUser;
  let server: LoopbackServer;

  function importPath(user: TestUser | null, path: string) {
    return callFunction(user, 'importWeb', { url: server.origin + path });
  }

  beforeAll(async () => {
    member = (await createTestHousehold()).owner;
  });

  beforeEach(async () => {
    server = await startLoopbackServer();
    server.routes.set('/soup', respondWithRecipe({ image: '/missing.jpg' }));
  });

  afterEach(() => server.close());

  it("returns a page's draft and photo to a member", async () => {
    const url = `${getServiceOrigin('sampleSite')}/recipes/shakshuka`;
    expect(unwrapResult(await callFunction(member, 'importWeb', { url }))).toMatchObject({
      draft: { title: 'Shakshuka with Feta', servings: 4, source_url: url },
      photo_base64: expect.any(String),
    });
  });

  it('returns the draft alone if the photo fails', async () => {
    const response = unwrapResult(await importPath(member, '/soup'));
    expect(response).toMatchObject({ draft: { title: 'Onion soup' }, photo_base64: null });
  });

  it('refuses a signed-out caller without requesting the page', async () => {
    expect(getFailureCode(await importPath(null, '/soup'))).toBe('unauthenticated');
    expect(server.requestedPaths).toEqual([]);
  });

  it('refuses a user with no household without requesting the page', async () => {
    expect(getFailureCode(await importPath(await createTestUser(), '/soup'))).toBe('forbidden');
    expect(server.requestedPaths).toEqual([]);
  });

  it.each([
    ['no data', null],
    ['no url', {}],
    ['a url that is no string', { url: 7 }],
    ['a url that is too long', { url: 'a'.repeat(2001) }],
  ])('fails with invalid_input for %s', async (_description, request) => {
    expect(getFailureCode(await callFunctionUnchecked(member, 'importWeb', request))).toBe('invalid_input');
  });

  it.each(['', 'onion soup', 'data:text/html,Soup'])('fails with invalid_url for %j', async (url) => {
    expect(getFailureCode(await callFunction(member, 'importWeb', { url }))).toBe('invalid_url');
  });

  it('fails with recipe_unreadable for a 403', async () => {
    server.routes.set('/protected', respondWith(403));
    expect(getFailureCode(await importPath(member, '/protected'))).toBe('recipe_unreadable');
  });

  it('does not request a host that the fetch policy refuses', async () => {
    const result = await callFunction(member, 'importWeb', { url: `http://localhost:${server.port}/soup` });
    expect(getFailureCode(result)).toBe('recipe_unreadable');
    expect(server.requestedPaths).toEqual([]);
  });
});
