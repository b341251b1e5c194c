import { buildScanDraft } from '@functions/scan/extraction/build-scan-draft';

import { createPage, scanGrids, scanIngredientTexts } from './create-page';

describe('columns', () => {
  const grid = `
    200 g flour, sifted    2 eggs
    100 ml warm milk       1 lemon
    50 g caster sugar      3 apples
    80 g butter, melted    1 tsp cinnamon`;
  const expected = [
    ...['200 g flour, sifted', '100 ml warm milk', '50 g caster sugar', '80 g butter, melted'],
    ...['2 eggs', '1 lemon', '3 apples', '1 tsp cinnamon'],
  ];

  it('reads the left column before the right', () => {
    expect(scanIngredientTexts(grid)).toEqual(expected);
  });

  it('follows a gutter that leans', () => {
    expect(buildScanDraft([createPage(grid, 0.1)]).ingredients.map(({ text }) => text)).toEqual(expected);
  });

  it('separates columns that were detected as one line', () => {
    const cells = createPage(grid).reverse();
    const mergedRows = cells.flatMap((cell, index) =>
      index % 2 === 0 ? { ...cell, words: cells.slice(index, index + 2).flatMap(({ words }) => words) } : [],
    );
    expect(buildScanDraft([mergedRows]).ingredients.map(({ text }) => text)).toEqual(expected);
  });

  it('joins a quantity column to its names', () => {
    expect(
      scanIngredientTexts(`
          250 g    Mehl
        1 große    Zwiebel
                   Salz
          etwas    Muskat
              3    Eier`),
    ).toEqual(['250 g Mehl', '1 große Zwiebel', 'Salz', 'etwas Muskat', '3 Eier']);
  });

  it('joins amounts at the right edge to their names', () => {
    expect(
      scanIngredientTexts(`
        Zutaten
        Mehl                         250 g
        Milch                       125 ml`),
    ).toEqual(['Mehl 250 g', 'Milch 125 ml']);
  });
});

describe('wrapped items', () => {
  it.each([
    ['a hanging indent', '2 large onions, sliced', '  paper thin', '2 large onions, sliced paper thin'],
    ['an open bracket', '1 Dose Tomaten (Inhalt', '400 g)', '1 Dose Tomaten (Inhalt 400 g)'],
    ['a final conjunction', '150 g crème fraîche or', 'yogurt', '150 g crème fraîche or yogurt'],
    ['a divided name', '2 large cans of black', 'beans', '2 large cans of black beans'],
    ['a hyphenated word', '200 g gemahlene Hasel-', 'nüsse', '200 g gemahlene Haselnüsse'],
    ['a preparation', '3 large carrots, peeled', 'and grated', '3 large carrots, peeled and grated'],
  ])('joins lines across %s', (_, firstLine, secondLine, expected) => {
    const grid = ['100 g butter', firstLine, secondLine, '2 tsp salt'].join('\n');
    expect(scanIngredientTexts(grid)).toEqual(['100 g butter', expected, '2 tsp salt']);
  });

  it('keeps an item without an amount apart from the long line above it', () => {
    const lines = ['2 eggs', '4 tablespoons olive oil', 'black pepper'];
    expect(scanIngredientTexts(lines.join('\n'))).toEqual(lines);
  });
});

describe('lists set as a paragraph', () => {
  it('splits at bullets', () => {
    expect(
      scanIngredientTexts(`
        Zutaten: 500 g rote
        Linsen • 2 Möhren • 1
        EL Öl • Salz`),
    ).toEqual(['500 g rote Linsen', '2 Möhren', '1 EL Öl', 'Salz']);
  });

  it('splits at a bar that was read as a letter', () => {
    expect(scanIngredientTexts('500 g Linsen | 2 Möhren l 1 l Brühe | Salz')).toEqual([
      '500 g Linsen',
      '2 Möhren',
      '1 l Brühe',
      'Salz',
    ]);
  });

  it('splits at the commas that start an ingredient', () => {
    expect(
      scanIngredientTexts(`
        300 g rice, 1 onion, diced, 2
        tbsp butter, 1 lemon, salt`),
    ).toEqual(['300 g rice', '1 onion, diced', '2 tbsp butter', '1 lemon', 'salt']);
  });
});

