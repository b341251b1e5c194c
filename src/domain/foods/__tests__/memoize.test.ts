import { memoize } from '../memoize';

describe('memoize', () => {
  it('returns the cached result for the same text', () => {
    const wrapText = memoize((text) => ({ text }));
    expect(wrapText('onion')).toBe(wrapText('onion'));
  });

  it('evicts a result after many other texts', () => {
    const wrapText = memoize((text) => ({ text }));
    const firstResult = wrapText('onion');
    for (let index = 0; index < 10_000; index++) wrapText(String(index));
    expect(wrapText('onion')).not.toBe(firstResult);
  });
});
