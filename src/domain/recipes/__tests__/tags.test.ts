import { listTags } from '../tags';

describe('listTags', () => {
  it('makes one tag of the spellings that two members created, whatever their order', () => {
    const recipes = [{ tags: ['gemüse'] }, { tags: ['Gemüse'] }];
    const expectedTags = [{ key: 'gemuse', label: 'Gemüse' }];
    expect([listTags(recipes), listTags([...recipes].reverse())]).toEqual([expectedTags, expectedTags]);
  });

  it('puts the most used tag first', () => {
    expect(listTags([{ tags: ['Baking', 'Quick'] }, { tags: ['Quick'] }]).map((tag) => tag.label)).toEqual([
      'Quick',
      'Baking',
    ]);
  });
});