it('turns headings into groups', () => {
  const { ingredients } = scanGrids(`
    Für den Teig
    200 g Mehl
    100 g Butter

    Für die Füllung
    500 g Quark`);
  expect(ingredients.map(({ group }) => group)).toEqual(['Für den Teig', 'Für den Teig', 'Für die Füllung']);
});

it('gives each ingredient its aisle', () => {
  expect(scanGrids('2 onions\n200 ml milk').ingredients.map(({ aisle }) => aisle)).toEqual(['produce', 'dairy_eggs']);
});

it('keeps an unknown food at the start of a list', () => {
  const lines = ['2 zorblets', '200 g flour', '3 eggs'];
  expect(scanIngredientTexts(lines.join('\n'))).toEqual(lines);
});

it('reads the lines that two screenshots share only once', () => {
  const { ingredients } = scanGrids('3 bananas\n100 g sugar\n2 eggs', '100 g sugar\n2 eggs\n200 g flour');
  expect(ingredients.map(({ text }) => text)).toEqual(['3 bananas', '100 g sugar', '2 eggs', '200 g flour']);
});

it('keeps an ingredient that groups on two pages both list', () => {
  const { ingredients } = scanGrids('200 g Mehl\n2 Eier', 'Für den Belag\n2 Eier\n500 g Quark');
  expect(ingredients.filter(({ text }) => text === '2 Eier')).toHaveLength(2);
});

it('keeps a number after a comma in its item', () => {
  const lines = ['4 limes, 2 halved', '3 eggs, 1 separated', '200 g flour'];
  expect(scanIngredientTexts(lines.join('\n'))).toEqual(lines);
});

it('does not take a word that starts like "minutes" for a duration', () => {
  const lines = ['200 g all-purpose flour,', '2 mini zorblets', '3 eggs'];
  expect(scanIngredientTexts(lines.join('\n'))).toContain('2 mini zorblets');
});

it('reads a numbered list', () => {
  expect(scanIngredientTexts('Ingredients\n1. 200 g flour\n2. 3 eggs')).toEqual(['200 g flour', '3 eggs']);
});

it('splits two foods that share a line', () => {
  expect(scanIngredientTexts('200 g Mehl\nSalz | Pfeffer\n3 Eier')).toEqual([
    '200 g Mehl',
    'Salz',
    'Pfeffer',
    '3 Eier',
  ]);
});

it('reads a group that follows the steps', () => {
  const grid = '200 g flour\n3 eggs\n\nWhisk the eggs with the flour.\n\nTo serve\nMaple syrup';
  expect(scanIngredientTexts(grid)).toEqual(['200 g flour', '3 eggs', 'Maple syrup']);
});

it('omits a list of tools', () => {
  expect(
    scanIngredientTexts(`
      Equipment
      1 loaf tin

      Ingredients
      200 g flour
      3 eggs`),
  ).toEqual(['200 g flour', '3 eggs']);
});

it('omits a footer that starts with the page number', () => {
  expect(scanIngredientTexts('200 g Mehl\n3 Eier\n\n\n\n12 Brot und Kuchen')).toEqual(['200 g Mehl', '3 Eier']);
});

describe('a recipe without a list', () => {
  it('finds English ingredients in the prose', () => {
    expect(
      scanIngredientTexts(`
        Melt two tablespoons butter and add one onion finely chopped.
        Cook five minutes, stir the butter and season with salt.`),
    ).toEqual(['two tablespoons butter', 'one onion finely chopped', 'salt']);
  });

  it('finds German ingredients in the prose', () => {
    expect(
      scanIngredientTexts(`
        Zuerst verrührt man 250 g Quark mit zwei Eiern und gibt
        nach 10 Minuten etwas Zucker dazu.`),
    ).toEqual(['250 g Quark', 'zwei Eiern', 'etwas Zucker']);
  });

  it('marks what it finds as doubtful', () => {
    expect(scanGrids('Boil 200 g rice until tender.').ingredients).toMatchObject([{ is_doubtful: true }]);
  });
});
