/** The Firebase packages have their own builds for React Native, which no other suite loads. */
import { deleteApp, getApp } from 'firebase/app';

import { unwrapResult } from '@core/result';
import { MEDIA_CHUNK_BYTES } from '@domain/media/media-path';
import { createAuthGateway, requireCurrentUser } from '@infrastructure/firebase/auth-gateway';
import { createFirebaseClient } from '@infrastructure/firebase/firebase-client';
import { createFirestoreMediaStore } from '@infrastructure/firebase/media-store';

const OPTIONS = { projectId: 'demo-phone', apiKey: 'key' };
const ID_TOKEN = `header.${btoa('{"iat":0,"exp":3600}')}.signature`;
const PHOTO_PATH = 'households/home/media/photo-1';

const RESPONSE_BODIES = new Map<string, object>([
  ['signInWithPassword', { localId: 'user', idToken: ID_TOKEN, refreshToken: 'refresh', expiresIn: '3600' }],
  ['lookup', { users: [{ localId: 'user' }] }],
  ['commit', {}],
]);

/** Google's REST APIs end each path in `:<method>`. */
function getMethodName(url: unknown): string {
  return new URL(String(url)).pathname.replace(/.*:/, '');
}

async function createSignedInClient() {
  const client = createFirebaseClient(OPTIONS);
  unwrapResult(await createAuthGateway(client.auth).signInWithPassword('cook@example.com', 'password'));
  return client;
}

/** Returns the request that writes the first chunk of `bytes`. */
async function captureUploadRequest(bytes: Uint8Array) {
  const mediaStore = createFirestoreMediaStore(await createSignedInClient());
  unwrapResult(await mediaStore.put(PHOTO_PATH, bytes));
  return jest.mocked(fetch).mock.calls.find(([url]) => getMethodName(url) === 'commit')?.[1];
}

/** Answers each read with the manifest or the only chunk. */
function servePhoto(bytes: Buffer): void {
  jest.mocked(fetch).mockImplementation(async (_url, request) => {
    const name: string = JSON.parse(String(request?.body)).documents[0];
    const fields = name.includes('/chunks/')
      ? { base64: { stringValue: bytes.toString('base64') } }
      : { size: { integerValue: bytes.length }, chunk_count: { integerValue: 1 } };
    return Response.json([{ found: { name, fields, updateTime: new Date().toISOString() } }]);
  });
}

beforeEach(() => {
  jest.mocked(fetch).mockImplementation(async (url) => Response.json(RESPONSE_BODIES.get(getMethodName(url))));
});

afterEach(() => deleteApp(getApp()));

test('the realtime and the REST Firestore share one app', () => {
  const { realtimeFirestore, restFirestore } = createFirebaseClient(OPTIONS);

  expect([realtimeFirestore.type, restFirestore.type]).toEqual(['firestore', 'firestore-lite']);
  expect(restFirestore.app).toBe(realtimeFirestore.app);
});

test('a new client restores the session from AsyncStorage', async () => {
  await createSignedInClient();
  await deleteApp(getApp());

  const user = await requireCurrentUser(createFirebaseClient(OPTIONS).auth);

  expect(user.uid).toBe('user');
});

test("a REST write carries the user's token", async () => {
  const request = await captureUploadRequest(Uint8Array.of(1));

  expect(request?.headers).toMatchObject({ Authorization: `Bearer ${ID_TOKEN}` });
});

test('a REST write encodes every byte value', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, value) => value);

  const request = await captureUploadRequest(bytes);

  const { stringValue } = JSON.parse(String(request?.body)).writes[0].update.fields.base64;
  expect(new Uint8Array(Buffer.from(stringValue, 'base64'))).toEqual(bytes);
});

test('a photo of a full chunk can be downloaded', async () => {
  const mediaStore = createFirestoreMediaStore(await createSignedInClient());
  const expectedBytes = Buffer.alloc(MEDIA_CHUNK_BYTES, 'ffd800', 'hex');
  servePhoto(expectedBytes);

  const bytes = unwrapResult(await mediaStore.get(PHOTO_PATH));

  expect(expectedBytes.equals(bytes)).toBe(true);
});
