import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Bytes, Timestamp, type DocumentData } from 'firebase/firestore';

import type { ImportJobStatus } from '@domain/capture/import-job';
import {
  buildMediaPath,
  MAX_BULK_FILE_BYTES,
  MAX_IMAGE_BYTES,
  MEDIA_CHUNK_BYTES,
  TEMPORARY_MEDIA_LIFETIME_MS,
  type MediaKind,
} from '@domain/media/media-path';

import { deleteDocument, listDocuments, readDocument, setDocument } from './support/operations';
import {
  createFixture,
  NON_MEMBERS,
  setUpRulesEnvironment,
  writeAsServer,
  type Client,
  type Fixture,
} from './support/rules-environment';

setUpRulesEnvironment();

let fixture: Fixture;
beforeAll(async () => {
  fixture = await createFixture();
});

const buildManifest = (size: number) => ({ size, chunk_count: Math.ceil(size / MEDIA_CHUNK_BYTES) });
const buildChunk = (size: number) => ({ base64: Buffer.alloc(size).toString('base64') });
const buildExpiry = (lifetimeMs = TEMPORARY_MEDIA_LIFETIME_MS) => ({
  expires_at: Timestamp.fromMillis(Date.now() + lifetimeMs),
});
const buildRequiredExpiry = (kind: MediaKind) => (kind === 'scan' || kind === 'bulk' ? buildExpiry() : {});

/** Returns an unused path. For a bulk file it also stores the member's import job. */
async function prepareMediaPath(kind: MediaKind, jobStatus: ImportJobStatus = 'queued'): Promise<string> {
  const id = randomUUID();
  if (kind === 'bulk') {
    await writeAsServer({
      [`${fixture.householdPath}/import_jobs/${id}`]: { created_by: fixture.member.userId, status: jobStatus },
    });
  }
  return buildMediaPath({ householdId: fixture.householdId, kind, id });
}

function writeMedia(path: string, data: DocumentData, client: Client = fixture.member): Promise<void> {
  return setDocument(client, path, { household_id: fixture.householdId, created_by: client.userId, ...data });
}

describe.each([
  { part: 'manifest', suffix: '', content: buildManifest(10), otherContent: buildManifest(11) },
  { part: 'chunk', suffix: '/chunks/0', content: buildChunk(10), otherContent: buildChunk(11) },
])('a $part', ({ suffix, content, otherContent }) => {
  async function preparePath(kind: MediaKind, jobStatus?: ImportJobStatus): Promise<string> {
    return `${await prepareMediaPath(kind, jobStatus)}${suffix}`;
  }

  async function storeMedia(kind: MediaKind): Promise<string> {
    const path = await preparePath(kind);
    await writeMedia(path, { ...content, ...buildRequiredExpiry(kind) });
    return path;
  }

  it.each(['photo', 'thumbnail', 'scan', 'bulk'] as const)('of kind %s may be created by a member', async (kind) => {
    await assertSucceeds(storeMedia(kind));
  });

  it('may be read by another member', async () => {
    await assertSucceeds(readDocument(fixture.owner, await storeMedia('photo')));
  });

  it.each(NON_MEMBERS)('may not be read by %s', async (role) => {
    await assertFails(readDocument(fixture[role], await storeMedia('photo')));
  });

  it.each(NON_MEMBERS)('may not be created by %s', async (role) => {
    await assertFails(writeMedia(await preparePath('photo'), content, fixture[role]));
  });

  it.each([{ created_by: 'another-user' }, { household_id: 'another-household' }, { caption: 'text' }])(
    'may not hold %j',
    async (data) => {
      await assertFails(writeMedia(await preparePath('photo'), { ...content, ...data }));
    },
  );

  it.each(['video-1', 'photo-', 'photo-a.b'])('may not have the media id %s', async (mediaId) => {
    await assertFails(writeMedia(`${fixture.householdPath}/media/${mediaId}${suffix}`, content));
  });

  it('may be written again with the same content', async () => {
    await assertSucceeds(writeMedia(await storeMedia('photo'), content));
  });

  it('may be written again with another expiry', async () => {
    await assertSucceeds(
      writeMedia(await storeMedia('scan'), { ...content, ...buildExpiry(TEMPORARY_MEDIA_LIFETIME_MS + 1000) }),
    );
  });

  it('may not be overwritten with other content', async () => {
    await assertFails(writeMedia(await storeMedia('photo'), otherContent));
  });

  it.each(['scan', 'bulk'] as const)('of kind %s requires an expiry', async (kind) => {
    await assertFails(writeMedia(await preparePath(kind), content));
  });

  it.each([
    ['in the past', -TEMPORARY_MEDIA_LIFETIME_MS],
    ['far in the future', 3 * TEMPORARY_MEDIA_LIFETIME_MS],
  ])('may not expire %s', async (_description, lifetimeMs) => {
    await assertFails(writeMedia(await preparePath('scan'), { ...content, ...buildExpiry(lifetimeMs) }));
  });

  it('of a stored photo may not be given an expiry', async () => {
    await assertFails(writeMedia(await storeMedia('photo'), { ...content, ...buildExpiry() }));
  });

  it('of a bulk file requires an import job', async () => {
    await assertFails(
      writeMedia(`${fixture.householdPath}/media/bulk-unknown${suffix}`, { ...content, ...buildExpiry() }),
    );
  });

  it('of a bulk file is denied once the job has started', async () => {
    await assertFails(writeMedia(await preparePath('bulk', 'processing'), { ...content, ...buildExpiry() }));
  });

  it("of a bulk file is denied for another member's job", async () => {
    await assertFails(writeMedia(await preparePath('bulk'), { ...content, ...buildExpiry() }, fixture.owner));
  });

  it.each(['photo', 'thumbnail', 'scan'] as const)('of kind %s may be deleted by any member', async (kind) => {
    await assertSucceeds(deleteDocument(fixture.owner, await storeMedia(kind)));
  });

  it('may be deleted when it does not exist', async () => {
    await assertSucceeds(deleteDocument(fixture.member, await preparePath('photo')));
  });

  it('may not be deleted by a stranger', async () => {
    await assertFails(deleteDocument(fixture.stranger, await storeMedia('photo')));
  });

  it('of a bulk file may not be deleted', async () => {
    await assertFails(deleteDocument(fixture.member, await storeMedia('bulk')));
  });
});

