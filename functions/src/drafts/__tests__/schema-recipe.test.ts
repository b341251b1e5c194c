import { EMPTY_DRAFT } from '@domain/recipes/recipe-draft';

import { convertSchemaRecipe, findSchemaRecipes } from '../schema-recipe';

describe('findSchemaRecipes', () => {
  const recipe = { '@type': 'Recipe', name: 'Soup' };

  it.each([
    ['at the root', recipe],
    ['in a list', [{ '@type': 'WebSite' }, recipe]],
    ['in a graph', { '@graph': [[recipe]] }],
    ['as the main entity', { '@type': 'WebPage', mainEntity: recipe }],
  ])('finds a recipe %s', (_description, json) => {
    expect(findSchemaRecipes(json)).toEqual([recipe]);
  });

  it.each([['recipe'], ['https://schema.org/Recipe'], [['Article', 'Recipe']]])('accepts the type %j', (type) => {
    expect(findSchemaRecipes({ '@type': type })).toHaveLength(1);
  });

  it('ignores other types', () => {
    expect(findSchemaRecipes({ '@type': 'HowTo', name: 'Recipe' })).toEqual([]);
  });
});

describe('convertSchemaRecipe', () => {
  it('converts every property', () => {
    const { draft } = convertSchemaRecipe({
      name: 'K&auml;sesp&auml;tzle',
      url: 'https://example.com/spaetzle',
      description: 'Aus dem Allgäu.',
      recipeYield: { '@type': 'QuantitativeValue', value: 4 },
      prepTime: 'PT20M',
      cookTime: { '@type': 'Duration', minValue: 'PT10M', maxValue: 'PT15M' },
      recipeIngredient: ['Für den Teig:', '400 g Mehl'],
      recipeInstructions: 'Den Teig schlagen.',
      nutrition: { calories: '650 kcal' },
      recipeCategory: ['Hauptgericht'],
      keywords: 'Käse, hauptgericht',
    });

    expect(draft).toEqual({
      title: 'Käsespätzle',
      source_url: 'https://example.com/spaetzle',
      notes: 'Aus dem Allgäu.',
      servings: 4,
      prep_min: 20,
      cook_min: 15,
      ingredients: [{ text: '400 g Mehl', group: 'Für den Teig' }],
      steps: ['Den Teig schlagen.'],
      nutrition: { kcal: 650, protein_g: null, fat_g: null, carbs_g: null },
      tags: ['Hauptgericht', 'Käse'],
    });
  });

  it.each([
    ['a URL', 'large.jpg'],
    ['a list', ['', 'large.jpg', 'small.jpg']],
    ['an object', { contentUrl: 'large.jpg' }],
    [
      'objects with widths',
      [
        { url: 'small.jpg', width: 200 },
        { url: 'large.jpg', width: '1200' },
      ],
    ],
  ])('selects the image from %s', (_description, image) => {
    expect(convertSchemaRecipe({ image }).imageUrl).toBe('large.jpg');
  });

  it('gives an empty draft for a value that is no object', () => {
    expect(convertSchemaRecipe('Soup')).toEqual({ draft: EMPTY_DRAFT, imageUrl: null });
  });
});
