import sharp from 'sharp';

import { readEntries, readOnlyRecipe } from './read-file';
import { buildPhoto, buildZip } from '../../support/build-export-file';

describe('Mealie', () => {
  async function readLines(ingredients: unknown[], fields = {}): Promise<string[]> {
    return (await readOnlyRecipe({ name: 'Dal', recipe_ingredient: ingredients, ...fields })).lines;
  }

  test('reads every field from an archive', async () => {
    const file = buildZip({
      'recipes/dal/images/original.webp': await sharp(await buildPhoto(24, 8))
        .webp()
        .toBuffer(),
      'recipes/dal/dal.json': {
        name: 'Dal',
        recipe_ingredient: [
          { title: 'Pot', quantity: 1.5, unit: { name: 'cup' }, food: { name: 'lentils' }, note: 'rinsed' },
        ],
        recipe_instructions: [{ title: 'Pot', text: 'Boil.\nSkim.' }, { text: '' }, { text: 'Season.' }],
        recipe_category: [{ name: 'Main' }],
        tags: [{ name: 'Vegan' }],
        recipe_servings: 3,
        prep_time: '15 Minuten',
        perform_time: '1 Stunde',
        org_url: 'https://example.com/dal',
        description: '<img src="/api/media/dal.jpg" /> Mild.',
        notes: [{ title: 'Tip', text: 'Add lime.' }],
        nutrition: { calories: '350', protein_content: '18.5', fat_content: null },
      },
    });

    expect(await readOnlyRecipe(file)).toMatchObject({
      lines: ['Pot: 1½ cup lentils, rinsed'],
      steps: ['Pot: Boil.\nSkim.', 'Season.'],
      tags: ['Main', 'Vegan'],
      servings: 3,
      prep_min: 15,
      cook_min: 60,
      source_url: 'https://example.com/dal',
      notes: 'Mild.\n\nTip\nAdd lime.',
      nutrition: { kcal: 350, protein_g: 18.5, fat_g: null },
      photoWidth: 24,
    });
  });

  test.each([
    [{ quantity: 0, unit: { name: 'EL' }, food: null, note: '2 EL Öl' }, '2 EL Öl'],
    [{ quantity: 1, unit: null, food: null, note: '200 g Linsen' }, '200 g Linsen'],
    [{ quantity: 60, unit: { name: 'g' }, food: null, note: 'Butter' }, '60 g Butter'],
    [{ quantity: 0, unit: null, food: { name: 'Salt' }, note: 'to taste' }, 'Salt, to taste'],
    [
      { quantity: 3, unit: { name: 'cloves' }, food: { name: 'garlic' }, note: '3 Zehen Knoblauch' },
      '3 Zehen Knoblauch',
    ],
    [{ quantity: 2, unit: null, food: { name: 'carrots' }, note: '2 cm pieces' }, '2 carrots, 2 cm pieces'],
  ])('reads %j as %p', async (ingredient, expectedLine) => {
    expect(await readLines([ingredient])).toEqual([expectedLine]);
  });

  test('skips a row that was left empty', async () => {
    expect(await readLines([{ quantity: 1, unit: null, food: null, note: '' }, { note: 'salt' }])).toEqual(['salt']);
  });

  test.each([
    ['the ingredient', { disable_amount: true }, {}],
    ['the recipe', {}, { settings: { disable_amount: true } }],
  ])('ignores the quantity when %s disables amounts', async (_level, ingredientFields, recipeFields) => {
    expect(await readLines([{ quantity: 1, note: 'salt', ...ingredientFields }], recipeFields)).toEqual(['salt']);
  });

  test('reads the plain strings and the yield of early versions', async () => {
    const json = { name: 'Dal', recipe_ingredient: ['2 onions'], recipe_yield: '6 servings', tags: ['Vegan'] };

    expect(await readOnlyRecipe(json)).toMatchObject({ lines: ['2 onions'], servings: 6, tags: ['Vegan'] });
  });

  test('reads the camelCase download of one recipe', async () => {
    const json = {
      name: 'Dal',
      orgURL: 'https://example.com/dal',
      recipeIngredient: [{ quantity: 2, note: 'onions' }],
    };

    expect(await readOnlyRecipe(json)).toMatchObject({ lines: ['2 onions'], source_url: 'https://example.com/dal' });
  });

  test('refuses a server backup', async () => {
    const file = buildZip({
      'database.json': { users: [{ email: 'a@example.com' }], recipes: [{ name: 'Dal', slug: 'dal' }] },
    });

    await expect(readEntries(file)).rejects.toMatchObject({ code: 'unknown_format' });
  });
});

