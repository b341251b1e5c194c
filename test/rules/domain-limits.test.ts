import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import type { z } from 'zod';

import { AISLES } from '@domain/ingredients/aisle';
import { MAX_INGREDIENT_TEXT_LENGTH, MAX_QUANTITY, UNITS } from '@domain/ingredients/ingredient';
import { MEAL_SLOTS } from '@domain/planning/plan-entry';
import { RECIPE_LIMITS, SOURCE_KINDS } from '@domain/recipes/recipe';
import { COLLECTION_NAMES, type CollectionName } from '@domain/sync/collections';

import { createFixture, RULES_SOURCE, setUpRulesEnvironment, type Fixture } from './support/rules-environment';
import { createAsMember, FIELD_SCHEMAS, omitKey, VALID_FIELDS } from './support/synced-documents';

setUpRulesEnvironment();

let fixture: Fixture;
beforeAll(async () => {
  fixture = await createFixture();
});

function createWithValue(name: CollectionName, key: string, value: unknown): Promise<void> {
  return createAsMember(fixture, name, { ...VALID_FIELDS[name], [key]: value });
}

function listStringLiterals(ruleFunctionName: string): (string | undefined)[] {
  const [body = ''] = new RegExp(`function ${ruleFunctionName}\\([^}]*`).exec(RULES_SOURCE) ?? [];
  return [...body.matchAll(/'(\w+)'/g)].map(([, literal]) => literal);
}

it.each([
  ['isOptionalUnit', UNITS],
  ['isAisle', AISLES],
  ['isSourceKind', SOURCE_KINDS],
  ['isMealSlot', MEAL_SLOTS],
])("%s lists the domain's values", (ruleFunctionName, expected) => {
  expect(listStringLiterals(ruleFunctionName)).toEqual(expected);
});

describe.each(COLLECTION_NAMES)('%s', (name) => {
  const fieldSchemas = Object.entries<z.ZodType>(FIELD_SCHEMAS[name].shape);

  it('allows every field of the schema', async () => {
    await assertSucceeds(createAsMember(fixture, name, FIELD_SCHEMAS[name].parse(VALID_FIELDS[name])));
  });

  describe.each(fieldSchemas)('%s', (key, schema) => {
    const getAssertion = (value: unknown) => (schema.safeParse(value).success ? assertSucceeds : assertFails);

    it('may be absent only where the schema allows it', async () => {
      await getAssertion(undefined)(createAsMember(fixture, name, omitKey(VALID_FIELDS[name], key)));
    });

    it('may be null only where the schema allows it', async () => {
      await getAssertion(null)(createWithValue(name, key, null));
    });

    it('may not hold a value of another type', async () => {
      await assertFails(createWithValue(name, key, { unexpected: true }));
    });
  });
});

const buildText = (length: number) => 'ä'.repeat(length);
const buildList = (length: number) => Array.from({ length }, () => 'item');
const buildNumber = (value: number) => value;

describe.each<[CollectionName, string, number, (size: number) => unknown]>([
  ['recipes', 'title', RECIPE_LIMITS.titleLength, buildText],
  ['recipes', 'servings', RECIPE_LIMITS.servings, buildNumber],
  ['recipes', 'prep_min', RECIPE_LIMITS.minutes, buildNumber],
  ['recipes', 'cook_min', RECIPE_LIMITS.minutes, buildNumber],
  ['recipes', 'source_url', RECIPE_LIMITS.urlLength, buildText],
  ['recipes', 'ingredients', RECIPE_LIMITS.ingredientCount, buildList],
  ['recipes', 'steps', RECIPE_LIMITS.stepCount, buildList],
  ['recipes', 'notes', RECIPE_LIMITS.notesLength, buildText],
  ['recipes', 'tags', RECIPE_LIMITS.tagCount, buildList],
  ['shopping_shares', 'name', MAX_INGREDIENT_TEXT_LENGTH, buildText],
  ['shopping_shares', 'note', MAX_INGREDIENT_TEXT_LENGTH, buildText],
  ['shopping_shares', 'quantity', MAX_QUANTITY, buildNumber],
  [
    'shopping_shares',
    'source',
    RECIPE_LIMITS.titleLength,
    (length) => ({ ...VALID_FIELDS.shopping_shares.source, recipe_title: buildText(length) }),
  ],
  ['pantry_items', 'name', MAX_INGREDIENT_TEXT_LENGTH, buildText],
  ['pantry_items', 'quantity', MAX_QUANTITY, buildNumber],
  ['plan_entries', 'servings', RECIPE_LIMITS.servings, buildNumber],
  ['aisle_choices', 'name', MAX_INGREDIENT_TEXT_LENGTH, buildText],
])('%s.%s with the limit %d', (name, key, limit, buildValue) => {
  it('is allowed at the limit', async () => {
    await assertSucceeds(createWithValue(name, key, buildValue(limit)));
  });

  it('is denied past the limit', async () => {
    await assertFails(createWithValue(name, key, buildValue(limit + 1)));
  });
});

it.each<[CollectionName, string, unknown]>([
  ['recipes', 'title', ''],
  ['recipes', 'servings', 0],
  ['recipes', 'servings', 2.5],
  ['recipes', 'prep_min', -1],
  ['recipes', 'source_kind', 'feed'],
  ['recipes', 'nutrition', { ...VALID_FIELDS.recipes.nutrition, kcal: -1 }],
  ['shopping_shares', 'quantity', 0],
  ['shopping_shares', 'quantity', NaN],
  ['shopping_shares', 'unit', 'sack'],
  ['shopping_shares', 'aisle', 'toys'],
  ['plan_entries', 'date', '2027-13-01'],
  ['plan_entries', 'slot', 'brunch'],
  ['plan_entries', 'shopping_round_count', -1],
])('denies %s.%s = %p', async (name, key, value) => {
  await assertFails(createWithValue(name, key, value));
});
