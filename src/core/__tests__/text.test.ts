import { foldText, sortByText, splitLines, truncateText } from '../text';

describe('text', () => {
  it('folds case, accents and ß', () => {
    expect(foldText('  Crème  FRAÎCHE, süß ')).toBe('creme fraiche, suss');
  });

  it('splits at every kind of line ending and drops blank lines', () => {
    expect(splitLines('\ufeffmilk\r\n\r\neggs\rflour\u2028 salt ')).toEqual(['milk', 'eggs', 'flour', 'salt']);
  });

  it('does not truncate inside a surrogate pair', () => {
    expect(truncateText('ab🍅🍅', 4)).toBe('ab…');
  });

  it('sorts umlauts with their base letter', () => {
    expect(sortByText(['Zwiebel', 'Äpfel', 'birne'], (text) => text)).toEqual(['Äpfel', 'birne', 'Zwiebel']);
  });
});