describe('Tandoor', () => {
  const FLOUR = { amount: 500, unit: { name: 'g' }, food: { name: 'Mehl' }, note: 'gesiebt' };

  function readTandoorRecipe(fields: object, otherEntries = {}) {
    const json = { name: 'Pizza', working_time: 0, steps: [{ instruction: 'Backen.' }], ...fields };
    return readOnlyRecipe(buildZip({ '17.zip': buildZip({ 'recipe.json': json, ...otherEntries }) }));
  }

  test('reads every field', async () => {
    const recipe = await readTandoorRecipe({
      steps: [
        { name: 'Teig', instruction: 'Kneten.', ingredients: [FLOUR] },
        { name: 'Belag', instruction: '', ingredients: [{ amount: '2.0000', unit: null, food: { name: 'Tomaten' } }] },
        { name: '', instruction: 'Backen.', ingredients: [] },
      ],
      keywords: [{ name: 'Ofen' }],
      servings: 2,
      working_time: 20,
      waiting_time: 90,
      source_url: 'https://example.com/pizza',
      nutrition: { calories: '800.0', proteins: 30, fats: 0, carbohydrates: 120 },
    });

    expect(recipe).toMatchObject({
      lines: ['Teig: 500 g Mehl, gesiebt', 'Belag: 2 Tomaten'],
      steps: ['Teig: Kneten.', 'Backen.'],
      tags: ['Ofen'],
      servings: 2,
      prep_min: 20,
      cook_min: 90,
      source_url: 'https://example.com/pizza',
      nutrition: { kcal: 800, protein_g: 30, fat_g: null, carbs_g: 120 },
    });
  });

  test.each([{ amount: 0 }, { no_amount: true }])('omits the amount for %j', async (fields) => {
    expect((await readTandoorRecipe({ steps: [{ ingredients: [{ ...FLOUR, ...fields }] }] })).lines).toEqual([
      'Mehl, gesiebt',
    ]);
  });

  test('reads a header row as a group', async () => {
    const ingredients = [{ is_header: true, food: null, note: 'Am Vortag' }, FLOUR];

    expect((await readTandoorRecipe({ steps: [{ ingredients }] })).lines).toEqual(['Am Vortag: 500 g Mehl, gesiebt']);
  });

  test.each(['1', 'Schritt 1', '2. Tag', '200 g Vorteig ansetzen'])(
    'never reads the step name %p as an ingredient',
    async (name) => {
      const { ingredients } = await readTandoorRecipe({ steps: [{ name, ingredients: [FLOUR] }] });

      expect(ingredients).toMatchObject([{ name: 'Mehl' }]);
    },
  );

  test('fills in the templates of an instruction', async () => {
    const instruction =
      '{{ ingredients[0] }}{# Mehl #} mit {{ scale(300) }} ml Wasser mischen, {{ ingredients[0].food }} streuen.';

    expect((await readTandoorRecipe({ steps: [{ instruction, ingredients: [FLOUR] }] })).steps).toEqual([
      '500 g Mehl mit 300 ml Wasser mischen, Mehl streuen.',
    ]);
  });

  test.each(['image', 'image.jpeg', 'image.png'])('finds the picture %p', async (name) => {
    expect((await readTandoorRecipe({}, { [name]: await buildPhoto(24, 8) })).photoWidth).toBe(24);
  });
});

