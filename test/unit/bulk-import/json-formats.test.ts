import { gzipSync } from 'node:zlib';

import { readEntries, readOnlyRecipe } from './read-file';
import { buildPhoto, buildZip } from '../../support/build-export-file';

async function buildBase64Photo(widthPx: number): Promise<string> {
  return (await buildPhoto(widthPx, 8)).toString('base64');
}

describe('Paprika', () => {
  function readPaprikaRecipe(fields: object) {
    const json = JSON.stringify({ uid: '1', name: 'Flatbread', ingredients: '300 g flour', ...fields });
    return readOnlyRecipe(buildZip({ 'Flatbread.paprikarecipe': gzipSync(json) }));
  }

  test('reads every field', async () => {
    const recipe = await readPaprikaRecipe({
      ingredients: 'Dough:\n300 g flour\n\n1 tsp salt',
      directions: '1. Knead.\n\n2. Fry.',
      servings: 'Serves 4 to 6',
      prep_time: '1 Std. 10 Min.',
      cook_time: '5min',
      source_url: 'https://example.com/flatbread',
      description: 'Soft and quick.',
      notes: 'Freezes well.',
      nutritional_info: 'Calories: 210\nProtein: 6 g',
      categories: ['Bread, flat', ' Quick '],
      photo_data: await buildBase64Photo(24),
    });

    expect(recipe).toMatchObject({
      title: 'Flatbread',
      lines: ['Dough: 300 g flour', 'Dough: 1 tsp salt'],
      steps: ['Knead.', 'Fry.'],
      servings: 4,
      prep_min: 70,
      cook_min: 5,
      source_url: 'https://example.com/flatbread',
      notes: 'Soft and quick.\n\nFreezes well.',
      nutrition: { kcal: 210, protein_g: 6, fat_g: null, carbs_g: null },
      tags: ['Bread, flat', 'Quick'],
      photoWidth: 24,
    });
  });

  test.each(['', null, undefined])('treats %p as an empty field', async (value) => {
    const keys = ['directions', 'servings', 'prep_time', 'source_url', 'notes', 'categories', 'photo_data', 'photos'];

    const recipe = await readPaprikaRecipe(Object.fromEntries(keys.map((key) => [key, value])));

    expect(recipe).toMatchObject({
      steps: [],
      prep_min: null,
      source_url: null,
      notes: null,
      tags: [],
      photoWidth: null,
    });
  });

  test('removes Markdown, photo placeholders and rules from the directions', async () => {
    const directions =
      'Knead **well**. [photo:1]\n[photo:2]\n-----\nServe with [recipe:Hummus] or [this](https://example.com/a_b_c).';

    expect((await readPaprikaRecipe({ directions })).steps).toEqual([
      'Knead well.',
      'Serve with Hummus or this (https://example.com/a_b_c).',
    ]);
  });

  test.each(['Dough:', '**Dough:**', '## Dough', '[Dough]'])(
    'joins the heading %p to its first step',
    async (heading) => {
      expect((await readPaprikaRecipe({ directions: `${heading}\nKnead.\nRest.` })).steps).toEqual([
        'Dough: Knead.',
        'Rest.',
      ]);
    },
  );

  test('tells a bold heading from a bold amount', async () => {
    const { lines } = await readPaprikaRecipe({ ingredients: '**Herb oil**\n**2 tbsp** oil*' });

    expect(lines).toEqual(['Herb oil: 2 tbsp oil*']);
  });

  test('prefers the original photo to its crop', async () => {
    const photos = [{ filename: 'large.jpg', data: await buildBase64Photo(64) }];

    const recipe = await readPaprikaRecipe({ photo_data: await buildBase64Photo(8), photo_large: 'large.jpg', photos });

    expect(recipe.photoWidth).toBe(64);
  });

  test('keeps a recipe whose photo is no image', async () => {
    expect((await readPaprikaRecipe({ photo_data: 'bm8gaW1hZ2U=' })).photoWidth).toBeNull();
  });

  test('keeps a total time that is given alone', async () => {
    expect(await readPaprikaRecipe({ total_time: '40 mins' })).toMatchObject({ prep_min: null, cook_min: 40 });
  });
});

describe('Mela', () => {
  const RECIPE = { title: 'Plum cake', wantToCook: false, ingredients: '6 plums' };

  test('reads every field', async () => {
    const recipe = await readOnlyRecipe({
      ...RECIPE,
      ingredients: '# Batter\n2 eggs\n# On top\n6 plums',
      instructions: '# Batter\nWhisk.\nBake.',
      yield: '8 slices',
      prepTime: '20min',
      cookTime: '1hour',
      text: 'For late summer.',
      nutrition: '**Calories**: 320\n**Fat**: 12 g',
      categories: ['Cake'],
      images: [await buildBase64Photo(24)],
    });

    expect(recipe).toMatchObject({
      lines: ['Batter: 2 eggs', 'On top: 6 plums'],
      steps: ['Batter: Whisk.', 'Bake.'],
      servings: 8,
      prep_min: 20,
      cook_min: 60,
      notes: 'For late summer.',
      nutrition: { kcal: 320, fat_g: 12 },
      tags: ['Cake'],
      photoWidth: 24,
    });
  });

  test.each(['The blue notebook', 'Dr.Backgut', 'javascript:alert(1)'])('keeps the link %p as a note', async (link) => {
    expect(await readOnlyRecipe({ ...RECIPE, link })).toMatchObject({ source_url: null, notes: link });
  });

  test('reads an archive', async () => {
    const file = buildZip({ 'a.melarecipe': RECIPE, 'b.melarecipe': { ...RECIPE, title: 'Plum jam' } });

    expect(await readEntries(file)).toMatchObject([{ title: 'Plum cake' }, { title: 'Plum jam' }]);
  });
});

