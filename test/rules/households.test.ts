import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collectionGroup, getDocs, where } from 'firebase/firestore';

import { MAX_HOUSEHOLD_NAME_LENGTH } from '@domain/household/household';

import { deleteDocument, listDocuments, mergeDocument, readDocument, setDocument } from './support/operations';
import {
  createFixture,
  NON_MEMBERS,
  setUpRulesEnvironment,
  writeAsServer,
  type Fixture,
} from './support/rules-environment';

setUpRulesEnvironment();

let fixture: Fixture;
beforeAll(async () => {
  fixture = await createFixture();
});

describe('households', () => {
  it('allows a member to read the household', async () => {
    await assertSucceeds(readDocument(fixture.member, fixture.householdPath));
  });

  it.each(NON_MEMBERS)('denies %s reading the household', async (role) => {
    await assertFails(readDocument(fixture[role], fixture.householdPath));
  });

  it('denies a removed member reading the household', async () => {
    const { member, householdPath } = await createFixture();
    await writeAsServer({ [`users/${member.userId}`]: { household_id: null } });
    await assertFails(readDocument(member, householdPath));
  });

  it('denies listing households', async () => {
    await assertFails(listDocuments(fixture.owner, 'households'));
  });

  it('denies querying recipes across households', async () => {
    await assertFails(getDocs(collectionGroup(fixture.owner.firestore, 'recipes')));
  });

  it('allows the owner to change the name', async () => {
    const name = 'x'.repeat(MAX_HOUSEHOLD_NAME_LENGTH);
    await assertSucceeds(mergeDocument(fixture.owner, fixture.householdPath, { name }));
  });

  it.each(['member', ...NON_MEMBERS] as const)('denies %s changing the name', async (role) => {
    await assertFails(mergeDocument(fixture[role], fixture.householdPath, { name: 'Renamed' }));
  });

  it.each([
    { name: '' },
    { name: 'x'.repeat(MAX_HOUSEHOLD_NAME_LENGTH + 1) },
    { owner_id: 'another-user' },
    { household_id: 'another-household' },
    { is_premium: true },
  ])('denies the owner setting %j', async (update) => {
    await assertFails(mergeDocument(fixture.owner, fixture.householdPath, update));
  });

  it('denies creating a household', async () => {
    const { newcomer } = fixture;
    await assertFails(
      setDocument(newcomer, 'households/new', { household_id: 'new', name: 'New', owner_id: newcomer.userId }),
    );
  });

  it('denies the owner deleting the household', async () => {
    await assertFails(deleteDocument(fixture.owner, fixture.householdPath));
  });
});

const MEMBER_READABLE_COLLECTIONS = ['{household}/members', '{household}/import_jobs', 'invites'];
const SERVER_ONLY_COLLECTIONS = [
  'sign_in_tokens',
  'rate_counters',
  '{household}/import_jobs/stored/preview_pages',
  '{household}/import_jobs/stored/import_runs',
  '{household}/unlisted',
  'unlisted',
];

function resolvePath(template: string): string {
  return template.replace('{household}', fixture.householdPath);
}

function buildServerData() {
  return { household_id: fixture.householdId, created_by: fixture.owner.userId, status: 'open' };
}

async function storeServerDocument(collectionTemplate: string): Promise<string> {
  const path = `${resolvePath(collectionTemplate)}/stored`;
  await writeAsServer({ [path]: buildServerData() });
  return path;
}

describe.each(MEMBER_READABLE_COLLECTIONS)('reading %s', (template) => {
  it('allows a member to read a document', async () => {
    await assertSucceeds(readDocument(fixture.member, await storeServerDocument(template)));
  });

  it("allows a member to query the household's documents", async () => {
    await assertSucceeds(
      listDocuments(fixture.member, resolvePath(template), where('household_id', '==', fixture.householdId)),
    );
  });

  it.each(NON_MEMBERS)('denies %s reading a document', async (role) => {
    await assertFails(readDocument(fixture[role], await storeServerDocument(template)));
  });

  it("denies a stranger querying the household's documents", async () => {
    await assertFails(
      listDocuments(fixture.stranger, resolvePath(template), where('household_id', '==', fixture.householdId)),
    );
  });
});

it('denies querying the invites of all households', async () => {
  await assertFails(listDocuments(fixture.owner, 'invites', where('status', '==', 'open')));
});

it.each(SERVER_ONLY_COLLECTIONS)('denies the owner reading %s', async (template) => {
  await assertFails(readDocument(fixture.owner, await storeServerDocument(template)));
});

describe.each([...MEMBER_READABLE_COLLECTIONS, ...SERVER_ONLY_COLLECTIONS])('writing %s', (template) => {
  it('denies the owner creating a document', async () => {
    await assertFails(setDocument(fixture.owner, `${resolvePath(template)}/new`, buildServerData()));
  });

  it('denies the owner updating a document', async () => {
    await assertFails(mergeDocument(fixture.owner, await storeServerDocument(template), { status: 'revoked' }));
  });

  it('denies the owner deleting a document', async () => {
    await assertFails(deleteDocument(fixture.owner, await storeServerDocument(template)));
  });
});

it('denies a member changing their own role', async () => {
  const { member, householdPath } = fixture;
  await assertFails(mergeDocument(member, `${householdPath}/members/${member.userId}`, { role: 'owner' }));
});