describe.each([
  ['photo', MAX_IMAGE_BYTES],
  ['bulk', MAX_BULK_FILE_BYTES],
] as const)('the size limit of kind %s', (kind, maxBytes) => {
  const lastChunkIndex = Math.floor(maxBytes / MEDIA_CHUNK_BYTES);
  const lastChunkBytes = maxBytes % MEDIA_CHUNK_BYTES;

  async function writeManifest(size: number): Promise<void> {
    await writeMedia(await prepareMediaPath(kind), { ...buildManifest(size), ...buildRequiredExpiry(kind) });
  }

  async function writeChunk(chunkIndex: number, size: number): Promise<void> {
    await writeMedia(`${await prepareMediaPath(kind)}/chunks/${chunkIndex}`, {
      ...buildChunk(size),
      ...buildRequiredExpiry(kind),
    });
  }

  it('allows a manifest at the limit', () => assertSucceeds(writeManifest(maxBytes)));
  it('denies a manifest past the limit', () => assertFails(writeManifest(maxBytes + 1)));
  it('allows a full chunk', () => assertSucceeds(writeChunk(0, MEDIA_CHUNK_BYTES)));
  it('denies an oversized chunk', () => assertFails(writeChunk(0, MEDIA_CHUNK_BYTES + 1)));
  it('allows a chunk that ends at the limit', () => assertSucceeds(writeChunk(lastChunkIndex, lastChunkBytes)));
  it('denies a chunk that ends one base64 group past the limit', () =>
    assertFails(writeChunk(lastChunkIndex, lastChunkBytes + 3)));
  it('denies a chunk that starts past the limit', () => assertFails(writeChunk(lastChunkIndex + 1, 1)));
});

it('allows a member to list the chunks of an object', async () => {
  await assertSucceeds(listDocuments(fixture.member, `${await prepareMediaPath('photo')}/chunks`));
});

it('denies a chunk_count that does not match the size', async () => {
  await assertFails(writeMedia(await prepareMediaPath('photo'), { size: MEDIA_CHUNK_BYTES, chunk_count: 2 }));
});

it.each(['-1', '00', 'first'])('denies the chunk index %s', async (chunkIndex) => {
  await assertFails(writeMedia(`${await prepareMediaPath('photo')}/chunks/${chunkIndex}`, buildChunk(10)));
});

it('denies a chunk whose content is no string', async () => {
  await assertFails(
    writeMedia(`${await prepareMediaPath('photo')}/chunks/0`, { base64: Bytes.fromBase64String('AAAAAAAA') }),
  );
});
