import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, doc, runTransaction, Timestamp, where } from 'firebase/firestore';

import { COLLECTION_NAMES } from '@domain/sync/collections';
import type { Fields } from '@domain/sync/synced-document';

import { deleteDocument, listDocuments, readDocument, setDocument } from './support/operations';
import { createFixture, NON_MEMBERS, setUpRulesEnvironment, type Fixture } from './support/rules-environment';
import {
  buildRemoteData,
  createAsMember,
  generatePath,
  LATER_STAMP,
  omitKey,
  pushChange,
  storeDocument,
  VALID_FIELDS,
} from './support/synced-documents';

setUpRulesEnvironment();

let fixture: Fixture;
beforeAll(async () => {
  fixture = await createFixture();
});

describe.each(COLLECTION_NAMES)('%s', (name) => {
  it.each([
    ['synced_at', Timestamp.fromMillis(0)],
    ['visible_until', 0],
  ])('allows a member to query by %s', async (key, lowerBound) => {
    await assertSucceeds(
      listDocuments(fixture.member, `${fixture.householdPath}/${name}`, where(key, '>', lowerBound)),
    );
  });

  it.each(NON_MEMBERS)('denies %s reading a document', async (role) => {
    await assertFails(readDocument(fixture[role], await storeDocument(fixture, name)));
  });

  it('denies a stranger querying the collection', async () => {
    await assertFails(listDocuments(fixture.stranger, `${fixture.householdPath}/${name}`));
  });

  it('allows a member to read a document that does not exist yet', async () => {
    await assertSucceeds(readDocument(fixture.member, generatePath(fixture, name)));
  });

  it('allows a member to write 100 documents in one transaction', async () => {
    const { member } = fixture;
    const data = buildRemoteData(fixture, member, VALID_FIELDS[name]);
    const references = Array.from({ length: 100 }, () => doc(member.firestore, generatePath(fixture, name)));
    await assertSucceeds(
      runTransaction(member.firestore, async (transaction) => {
        for (const reference of references) transaction.set(reference, data);
      }),
    );
  });

  it("allows a member to change another member's document", async () => {
    await assertSucceeds(
      pushChange(fixture.member, await storeDocument(fixture, name), { deleted: true }, { visible_until: 2000 }),
    );
  });

  it.each(NON_MEMBERS)('denies %s creating a document', async (role) => {
    const data = buildRemoteData(fixture, fixture[role], VALID_FIELDS[name]);
    await assertFails(setDocument(fixture[role], generatePath(fixture, name), data));
  });

  it('denies a stranger changing a document', async () => {
    await assertFails(pushChange(fixture.stranger, await storeDocument(fixture, name), { deleted: true }));
  });

  it('denies an unlisted field', async () => {
    await assertFails(createAsMember(fixture, name, { ...VALID_FIELDS[name], is_premium: true }));
  });

  it('denies deleting a document', async () => {
    await assertFails(deleteDocument(fixture.owner, await storeDocument(fixture, name)));
  });
});

describe('metadata', () => {
  const buildPantryItem = () => buildRemoteData(fixture, fixture.member, VALID_FIELDS.pantry_items);
  const createPantryItem = (data: Fields) => setDocument(fixture.member, generatePath(fixture, 'pantry_items'), data);

  it.each(['household_id', 'created_by', 'stamps', 'synced_at', 'visible_until'])('requires %s', async (key) => {
    await assertFails(createPantryItem(omitKey(buildPantryItem(), key)));
  });

  describe.each<[string, Fields]>([
    ['another household', { household_id: 'another-household' }],
    ['a client time as synced_at', { synced_at: Timestamp.fromMillis(0) }],
    ['stamps that are no map', { stamps: [] }],
    ['a stamp of an unlisted field', { stamps: { created_by: LATER_STAMP } }],
    ['a visible_until that is no number', { visible_until: null }],
  ])('with %s', (_description, rawData) => {
    it('denies creating a document', async () => {
      await assertFails(createPantryItem({ ...buildPantryItem(), ...rawData }));
    });

    it('denies changing a document', async () => {
      const path = await storeDocument(fixture, 'pantry_items');
      await assertFails(pushChange(fixture.member, path, { in_stock: false }, rawData));
    });
  });

  it("denies creating a document in another member's name", async () => {
    await assertFails(createPantryItem({ ...buildPantryItem(), created_by: fixture.owner.userId }));
  });

  it('denies changing created_by to the caller', async () => {
    const path = await storeDocument(fixture, 'pantry_items');
    await assertFails(pushChange(fixture.member, path, { in_stock: false }, { created_by: fixture.member.userId }));
  });
});

describe('data of a later app version', () => {
  it.each([{ brand: 'Own brand' }, { unit: 'sack' }])('allows a change that keeps %j', async (laterFields) => {
    const path = await storeDocument(fixture, 'pantry_items', laterFields);
    await assertSucceeds(pushChange(fixture.member, path, { in_stock: false }));
  });

  it('denies a change that drops an unknown field', async () => {
    const path = await storeDocument(fixture, 'pantry_items', { brand: 'Own brand' });
    await assertFails(pushChange(fixture.member, path, { in_stock: false }, { brand: deleteField() }));
  });
});

describe('changes to a field', () => {
  it('denies an invalid value', async () => {
    await assertFails(pushChange(fixture.member, await storeDocument(fixture, 'recipes'), { title: '' }));
  });

  it('denies removing a required field', async () => {
    await assertFails(pushChange(fixture.member, await storeDocument(fixture, 'recipes'), { title: deleteField() }));
  });
});

describe('photo_path', () => {
  const createRecipe = (photoPath: string) =>
    createAsMember(fixture, 'recipes', { ...VALID_FIELDS.recipes, photo_path: photoPath });

  it('allows a photo of the same household', async () => {
    await assertSucceeds(createRecipe(`${fixture.householdPath}/media/photo-1`));
  });

  it('denies a photo of another household', async () => {
    await assertFails(createRecipe(`households/${fixture.otherHouseholdId}/media/photo-1`));
  });

  it('denies another kind of media', async () => {
    await assertFails(createRecipe(`${fixture.householdPath}/media/bulk-1`));
  });
});
