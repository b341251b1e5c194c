import sharp from 'sharp';

const PAGE_SIZE = { width: 1000, height: 1300 };
const MARGIN = 90;
const BLOCK_SPACING = 28;

const FONTS = {
  title: {
    font: 'Fraunces 46',
    fontfile: require.resolve('@expo-google-fonts/fraunces/400Regular/Fraunces_400Regular.ttf'),
  },
  body: { font: 'Inter 25', fontfile: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf') },
};

const RECIPE = {
  title: 'Leek and Potato Soup',
  ingredients: [
    '2 tablespoons butter',
    '3 leeks, thinly sliced',
    '500 g potatoes',
    '750 ml vegetable stock',
    '½ teaspoon salt',
    '¼ cup cream',
    'Black pepper',
  ],
  steps: [
    'Melt the butter in a large pot and cook the leeks over low heat until they are soft but not brown.',
    'Peel and dice the potatoes, then add them with the stock and the salt.',
    'Simmer for 20 minutes, until the potatoes fall apart when pressed with a spoon.',
    'Blend the soup, stir in the cream and season with pepper.',
  ],
};

interface TextBlock {
  text: string;
  style?: keyof typeof FONTS;
}

async function renderPage(blocks: TextBlock[], skewDegrees: number): Promise<Buffer> {
  const layers = [];
  let top = MARGIN;
  for (const { text, style = 'body' } of blocks) {
    const textOptions = { ...FONTS[style], text, width: PAGE_SIZE.width - 2 * MARGIN, spacing: 8, rgba: true };
    const { data, info } = await sharp({ text: textOptions }).png().toBuffer({ resolveWithObject: true });
    layers.push({ input: data, left: MARGIN, top });
    top += info.height + BLOCK_SPACING;
  }

  const paper = sharp({ create: { ...PAGE_SIZE, channels: 3, background: '#f7f2e6' } });
  const page = await paper.composite(layers).png().toBuffer();
  return sharp(page).rotate(skewDegrees, { background: '#6b5238' }).jpeg().toBuffer();
}

/** Renders one recipe for four as two JPEG pages, each turned as in a careless photo. */
export async function renderSkewedRecipePages(): Promise<{ images: Buffer[]; expected: typeof RECIPE }> {
  const steps = RECIPE.steps.map((step, index) => ({ text: `${index + 1}. ${step}` }));
  const firstPage: TextBlock[] = [
    { text: RECIPE.title, style: 'title' },
    { text: 'This is the soup we eat all through the winter.' },
    { text: 'Serves 4' },
    { text: RECIPE.ingredients.join('\n') },
    ...steps.slice(0, 2),
  ];
  const secondPage = [...steps.slice(2), { text: 'Tip: The soup keeps for three days in the fridge.' }];
  return { images: [await renderPage(firstPage, 7), await renderPage(secondPage, -9)], expected: RECIPE };
}
