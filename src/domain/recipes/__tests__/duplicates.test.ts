import { computeFingerprint, listDuplicateKeys } from '../duplicates';

const SOUP = { title: 'Onion Soup', source_url: null, ingredients: [{ name: 'onions' }, { name: 'butter' }] };

describe('duplicate keys', () => {
  it("ignores the title's case and the ingredients' order and language", () => {
    const variant = { title: ' onion  soup', ingredients: [{ name: 'Butter' }, { name: 'Zwiebel' }] };
    expect(computeFingerprint(variant)).toBe(computeFingerprint(SOUP));
  });

  it('tells recipes of one title apart by their ingredients', () => {
    expect(computeFingerprint({ ...SOUP, ingredients: [{ name: 'onions' }] })).not.toBe(computeFingerprint(SOUP));
  });

  it('gives an empty address no key', () => {
    expect(listDuplicateKeys({ ...SOUP, source_url: '' })).toEqual([computeFingerprint(SOUP)]);
  });
});
