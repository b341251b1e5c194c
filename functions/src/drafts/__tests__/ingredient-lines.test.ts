import { listIngredientLines, removeTemplateArtefacts } from '../ingredient-lines';

describe('listIngredientLines', () => {
  it.each([
    ['a list', ['200 g flour', '', '2 eggs']],
    ['nested lists', [['200 g flour'], [['2 eggs']]]],
    ['one text', '200 g flour\n2 eggs'],
    ['one HTML text in a list', ['200 g flour<br>2 eggs']],
    ['an entry with a stray line break', ['200 g \r\nflour', '2 eggs']],
    [
      'objects with separate amounts',
      [
        { value: 200, unitText: 'g', name: 'flour' },
        { amount: '2', name: 'eggs' },
      ],
    ],
    ['objects with whole lines', [{ text: '200 g flour' }, { amount: 2, name: '2 eggs' }]],
  ])('reads %s', (_description, value) => {
    expect(listIngredientLines(value)).toEqual(['200 g flour', '2 eggs']);
  });

  it('splits a comma-separated text between foods only', () => {
    expect(listIngredientLines('1,5 l milk, 1 onion, diced, salt')).toEqual(['1,5 l milk', '1 onion, diced', 'salt']);
  });

  it("makes a nested list's name a heading", () => {
    expect(listIngredientLines({ name: 'Dough', itemListElement: ['2 eggs'] })).toEqual(['Dough:', '2 eggs']);
  });
});

describe('removeTemplateArtefacts', () => {
  it.each([
    ['▢ 1 onion', '1 onion'],
    ['1 onion (, diced)', '1 onion, diced'],
    ['1 onion ((red (or white)))', '1 onion (red (or white))'],
    ['1 onion ()', '1 onion'],
    ['1 onion , diced', '1 onion, diced'],
    ['500.0 g flour', '500 g flour'],
    ['0.33333334 cup milk', '0.33 cup milk'],
    ['0 Salz', 'Salz'],
    ['200 g g Feta', '200 g Feta'],
  ])('converts %j to %j', (line, expectedLine) => {
    expect(removeTemplateArtefacts(line)).toBe(expectedLine);
  });

  it.each(['1.000 g Mehl', '0,5 l Milch', '1 cup milk ((whole) or (oat))'])('keeps %j', (line) => {
    expect(removeTemplateArtefacts(line)).toBe(line);
  });
});
