import { groupIngredientLines } from '@domain/ingredients/headings';
import { selectChangedFields } from '@domain/sync/changed-fields';

import { buildRecipeFields } from '../build-recipe';
import { EMPTY_DRAFT } from '../recipe-draft';
import { recipeFormSchema, toRecipeFormValues } from '../recipe-form';

const VALID_VALUES = { ...toRecipeFormValues(EMPTY_DRAFT, 'en'), title: 'Soup', ingredients: [{ text: '1 leek' }] };

function parseForm(values: object) {
  return recipeFormSchema.safeParse({ ...VALID_VALUES, ...values });
}

describe('recipeFormSchema', () => {
  it.each([
    ['title', { title: '   ' }],
    ['title', { title: 'x'.repeat(121) }],
    ['servings', { servings: '0' }],
    ['servings', { servings: '100' }],
    ['servings', { servings: '2,5' }],
    ['prep_min', { prep_min: 'soon' }],
    ['cook_min', { cook_min: '-5' }],
    ['source_url', { source_url: 'javascript:alert(1)' }],
    ['ingredients', { ingredients: [{ text: ' ' }] }],
    ['ingredients', { ingredients: Array(201).fill({ text: '1 egg' }) }],
  ])('rejects an invalid %s (case %#)', (fieldName, values) => {
    expect(parseForm(values).error?.issues.map((issue) => issue.path[0])).toEqual([fieldName]);
  });

  it('accepts steps without ingredients', () => {
    expect(parseForm({ ingredients: [], steps: [{ text: ' Boil. ' }, { text: '' }] }).data?.steps).toEqual(['Boil.']);
  });

  it('stores no nutrition when no value is given', () => {
    expect(parseForm({}).data?.nutrition).toBeNull();
  });

  it('reads zero and a decimal comma as nutrition values', () => {
    const nutrition = { kcal: '', protein_g: '12,5', fat_g: '0', carbs_g: '' };
    expect(parseForm({ nutrition }).data?.nutrition).toEqual({ kcal: null, protein_g: 12.5, fat_g: 0, carbs_g: null });
  });

  it('keeps a heading that has no ingredient below it as a line', () => {
    const ingredients = parseForm({ ingredients: [{ text: '1 leek' }, { text: 'Topping:' }] }).data?.ingredients;
    expect(ingredients?.map((ingredient) => ingredient.text)).toEqual(['1 leek', 'Topping:']);
  });

  it.each(['de', 'en'] as const)('saves an untouched recipe unchanged in %s', (locale) => {
    const draft = {
      ...EMPTY_DRAFT,
      title: 'Cake',
      cook_min: 1440,
      source_url: 'https://example.com/cake',
      ingredients: groupIngredientLines([
        '⅓ cup oil',
        `# ${'A long heading '.repeat(4)}`,
        '2–3 eggs',
        'Icing:',
        'sugar',
      ]),
      steps: ['Mix.\nBake.'],
      nutrition: { kcal: 1250, protein_g: 0.25, fat_g: null, carbs_g: null },
      tags: ['Sweet'],
    };
    const recipe = { ...buildRecipeFields(draft, 'web'), id: 'cake' };

    expect(selectChangedFields(recipeFormSchema.parse(toRecipeFormValues(recipe, locale)), recipe)).toEqual({});
  });
});