describe('schema.org', () => {
  const RECIPE = { '@type': 'Recipe', name: 'Scones', recipeIngredient: ['250 g flour'] };

  test.each([
    ['a list', [RECIPE]],
    ['a RecipeSage export', { recipes: [RECIPE] }],
    ['a graph', { '@graph': [{ '@type': 'WebSite', name: 'Site' }, RECIPE] }],
    ['a list with other types', [{ '@type': 'Person', name: 'Cook' }, RECIPE]],
  ])('finds the recipe in %s', async (_container, json) => {
    expect((await readOnlyRecipe(json)).title).toBe('Scones');
  });

  test("reads RecipeSage's headings, source and notes", async () => {
    const recipe = await readOnlyRecipe({
      ...RECIPE,
      recipeIngredient: ['[Dough]', '250 g flour'],
      recipeInstructions: [
        { '@type': 'HowToSection', name: 'Dough' },
        { '@type': 'HowToStep', text: 'Rub in the butter.' },
        { '@type': 'HowToSection', text: '[Oven]' },
        { '@type': 'HowToStep', text: 'Bake.' },
      ],
      isBasedOn: 'https://example.com/scones',
      comment: [{ '@type': 'Comment', name: 'Author Notes', text: 'Do not knead.' }],
    });

    expect(recipe).toMatchObject({
      lines: ['Dough: 250 g flour'],
      steps: ['Dough: Rub in the butter.', 'Oven: Bake.'],
      source_url: 'https://example.com/scones',
      notes: 'Do not knead.',
    });
  });

  test('reads a photo from a data URL with a wrong media type', async () => {
    const image = [
      'https://example.com/a.jpg',
      `data:image/png;base64,${(await buildPhoto(24, 8)).toString('base64')}`,
    ];

    expect((await readOnlyRecipe({ ...RECIPE, image })).photoWidth).toBe(24);
  });

  test("removes Tandoor's placeholders for no amount and no unit", async () => {
    const recipeIngredient = [
      '0.0 None salt',
      '2.0 None eggs',
      '0.5 None lemon',
      '250.0000000000000000 g flour',
      '1.000 ml milk',
    ];

    expect((await readOnlyRecipe({ ...RECIPE, recipeIngredient })).lines).toEqual([
      'salt',
      '2 eggs',
      '½ lemon',
      '250 g flour',
      '1.000 ml milk',
    ]);
  });
});

describe('Nextcloud Cookbook', () => {
  const RECIPE = {
    '@type': 'Recipe',
    name: 'Käsespätzle',
    recipeIngredient: ['', '4 Eier'],
    image: 'https://example.com/a.jpg',
  };

  test('reads tags, empty values and an entry of several lines', async () => {
    const json = {
      ...RECIPE,
      recipeCategory: 'Hauptgericht',
      keywords: 'Käse,Winter',
      nutrition: [],
      cookTime: '',
      prepTime: 'PT0H30M0S',
      recipeInstructions: ['\n  Schaben.\n   \n  Schichten.\n', ''],
    };

    expect(await readOnlyRecipe(buildZip({ 'Recipes/Käsespätzle/recipe.json': json }))).toMatchObject({
      lines: ['4 Eier'],
      steps: ['Schaben.\nSchichten.'],
      tags: ['Hauptgericht', 'Käse', 'Winter'],
      nutrition: null,
      prep_min: 30,
      cook_min: null,
      photoWidth: null,
    });
  });

  test('prefers full.jpg to thumb.jpg', async () => {
    const file = buildZip({
      'a/thumb.jpg': await buildPhoto(8, 8),
      'a/full.jpg': await buildPhoto(64, 8),
      'a/recipe.json': RECIPE,
    });

    expect((await readOnlyRecipe(file)).photoWidth).toBe(64);
  });

  test("falls back to thumb.jpg, never to another recipe's photo", async () => {
    const file = buildZip({
      'a/thumb.jpg': await buildPhoto(8, 8),
      'b/full.jpg': await buildPhoto(64, 8),
      'a/recipe.json': RECIPE,
    });

    expect((await readOnlyRecipe(file)).photoWidth).toBe(8);
  });
});
