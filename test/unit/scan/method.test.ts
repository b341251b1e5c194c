import { scanGrids } from './create-page';

const LIST = '200 g flour\n2 eggs\n\n';

it.each([
  ['full stops', '1. Whisk the eggs.\n2. Fold in the flour.'],
  ['bare numbers', '1 Whisk the eggs.\n2 Fold in the flour.'],
  ['a number column', '1   Whisk the eggs.\n2   Fold in the flour.'],
  ['step headings', 'Step 1\nWhisk the eggs.\nStep 2\nFold in the flour.'],
  ['numbers inside one paragraph', '1. Whisk the eggs. 2. Fold\nin the flour.'],
  ['bullets', '• Whisk the eggs.\n• Fold in the flour.'],
  ['large numbers that were read as bullets', '• Whisk the\n• eggs.\n• Fold in the\n• flour.'],
  ['blank lines', 'Whisk the\neggs.\n\nFold in the\nflour.'],
  ['an inline label', 'Method: Whisk the eggs.\nFold in the flour.'],
])('reads steps that are marked by %s', (_, method) => {
  expect(scanGrids(LIST + method).steps).toEqual(['Whisk the eggs.', 'Fold in the flour.']);
});

it('separates numbered steps that have no full stop', () => {
  expect(scanGrids(`${LIST}1. Eier schaumig schlagen\n2. Mehl unterheben`).steps).toEqual([
    'Eier schaumig schlagen',
    'Mehl unterheben',
  ]);
});

it('keeps a quantity that starts an unnumbered step', () => {
  const steps = ['Das Mehl sieben.', '2 Eier trennen.', '3 EL Öl erhitzen.'];
  expect(scanGrids(LIST + steps.join('\n\n')).steps).toEqual(steps);
});

it('keeps an ordinal at the start of a wrapped line', () => {
  expect(scanGrids(`${LIST}1. Den Kuchen auf der\n2. Schiene backen.`).steps).toEqual([
    'Den Kuchen auf der 2. Schiene backen.',
  ]);
});

it.each([
  ['Den Teig gründ-\nlich kneten.', 'Den Teig gründlich kneten.'],
  ['Alles bei Ober-\nund Unterhitze backen.', 'Alles bei Ober- und Unterhitze backen.'],
  ['Fry over medium-\nhigh heat.', 'Fry over medium-high heat.'],
])('resolves the hyphen in %j', (method, expected) => {
  expect(scanGrids(LIST + method).steps).toEqual([expected]);
});

it.each([
  'Schäle Möhren und Sellerie.',
  'Die Möhren werden geschält und gewürfelt.',
  'Die Filets tranchieren.',
  'Spatchcock the chicken.',
  'Microwave on high for 90 seconds.',
  'Bake for 1 hour.',
  '30 Minuten backen.',
])('starts the method at "%s"', (step) => {
  expect(scanGrids(LIST + step).steps).toEqual([step]);
});

it('takes any wording under a method label', () => {
  expect(scanGrids(`${LIST}Zubereitung\nZuerst mixen wir die Eier.`).steps).toEqual(['Zuerst mixen wir die Eier.']);
});

it('omits an introduction that contains an instruction', () => {
  const draft = scanGrids(`We make these on Sundays. Serve them hot.\n\n${LIST}Whisk the eggs.`);
  expect(draft.steps).toEqual(['Whisk the eggs.']);
});

it.each(['Tip: Use cold eggs.', 'Tip\nUse cold eggs.'])('moves %j to the notes', (tip) => {
  expect(scanGrids(`${LIST}Whisk the eggs.\n\n${tip}`)).toMatchObject({
    steps: ['Whisk the eggs.'],
    notes: expect.stringContaining('Use cold eggs.'),
  });
});

it('continues a sentence in the next column', () => {
  const draft = scanGrids(`
    200 g flour     1. Whisk the eggs      in the flour until
    2 eggs          until very pale.       it is smooth.
    50 g sugar      2. Gently fold         3. Bake it.`);
  expect(draft.steps).toEqual([
    'Whisk the eggs until very pale.',
    'Gently fold in the flour until it is smooth.',
    'Bake it.',
  ]);
});

it('continues a sentence on the next page, past the footer and the header', () => {
  const draft = scanGrids(`${LIST}1. Whisk the eggs with the\n\n\n\n41`, 'Sunday Baking\n\n\nflour.\n2. Bake it.');
  expect(draft.steps).toEqual(['Whisk the eggs with the flour.', 'Bake it.']);
});
