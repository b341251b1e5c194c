import { readRecipePage } from '../read-recipe-page';

const LINES = ['200 g flour', '300 ml milk', '2 eggs', 'salt'];
const STEPS = ['Whisk everything into a smooth batter.', 'Fry thin pancakes on both sides.'];
const LIST = `<ul><li>${LINES.join('<li>')}</ul>`;
const INGREDIENTS = `<h2>Ingredients</h2>${LIST}`;
const METHOD = `<h2>Method</h2><ol><li>${STEPS.join('<li>')}</ol>`;
const PARAGRAPHS = `<p>${STEPS.join('</p><p>')}</p>`;

function readDraft(html: string) {
  return readRecipePage(Buffer.from(html), { url: null })?.draft;
}

describe('the ingredients of a page without structured data', () => {
  const cells = [
    ['200 g', 'flour'],
    ['300 ml', 'milk'],
    ['2', 'eggs'],
    ['', 'salt'],
  ];
  const renderCells = (rowTag: string, cellTag: string) =>
    cells
      .map((row) => `<${rowTag}>${row.map((cell) => `<${cellTag}>${cell}</${cellTag}>`).join('')}</${rowTag}>`)
      .join('');

  it.each([
    ['a labelled list', INGREDIENTS],
    ['a list without a label', LIST + PARAGRAPHS],
    ['the lines of a paragraph', `<p><b>Zutaten für 4 Personen:</b><br>${LINES.join('<br>')}</p>${PARAGRAPHS}`],
    ['a comma-separated paragraph', `<p>Zutaten: ${LINES.join(', ')}</p>`],
    ['the lines of a heading element', `<h4>Ingredients</h4><h5>${LINES.join('<br>')}</h5>`],
    ['a table', `<h2>Zutaten</h2><table>${renderCells('tr', 'td')}</table>`],
    ['the lines of a table cell', `<h2>Zutaten</h2><table><tr><td>${LINES.join('<br>')}</table>`],
    ['a grid', `<h2>Zutaten</h2>${renderCells('div', 'div')}`],
    ['adjacent inline elements', `<h2>Zutaten</h2><ul>${renderCells('li', 'span')}</ul>`],
    ['a list with controls', `<h2>You’ll need</h2><ul><li>${LINES.join('<button>Buy</button><li>')}</ul>`],
    ['a list that is repeated in other units', INGREDIENTS + LIST.replace('200 g', '7 oz')],
    ['a list after a menu', `<ul><li><a href="/">Milk</a><li><a href="/">Rice</a></ul>${INGREDIENTS}`],
    ['a list before the equipment', `${INGREDIENTS}<h2>Tools you’ll need</h2><ul><li>1 whisk</ul>`],
  ])('are read from %s', (_description, html) => {
    expect(readDraft(html)?.ingredients.map(({ text }) => text)).toEqual(LINES);
  });

  it('keep amounts that follow their foods in a grid without rows', () => {
    const html = '<h2>Zutaten</h2><div><p>Mehl<p>200 g<p>Milch<p>300 ml</div>';
    expect(readDraft(html)?.ingredients.map(({ text }) => text)).toEqual(['Mehl 200 g', 'Milch 300 ml']);
  });

  it('keep two groups that have the same foods', () => {
    expect(readDraft(`<h2>Ingredients</h2><h3>Base</h3>${LIST}<h3>Topping</h3>${LIST}`)?.ingredients).toHaveLength(8);
  });

  it('continue after a line that is written as a sentence', () => {
    const html = '<h2>Ingredients</h2><p>200 g flour<br>300 ml milk<br>Butter, melted and left to cool.<br>2 eggs</p>';
    expect(readDraft(html)?.ingredients).toHaveLength(4);
  });

  it('keep their group headings', () => {
    const html = '<h2>Zutaten</h2><h3>Teig</h3><ul><li>200 g Mehl</ul><h3>Guss</h3><ul><li>100 g Zucker</ul>';
    expect(readDraft(html)?.ingredients).toEqual([
      { text: '200 g Mehl', group: 'Teig' },
      { text: '100 g Zucker', group: 'Guss' },
    ]);
  });
});

