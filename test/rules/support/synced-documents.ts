import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore';
import type { z } from 'zod';

import { pantryItemFieldsSchema } from '@domain/pantry/pantry-item';
import { planEntryFieldsSchema } from '@domain/planning/plan-entry';
import { recipeFieldsSchema } from '@domain/recipes/recipe';
import { aisleChoiceFieldsSchema } from '@domain/shopping/aisle-choice';
import { shareFieldsSchema } from '@domain/shopping/share';
import type { CollectionName } from '@domain/sync/collections';
import { STILL_VISIBLE, toRemoteData } from '@domain/sync/remote-format';
import { stampFields, type Fields, type Stamp } from '@domain/sync/synced-document';

import { mergeDocument, setDocument } from './operations';
import { writeAsServer, type Client, type Fixture } from './rules-environment';

export const FIELD_SCHEMAS = {
  recipes: recipeFieldsSchema,
  shopping_shares: shareFieldsSchema,
  pantry_items: pantryItemFieldsSchema,
  plan_entries: planEntryFieldsSchema,
  aisle_choices: aisleChoiceFieldsSchema,
};

/** Every field of every schema has a value here, so a field that the rules lack fails a test. */
export const VALID_FIELDS = {
  recipes: {
    title: 'Onion soup',
    photo_path: null,
    servings: 4,
    prep_min: 10,
    cook_min: 40,
    source_url: 'https://recipes.example/onion-soup',
    source_kind: 'web',
    fingerprint: 'fingerprint',
    ingredients: [],
    steps: ['Simmer the onions.'],
    notes: 'Freezes well.',
    nutrition: { kcal: 180, protein_g: 4.5, fat_g: 9, carbs_g: 21 },
    tags: ['Soup'],
    deleted: false,
  },
  shopping_shares: {
    name: 'onions',
    quantity: 0.5,
    unit: 'kg',
    note: 'small',
    aisle: 'produce',
    source: {
      recipe_id: 'recipe',
      recipe_title: 'Onion soup',
      servings: 4,
      addition_id: 'addition',
      plan_entry_id: 'entry',
    },
    in_pantry: false,
    cleared: false,
    deleted: false,
  },
  pantry_items: { name: 'rice', quantity: 500, unit: 'g', in_stock: true, deleted: false },
  plan_entries: {
    date: '2027-01-31',
    slot: 'dinner',
    recipe_id: 'recipe',
    servings: 2,
    cooked: false,
    shopping_round_count: 1,
    deleted: false,
  },
  aisle_choices: { name: 'tofu', aisle: 'dairy_eggs', deleted: false },
} satisfies { [Name in CollectionName]: z.output<(typeof FIELD_SCHEMAS)[Name]> };

const FIRST_STAMP: Stamp = { updated_at: 1000, device_id: 'first-device' };
export const LATER_STAMP: Stamp = { updated_at: 2000, device_id: 'second-device' };

export function generatePath(fixture: Fixture, collectionName: CollectionName): string {
  return `${fixture.householdPath}/${collectionName}/${randomUUID()}`;
}

export function buildRemoteData(fixture: Fixture, author: Client, fields: Fields): Fields {
  return toRemoteData(stampFields(fields, FIRST_STAMP), {
    household_id: fixture.householdId,
    created_by: author.userId,
    synced_at: serverTimestamp(),
    visible_until: STILL_VISIBLE,
  });
}

export function createAsMember(fixture: Fixture, collectionName: CollectionName, fields: Fields): Promise<void> {
  return setDocument(
    fixture.member,
    generatePath(fixture, collectionName),
    buildRemoteData(fixture, fixture.member, fields),
  );
}

/** Stores a document that the owner created, without rules, and returns its path. */
export async function storeDocument(
  fixture: Fixture,
  collectionName: CollectionName,
  overrides: Fields = {},
): Promise<string> {
  const path = generatePath(fixture, collectionName);
  await writeAsServer({
    [path]: buildRemoteData(fixture, fixture.owner, { ...VALID_FIELDS[collectionName], ...overrides }),
  });
  return path;
}

/** Changes `fields` and their stamps as a push does. `rawData` is written over the result. */
export function pushChange(client: Client, path: string, fields: Fields, rawData: Fields = {}): Promise<void> {
  const { stamps } = stampFields(fields, LATER_STAMP);
  return mergeDocument(client, path, { ...fields, stamps, synced_at: serverTimestamp(), ...rawData });
}

export function omitKey(data: Fields, omittedKey: string): Fields {
  return Object.fromEntries(Object.entries(data).filter(([key]) => key !== omittedKey));
}
