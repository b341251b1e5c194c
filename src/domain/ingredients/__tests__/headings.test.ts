import { groupIngredientLines, readHeading } from '../headings';

describe('readHeading', () => {
  it.each([
    ['Sauce:', 'Sauce'],
    ['## Sauce', 'Sauce'],
    ['**Sauce:**', 'Sauce'],
    ['--- Sauce ---', 'Sauce'],
    ['== Sauce ==', 'Sauce'],
    ['[Sauce]', 'Sauce'],
    ['1. Schicht:', '1. Schicht'],
  ])('reads the marked heading "%s"', (line, expected) => {
    expect(readHeading(line)).toBe(expected);
  });

  it.each(['Für den Teig', 'Für die Sahne', 'For the chicken', 'To serve', 'AUSSERDEM', 'Für eine Springform 26 cm'])(
    'reads the unmarked heading "%s"',
    (line) => {
      expect(readHeading(line)).toBe(line);
    },
  );

  it.each([
    'Salz',
    'Sauce',
    '200 g Mehl:',
    '**2 Eier**',
    'Butter für die Form',
    'Für die Form: Butter',
    'Für die Form etwas Butter',
    'Zum Braten Öl',
    'zum Bestreichen 1 Ei',
    '- [ ] eggs',
    '',
  ])('returns null for "%s"', (line) => {
    expect(readHeading(line)).toBeNull();
  });
});

describe('groupIngredientLines', () => {
  it('assigns each line the heading above it', () => {
    expect(groupIngredientLines(['1 Ei', 'Für den Teig:', '250 g Mehl', 'Belag', '3 Äpfel'])).toEqual([
      { text: '1 Ei', group: null },
      { text: '250 g Mehl', group: 'Für den Teig' },
      { text: '3 Äpfel', group: 'Belag' },
    ]);
  });

  it('removes blank lines, rules and bullets', () => {
    expect(groupIngredientLines([' ', '-----', '▢ 1 Ei', '•'])).toEqual([{ text: '1 Ei', group: null }]);
  });

  it('makes no group of the list title', () => {
    expect(groupIngredientLines(['Zutaten für 4 Personen', '1 Ei'])).toEqual([{ text: '1 Ei', group: null }]);
  });

  it('joins consecutive headings', () => {
    expect(groupIngredientLines(['Torte:', 'Boden:', '1 Ei'])).toEqual([{ text: '1 Ei', group: 'Torte – Boden' }]);
  });

  it('keeps a heading with no line below it as a line', () => {
    expect(groupIngredientLines(['1 Ei', 'Salz:']).map(({ text }) => text)).toEqual(['1 Ei', 'Salz']);
  });

  it('reads several uppercase lines as headings', () => {
    const groups = groupIngredientLines(['RICE', '1 cup rice', 'SAUCE', '2 limes']).map(({ group }) => group);
    expect(groups).toEqual(['RICE', 'SAUCE']);
  });

  it('keeps a single uppercase line', () => {
    expect(groupIngredientLines(['NUTELLA', '2 Bananen'])).toHaveLength(2);
  });
});