describe('Crouton', () => {
  const RECIPE = { name: 'Chili', folderIDs: [], steps: [{ step: 'Simmer.', order: 0 }] };

  test('reads every field from an archive, in the stated order', async () => {
    const crumb = {
      ...RECIPE,
      ingredients: [
        { order: 2, ingredient: { name: 'salt' } },
        { order: 1, ingredient: { name: 'beans' }, quantity: { amount: 400, quantityType: 'GRAMS' } },
        { order: 0, ingredient: { name: 'Pot' }, quantity: { amount: 1, quantityType: 'SECTION' } },
      ],
      steps: [
        { order: 2, step: 'Serve.', isSection: false },
        { order: 0, step: 'Evening', isSection: true },
        { order: 1, step: 'Simmer.', isSection: false },
      ],
      tags: [{ name: 'Spicy' }],
      serves: 3,
      duration: 15,
      cookingDuration: 40,
      neutritionalInfo: 'Fat: 9 g,\nCalories: 410 kcal',
      webLink: 'https://example.com/chili',
      notes: 'Better the next day.',
      images: [await buildBase64Photo(24)],
    };

    expect(await readOnlyRecipe(buildZip({ 'Chili.crumb': crumb }))).toMatchObject({
      lines: ['Pot: 400 g beans', 'Pot: salt'],
      steps: ['Evening: Simmer.', 'Serve.'],
      tags: ['Spicy'],
      servings: 3,
      prep_min: 15,
      cook_min: 40,
      nutrition: { kcal: 410, fat_g: 9 },
      source_url: 'https://example.com/chili',
      notes: 'Better the next day.',
      photoWidth: 24,
    });
  });

  async function readIngredient(quantity: object) {
    return (await readOnlyRecipe({ ...RECIPE, ingredients: [{ ingredient: { name: 'beans' }, quantity }] }))
      .ingredients[0];
  }

  test.each(
    Object.entries({
      ITEM: null,
      GRAMS: 'g',
      KGS: 'kg',
      MILLS: 'ml',
      CENTILITER: 'cl',
      DECILITER: 'dl',
      LITRES: 'l',
      TEASPOON: 'tsp',
      TABLESPOON: 'tbsp',
      CUP: 'cup',
      OUNCE: 'oz',
      FLUID_OUNCE: 'fl_oz',
      POUND: 'lb',
      PINCH: 'pinch',
      CAN: 'can',
      BOTTLE: 'bottle',
      BUNCH: 'bunch',
      PACKET: 'package',
    }),
  )('reads the quantity type %s as %p', async (quantityType, unit) => {
    expect(await readIngredient({ amount: 2, quantityType })).toMatchObject({ quantity: 2, unit, name: 'beans' });
  });

  test.each([0.025, 0.125, 0.33, 0.3333333, 0.5, 0.6667, 1.125, 1.5, 2.3333, 1250])(
    'keeps the amount %d',
    async (amount) => {
      expect((await readIngredient({ amount, quantityType: 'KGS' }))?.quantity).toBeCloseTo(amount, 3);
    },
  );

  test('keeps a range', async () => {
    const ingredient = await readIngredient({ amount: 2, secondaryAmount: 3, quantityType: 'CAN' });

    expect(ingredient).toMatchObject({ quantity: 2, quantity_max: 3 });
  });
});

describe('KitchenOwl', () => {
  function readKitchenOwlRecipe(fields: object) {
    const recipe = { name: 'Crumble', items: [{ name: 'Apples', description: '4' }], yields: 4, ...fields };
    return readOnlyRecipe({ name: 'Home', items: [{ name: 'Soap' }], recipes: [recipe], shoppinglists: ['Default'] });
  }

  test.each([
    ['150 g', '150 g Almonds'],
    ['1,5 kg', '1,5 kg Almonds'],
    ['12, blanched and halved', '12 Almonds, blanched and halved'],
    ['50 g finely chopped', '50 g Almonds, finely chopped'],
    ['1 cup + 2 tbsp', '1 cup + 2 tbsp Almonds'],
    ['to garnish', 'Almonds, to garnish'],
    ['', 'Almonds'],
  ])('reads the item description %p', async (description, expectedLine) => {
    expect((await readKitchenOwlRecipe({ items: [{ name: 'Almonds', description }] })).lines).toEqual([expectedLine]);
  });

  test('takes the list items of the description as steps and the remainder as notes', async () => {
    const description =
      'Autumn food.\n\n## Fruit\n\n1. Slice the apples\n   thinly.\n2. Add @brown_sugar.\n\nServe warm.';

    expect(await readKitchenOwlRecipe({ description })).toMatchObject({
      steps: ['Fruit: Slice the apples thinly.', 'Add brown sugar.'],
      notes: 'Autumn food.\n\nServe warm.',
    });
  });

  test('takes the lines of a description without a list as steps', async () => {
    expect((await readKitchenOwlRecipe({ description: 'Slice.\nBake.' })).steps).toEqual(['Slice.', 'Bake.']);
  });
});
