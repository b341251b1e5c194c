import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, serverTimestamp, Timestamp } from 'firebase/firestore';

import { LOCALES } from '@domain/account/locale';
import { MAX_DISPLAY_NAME_LENGTH, THEME_PREFERENCES } from '@domain/account/user-profile';

import { deleteDocument, listDocuments, mergeDocument, readDocument, setDocument } from './support/operations';
import {
  AUTH_TIME,
  createFixture,
  setUpRulesEnvironment,
  writeAsServer,
  type Client,
  type Fixture,
} from './support/rules-environment';
import { createAsMember, VALID_FIELDS } from './support/synced-documents';

setUpRulesEnvironment();

let fixture: Fixture;
beforeAll(async () => {
  fixture = await createFixture();
});

const getProfilePath = ({ userId }: Client) => `users/${userId}`;
const getClockPath = ({ userId }: Client) => `clocks/${userId}`;

describe('users', () => {
  it.each(['member', 'newcomer'] as const)('allows a %s to read their own profile', async (role) => {
    await assertSucceeds(readDocument(fixture[role], getProfilePath(fixture[role])));
  });

  it.each(['owner', 'stranger', 'signedOut'] as const)("denies %s reading a member's profile", async (role) => {
    await assertFails(readDocument(fixture[role], getProfilePath(fixture.member)));
  });

  it('denies listing profiles', async () => {
    await assertFails(listDocuments(fixture.member, 'users'));
  });

  it('allows a user to create their profile', async () => {
    const { newcomer } = await createFixture();
    await assertSucceeds(setDocument(newcomer, getProfilePath(newcomer), { locale: 'de' }));
  });

  it('denies creating a profile with a household', async () => {
    const { newcomer, householdId } = fixture;
    await assertFails(setDocument(newcomer, getProfilePath(newcomer), { household_id: householdId }));
  });

  it.each([
    { display_name: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH) },
    ...LOCALES.map((locale) => ({ locale })),
    ...THEME_PREFERENCES.map((theme) => ({ theme })),
  ])('allows a user to set %j', async (update) => {
    await assertSucceeds(mergeDocument(fixture.member, getProfilePath(fixture.member), update));
  });

  it.each([
    { display_name: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) },
    { display_name: ' ' },
    { display_name: 7 },
    { locale: 'fr' },
    { theme: 'sepia' },
    { household_id: 'another-household' },
    { sessions_valid_from: 0 },
    { role: 'owner' },
    { is_premium: true },
  ])('denies a user setting %j', async (update) => {
    await assertFails(mergeDocument(fixture.member, getProfilePath(fixture.member), update));
  });

  it('denies a user removing their household', async () => {
    await assertFails(mergeDocument(fixture.member, getProfilePath(fixture.member), { household_id: deleteField() }));
  });

  it.each(['owner', 'signedOut'] as const)("denies %s writing a member's profile", async (role) => {
    await assertFails(mergeDocument(fixture[role], getProfilePath(fixture.member), { theme: 'light' }));
  });

  it('denies a user deleting their profile', async () => {
    await assertFails(deleteDocument(fixture.member, getProfilePath(fixture.member)));
  });
});

describe('clocks', () => {
  it('allows a user to write the server time', async () => {
    await assertSucceeds(
      setDocument(fixture.newcomer, getClockPath(fixture.newcomer), { synced_at: serverTimestamp() }),
    );
  });

  it('allows a user to read their clock', async () => {
    await assertSucceeds(readDocument(fixture.member, getClockPath(fixture.member)));
  });

  it.each([
    ['a client time', { synced_at: Timestamp.fromMillis(0) }],
    ['another key', { synced_at: serverTimestamp(), note: 'text' }],
  ])('denies writing %s', async (_description, data) => {
    await assertFails(setDocument(fixture.member, getClockPath(fixture.member), data));
  });

  it("denies reading another user's clock", async () => {
    await assertFails(readDocument(fixture.owner, getClockPath(fixture.member)));
  });

  it("denies writing another user's clock", async () => {
    await assertFails(setDocument(fixture.owner, getClockPath(fixture.member), { synced_at: serverTimestamp() }));
  });
});

describe('session cutoff', () => {
  async function createFixtureWithCutoff(cutoff: number): Promise<Fixture> {
    const created = await createFixture();
    await writeAsServer({ [getProfilePath(created.member)]: { sessions_valid_from: cutoff } });
    return created;
  }

  it('allows a session that started at the cutoff', async () => {
    const { member, householdPath } = await createFixtureWithCutoff(AUTH_TIME);
    await assertSucceeds(readDocument(member, householdPath));
  });

  it.each<[string, (ended: Fixture) => Promise<unknown>]>([
    ['reading the profile', ({ member }) => readDocument(member, getProfilePath(member))],
    ['writing the profile', ({ member }) => mergeDocument(member, getProfilePath(member), { theme: 'dark' })],
    ['reading the household', ({ member, householdPath }) => readDocument(member, householdPath)],
    ['listing recipes', ({ member, householdPath }) => listDocuments(member, `${householdPath}/recipes`)],
    ['creating a recipe', (ended) => createAsMember(ended, 'recipes', VALID_FIELDS.recipes)],
  ])('denies an earlier session %s', async (_description, runOperation) => {
    await assertFails(runOperation(await createFixtureWithCutoff(AUTH_TIME + 1)));
  });
});