describe('the steps of a page without structured data', () => {
  it.each([
    ['a labelled list', INGREDIENTS + METHOD],
    ['a list before the ingredients', METHOD + INGREDIENTS],
    ['the second of two tabs', `<ul><li>Ingredients<li>Method</ul>${LIST}${PARAGRAPHS}`],
    ['labelled paragraphs', `${INGREDIENTS}<p><b>So geht’s:</b></p>${PARAGRAPHS}`],
    ['paragraphs without a label', INGREDIENTS + PARAGRAPHS],
    ['a list before further text', `${INGREDIENTS}${METHOD}<p>Thank you for reading this blog.</p>`],
    ['paragraphs before notes', `${INGREDIENTS}${PARAGRAPHS}<h3>Notes</h3><p>They keep for two days.</p>`],
    ['paragraphs before another topic', `${INGREDIENTS}${PARAGRAPHS}<h2>About us</h2><p>We like to cook at home.</p>`],
  ])('are read from %s', (_description, html) => {
    expect(readDraft(html)?.steps).toEqual(STEPS);
  });

  it('are read from short phrases directly under the label', () => {
    const html = `${INGREDIENTS}<p>Zubereitung</p><p>– Alles glatt rühren<br>– Dünn ausbacken</p>`;
    expect(readDraft(html)?.steps).toEqual(['Alles glatt rühren', 'Dünn ausbacken']);
  });
});

describe('the other fields of a page without structured data', () => {
  it.each([
    ['the main heading', '<h1><a href="/">Example Kitchen</a></h1><h1>Pancakes</h1>'],
    ["the document's title", '<title>Pancakes | Example Kitchen</title>'],
    ['the only heading', '<h2>Pancakes</h2>'],
  ])('include a title from %s', (_description, header) => {
    expect(readDraft(header + INGREDIENTS)?.title).toBe('Pancakes');
  });

  it.each([
    '<p>Serves 4 | Prep time: 10 mins | Cook time: 1 hr 5 mins</p>',
    '<dl><dt>Portionen<dd>4<dt>Arbeitszeit<dd>ca. 10 Min.<dt>Backzeit<dd>1 Std. 5 Min.</dl>',
  ])('include the servings and times of %s', (facts) => {
    expect(readDraft(facts + INGREDIENTS)).toMatchObject({ servings: 4, prep_min: 10, cook_min: 65 });
  });

  it('include labelled nutrition', () => {
    const html = `${INGREDIENTS}<h2>Nutrition</h2><ul><li>240 kcal<li>9 g protein<li>5 g fat<li>39 g carbs</ul>`;
    expect(readDraft(html)?.nutrition).toEqual({ kcal: 240, protein_g: 9, fat_g: 5, carbs_g: 39 });
  });
});

describe('a page without a recipe', () => {
  it.each([
    ['an empty page', ''],
    ['a list of materials', '<ul><li>5 kg cement<li>2 l primer<li>1 box screws</ul><p>Mix the cement in a bucket.'],
    ['an error page', '<h1>Access denied</h1><p>Please confirm that you are a human.</p>'],
    [
      'a manual',
      '<h2>You will need</h2><ul><li>4 screws<li>2 m cable<li>30 cm wire</ul><h2>Steps</h2><p>Drill four holes in the wall.',
    ],
    [
      'a product page',
      '<h2>Ingredients</h2><p>Water, sugar, salt</p><h2>Directions</h2><p>Shake the bottle well before use.',
    ],
    [
      'a recipe index',
      '<h2>Ingredients</h2><ul><li><a href="/1">Eggs</a><li><a href="/2">Milk</a><li><a href="/3">Rice</a></ul>',
    ],
    [
      'a list of articles',
      '<ul><li>10 ways with eggs<li>5 minute rice<li>20 best soups</ul><p>We add new articles every week.',
    ],
    ['a shop', '<ul><li><a href="/1">1 kg flour</a><li><a href="/2">1 l milk</a><li><a href="/3">500 g rice</a></ul>'],
    ['a nutrition table', '<ul><li>12 g protein<li>5 g fat<li>39 g carbs<li>2 g sugar<li>1 g salt</ul>'],
    ['a conversion table', '<table><tr><td>1 cup<td>240 ml<tr><td>1 tbsp<td>15 ml<tr><td>1 tsp<td>5 ml</table>'],
  ])('gives no draft for %s', (_description, html) => {
    expect(readDraft(html)).toBeUndefined();
  });
});
