import { randomUUID } from 'node:crypto';

import sharp, { type Sharp } from 'sharp';

import { unwrapResult } from '@core/result';
import { MAX_SCAN_IMAGE_COUNT } from '@domain/capture/scan-calls';
import { buildMediaPath, MAX_IMAGE_BYTES, type MediaKind } from '@domain/media/media-path';
import { EMPTY_DRAFT } from '@domain/recipes/recipe-draft';
import { listMediaDocuments } from '@functions/media/server-media';
import { enforceRateLimit } from '@functions/platform/rate-limit';
import { SCAN_RATE_LIMIT } from '@functions/scan/scan-functions';

import { getAdminFirestore } from '../../dev/backend/admin';
import { createTestHousehold } from '../support/accounts';
import { callFunction, callFunctionUnchecked, getFailureCode } from '../support/call-function';
import { renderSkewedRecipePages } from '../support/render-recipe-pages';

const RECOGNITION_TIMEOUT_MS = 180_000;

type Household = Awaited<ReturnType<typeof createTestHousehold>>;

const firestore = getAdminFirestore();
let household: Household;

beforeAll(async () => {
  household = await createTestHousehold();
});

function createBlankImage(width = 64, height = 64) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

async function uploadImage(bytes: Uint8Array, { householdId, owner } = household, kind: MediaKind = 'scan') {
  const path = buildMediaPath({ householdId, kind, id: randomUUID() });
  // Each document is written alone, because the emulator refuses a batch of more than 4 MiB.
  for (const document of listMediaDocuments(path, bytes, { householdId, userId: owner.userId })) {
    await firestore.doc(document.path).set(document.data);
  }
  return path;
}

function extractScan(paths: string[], { owner } = household) {
  return callFunction(owner, 'extractScan', { image_paths: paths });
}

async function countStoredDocuments(path: string): Promise<number> {
  const snapshots = await firestore.getAll(firestore.doc(path), firestore.doc(`${path}/chunks/0`));
  return snapshots.filter(({ exists }) => exists).length;
}

it(
  'reads one recipe from two skewed pages',
  async () => {
    const { images, expected } = await renderSkewedRecipePages();
    const paths = await Promise.all(images.map((image) => uploadImage(image)));

    const { title, ingredients, steps } = unwrapResult(await extractScan(paths)).draft;

    expect({ title, ingredients: ingredients.map(({ text }) => text), steps }).toEqual(expected);
  },
  RECOGNITION_TIMEOUT_MS,
);

it.each<[string, (page: Sharp) => Sharp]>([
  ['light text on a dark page that is upside down', (page) => page.rotate(180).negate().webp()],
  [
    'small print on a page that lies on its side',
    (page) => page.rotate(90).extend({ top: 500, bottom: 500, left: 700, right: 700, background: 'gray' }),
  ],
])(
  'reads %s',
  async (_, distortPage) => {
    const { images, expected } = await renderSkewedRecipePages();
    const path = await uploadImage(await distortPage(sharp(images[0])).toBuffer());

    const { ingredients } = unwrapResult(await extractScan([path])).draft;

    expect(ingredients.map(({ text }) => text)).toEqual(expected.ingredients);
  },
  RECOGNITION_TIMEOUT_MS,
);

it('returns the empty draft for an image without text', async () => {
  const path = await uploadImage(await createBlankImage().png().toBuffer());
  expect(unwrapResult(await extractScan([path])).draft).toEqual(EMPTY_DRAFT);
});

describe('access', () => {
  it('refuses a signed-out caller', async () => {
    const result = await callFunction(null, 'extractScan', { image_paths: [await uploadImage(Buffer.of(1))] });
    expect(getFailureCode(result)).toBe('unauthenticated');
  });

  it("refuses and keeps another household's image", async () => {
    const path = await uploadImage(Buffer.of(1), await createTestHousehold());
    expect(getFailureCode(await extractScan([path]))).toBe('forbidden');
    expect(await countStoredDocuments(path)).toBe(2);
  });

  it('refuses and keeps a recipe photo', async () => {
    const path = await uploadImage(Buffer.of(1), household, 'photo');
    expect(getFailureCode(await extractScan([path]))).toBe('forbidden');
    expect(await countStoredDocuments(path)).toBe(2);
  });

  it('refuses a caller who has reached the rate limit', async () => {
    const limitedHousehold = await createTestHousehold();
    for (let callCount = 0; callCount < SCAN_RATE_LIMIT.maxCount; callCount++) {
      await enforceRateLimit(firestore, SCAN_RATE_LIMIT, limitedHousehold.owner.userId);
    }
    const path = await uploadImage(Buffer.of(1), limitedHousehold);
    expect(getFailureCode(await extractScan([path], limitedHousehold))).toBe('rate_limited');
  });
});

describe('invalid input', () => {
  it.each([
    ['no paths', []],
    ['too many paths', Array(MAX_SCAN_IMAGE_COUNT + 1).fill('path')],
    ['a path that is no string', [7]],
  ])('refuses %s', async (_, paths) => {
    const result = await callFunctionUnchecked(household.owner, 'extractScan', { image_paths: paths });
    expect(getFailureCode(result)).toBe('invalid_input');
  });

  it('reports an image that was not uploaded', async () => {
    const path = buildMediaPath({ householdId: household.householdId, kind: 'scan', id: randomUUID() });
    expect(getFailureCode(await extractScan([path]))).toBe('not_found');
  });

  it.each<[string, string, () => Promise<Uint8Array>]>([
    ['text', 'image_invalid', async () => Buffer.from('2 onions')],
    ['a GIF', 'image_invalid', () => createBlankImage().gif().toBuffer()],
    [
      'a truncated JPEG',
      'image_invalid',
      async () => (await createBlankImage(800, 800).jpeg().toBuffer()).subarray(0, 900),
    ],
    ['too many bytes', 'image_too_large', async () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
    ['too many pixels', 'image_too_large', () => createBlankImage(5001, 5000).jpeg().toBuffer()],
  ])('refuses %s with %s', async (_, expectedCode, createBytes) => {
    expect(getFailureCode(await extractScan([await uploadImage(await createBytes())]))).toBe(expectedCode);
  });
});

it.each<[string, () => Promise<Uint8Array>]>([
  ['succeeds', () => createBlankImage().jpeg().toBuffer()],
  ['fails', async () => Buffer.of(1)],
])('deletes the images when the call %s', async (_, createBytes) => {
  const path = await uploadImage(await createBytes());
  await extractScan([path]);
  expect(await countStoredDocuments(path)).toBe(0);
});
