import { randomBytes, randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';

import { unwrapResult } from '@core/result';
import { buildMediaPath, MEDIA_CHUNK_BYTES } from '@domain/media/media-path';
import { createByteSource, type MediaStore } from '@domain/media/media-store';
import { createFirestoreMediaStore } from '@infrastructure/firebase/media-store';

import { EMULATOR_OPTIONS } from '../../dev/client/connect-emulators';
import { createLocalMediaStore } from '../../dev/client/local-media-store';
import { getServiceOrigin, LOOPBACK_HOST, PORTS } from '../../dev/ports';
import { createTestHousehold, type TestUser } from '../support/accounts';
import { getFailureCode } from '../support/call-function';
import { createMemoryFileCache } from '../support/doubles/memory-file-cache';

const app = initializeApp(EMULATOR_OPTIONS);
afterAll(() => deleteApp(app));

async function openFirestoreStore(user: TestUser) {
  const [auth, restFirestore] = [getAuth(app), getFirestore(app)];
  connectAuthEmulator(auth, getServiceOrigin('auth'), { disableWarnings: true });
  connectFirestoreEmulator(restFirestore, LOOPBACK_HOST, PORTS.firestore);
  await signInWithEmailAndPassword(auth, user.email, user.password);
  return createFirestoreMediaStore({ auth, restFirestore });
}

describe.each([
  ['Firestore', openFirestoreStore],
  ['local', () => createLocalMediaStore(createMemoryFileCache())],
])('the %s MediaStore', (_name, openStore) => {
  const bytes = new Uint8Array(randomBytes(100));
  let mediaStore: MediaStore;
  let householdId: string;
  let path: string;

  beforeAll(async () => {
    const household = await createTestHousehold();
    householdId = household.householdId;
    mediaStore = await openStore(household.owner);
  });
  beforeEach(() => {
    path = buildMediaPath({ householdId, kind: 'photo', id: randomUUID() });
  });

  it('returns the bytes of a source that spans several chunks', async () => {
    const largeBytes = randomBytes(MEDIA_CHUNK_BYTES + 1);
    await mediaStore.put(path, createByteSource(largeBytes));
    expect(largeBytes.equals(unwrapResult(await mediaStore.get(path)))).toBe(true);
  });

  it('reports progress up to 1', async () => {
    const onProgress = jest.fn();
    await mediaStore.put(path, bytes, { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('accepts a repeated put', async () => {
    await mediaStore.put(path, bytes);
    expect(getFailureCode(await mediaStore.put(path, bytes))).toBeNull();
  });

  it('stores nothing when the put is aborted', async () => {
    const results = [await mediaStore.put(path, bytes, { signal: AbortSignal.abort() }), await mediaStore.get(path)];
    expect(results.map(getFailureCode)).toEqual(['cancelled', 'not_found']);
  });

  it('does not find what was removed', async () => {
    await mediaStore.put(path, bytes);
    await mediaStore.remove(path);
    expect(getFailureCode(await mediaStore.get(path))).toBe('not_found');
  });

  it('accepts the removal of an absent path', async () => {
    expect(getFailureCode(await mediaStore.remove(path))).toBeNull();
  });

  it('refuses a path that is no media path', async () => {
    expect(getFailureCode(await mediaStore.put('users/someone', bytes))).toBe('invalid_input');
  });
});
