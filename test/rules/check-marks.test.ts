import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField } from 'firebase/firestore';

import { createFixture, setUpRulesEnvironment, type Fixture } from './support/rules-environment';
import { createAsMember, LATER_STAMP, pushChange, storeDocument, VALID_FIELDS } from './support/synced-documents';

setUpRulesEnvironment();

let fixture: Fixture;
let ownMarkKey: string;
let otherMarkKey: string;

beforeAll(async () => {
  fixture = await createFixture();
  ownMarkKey = `mark_${fixture.member.userId}`;
  otherMarkKey = `mark_${fixture.owner.userId}`;
});

function storeShareCheckedByOther(): Promise<string> {
  return storeDocument(fixture, 'shopping_shares', { [otherMarkKey]: true });
}

describe("a member's own mark", () => {
  it('is allowed on a new share', async () => {
    await assertSucceeds(
      createAsMember(fixture, 'shopping_shares', { ...VALID_FIELDS.shopping_shares, [ownMarkKey]: true }),
    );
  });

  it.each([2.5, true, false, null])("may be set to %j beside another member's mark", async (mark) => {
    await assertSucceeds(pushChange(fixture.member, await storeShareCheckedByOther(), { [ownMarkKey]: mark }));
  });

  it('may not be set to a string', async () => {
    await assertFails(pushChange(fixture.member, await storeShareCheckedByOther(), { [ownMarkKey]: 'checked' }));
  });
});

describe("another member's mark", () => {
  it('is denied on a new share', async () => {
    await assertFails(
      createAsMember(fixture, 'shopping_shares', { ...VALID_FIELDS.shopping_shares, [otherMarkKey]: true }),
    );
  });

  it('may not be added', async () => {
    await assertFails(
      pushChange(fixture.member, await storeDocument(fixture, 'shopping_shares'), { [otherMarkKey]: true }),
    );
  });

  it.each([
    ['changed', () => ({ [otherMarkKey]: false })],
    ['removed', () => ({ [otherMarkKey]: deleteField() })],
    ['given a new stamp', () => ({ stamps: { [otherMarkKey]: LATER_STAMP } })],
    ['left without its stamp', () => ({ stamps: { [otherMarkKey]: deleteField() } })],
  ])('may not be %s', async (_description, buildRawData) => {
    await assertFails(pushChange(fixture.member, await storeShareCheckedByOther(), { cleared: true }, buildRawData()));
  });
});
