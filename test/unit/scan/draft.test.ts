import fc from 'fast-check';

import { EMPTY_DRAFT, recipeDraftSchema } from '@domain/recipes/recipe-draft';
import { buildScanDraft } from '@functions/scan/extraction/build-scan-draft';

import { scanGrids } from './create-page';

const BODY = '\n\n200 g flour\n2 eggs\n\nWhisk the eggs with the flour.\n\n';

describe('title', () => {
  it.each([
    ['the largest line', 'Weekend Baking\n\n#Thin Pancakes', 'Thin Pancakes'],
    ['all lines of a wrapped title', '#Thin Pancakes with\n#Lemon', 'Thin Pancakes with Lemon'],
    ['a first line in body size', 'Thin Pancakes', 'Thin Pancakes'],
    ['capitals in title case', '#PFANNKUCHEN MIT ÄPFELN', 'Pfannkuchen mit Äpfeln'],
    ['no section label', '#Ingredients', ''],
  ])('takes %s', (_, heading, expected) => {
    expect(scanGrids(heading + BODY).title).toBe(expected);
  });
});

it('reads servings and times', () => {
  const draft = scanGrids(`#Pfannkuchen\n\n4 Portionen | Vorbereitung: 10 Min. | Backzeit: 25 Min.${BODY}`);
  expect(draft).toMatchObject({ servings: 4, prep_min: 10, cook_min: 25 });
});

it('reads servings that wrap onto a second line', () => {
  expect(scanGrids(`#Pfannkuchen\n\nZutaten für 6\nPersonen${BODY}`).servings).toBe(6);
});

it('reads a nutrition line instead of making it a step', () => {
  expect(scanGrids(`#Pancakes${BODY}Per serving: 310 kcal, 12 g protein,\n9 g fat, 44 g carbs`)).toMatchObject({
    steps: ['Whisk the eggs with the flour.'],
    nutrition: { kcal: 310, protein_g: 12, fat_g: 9, carbs_g: 44 },
  });
});

it('reads only the first whole recipe of a page', () => {
  const draft = scanGrids(
    `Serve the soup hot.\n\n#Pancakes${BODY}#Rice Pudding\n\n100 g rice\n1 l milk\n\nBoil the rice.`,
  );
  expect(draft).toMatchObject({
    title: 'Pancakes',
    ingredients: [{ text: '200 g flour' }, { text: '2 eggs' }],
    steps: ['Whisk the eggs with the flour.'],
  });
});

it.each([
  ['a blank page', ''],
  ['an English notice', '#Opening Hours\n\nThe library is closed on 3 May.\nBooks are due on Monday.'],
  ['a German notice', '#Hausordnung\n\nDie Haustür ist ab 22 Uhr geschlossen.\nFahrräder gehören in den Keller.'],
])('gives the empty draft for %s', (_, grid) => {
  expect(scanGrids(grid)).toEqual(EMPTY_DRAFT);
});

it('gives a valid draft for any arrangement of words', () => {
  const vocabulary = [
    '1',
    '2.',
    '½',
    'g',
    'Mehl',
    'salt',
    'Zutaten',
    'Method:',
    'Add',
    'the',
    'rühren.',
    '•',
    '(',
    'ver-',
  ];
  const line = fc
    .record({
      texts: fc.array(fc.constantFrom(...vocabulary), { minLength: 1, maxLength: 6 }),
      left: fc.nat(600),
      centerY: fc.nat(400),
      height: fc.integer({ min: 8, max: 50 }),
    })
    .map(({ texts, left, ...position }) => ({
      ...position,
      words: texts.map((text, index) => ({
        text,
        left: left + 50 * index,
        right: left + 50 * index + 40,
        confidence: 0.9,
      })),
    }));
  fc.assert(
    fc.property(fc.array(fc.array(line, { maxLength: 25, size: 'max' }), { maxLength: 3 }), (pages) => {
      expect(recipeDraftSchema.safeParse(buildScanDraft(pages)).success).toBe(true);
    }),
    { seed: 1, numRuns: 100 },
  );
});
