import fc from 'fast-check';

import { createRecipeSearchIndex } from '../recipe-search-index';

const BLANK_RECIPE = { title: '', ingredients: [], steps: [], tags: [] };

function buildIndex(recipes: Record<string, object>) {
  const index = createRecipeSearchIndex();
  for (const [id, recipe] of Object.entries(recipes)) index.indexRecipe({ ...BLANK_RECIPE, id, ...recipe });
  return { ...index, findIds: (query: string) => [...index.findRecipeIds(query)].sort() };
}

describe('recipe search index', () => {
  it('ignores accents and case', () => {
    expect(buildIndex({ dessert: { title: 'Crème brûlée' } }).findIds('BRULEE')).toEqual(['dessert']);
  });

  it('matches word prefixes and nothing similar', () => {
    const index = buildIndex({ rice: { title: 'Reispfanne' }, meat: { title: 'Fleisch mit Preiselbeeren' } });
    expect(index.findIds('reis')).toEqual(['rice']);
  });

  it('requires every word of the query', () => {
    const index = buildIndex({ both: { title: 'Soup', tags: ['quick'] }, one: { title: 'Soup' } });
    expect(index.findIds('qui soup')).toEqual(['both']);
  });

  it('finds a food under its other names', () => {
    expect(buildIndex({ gratin: { ingredients: [{ name: 'courgettes' }] } }).findIds('Zucchini')).toEqual(['gratin']);
  });

  it('reads search operators as plain text', () => {
    expect(buildIndex({ soup: { title: 'Soup' }, cake: { title: 'Cake' } }).findIds('!soup$')).toEqual(['soup']);
  });

  it('forgets the old words of an edited recipe', () => {
    const index = buildIndex({ recipe: { title: 'Soup' } });
    index.indexRecipe({ ...BLANK_RECIPE, id: 'recipe', title: 'Stew' });
    expect([index.findIds('soup'), index.findIds('stew')]).toEqual([[], ['recipe']]);
  });

  it('agrees with a scan of every title', () => {
    const word = fc.stringMatching(/^[qxz]{1,6}$/);
    const property = fc.property(fc.array(fc.array(word), { maxLength: 10 }), word, (titles, query) => {
      const index = buildIndex(Object.fromEntries(titles.map((words, id) => [id, { title: words.join(' ') }])));
      const expectedIds = titles.flatMap((words, id) =>
        words.some((text) => text.startsWith(query)) ? String(id) : [],
      );
      expect(index.findIds(query)).toEqual(expectedIds);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
