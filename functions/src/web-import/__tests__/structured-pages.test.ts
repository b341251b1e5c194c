import { readRecipePage } from '../read-recipe-page';

const PAGE_URL = 'https://example.com/recipes/pancakes';
const RECIPE = {
  '@type': 'Recipe',
  name: 'Pancakes',
  image: 'pancakes.jpg',
  recipeYield: 4,
  recipeIngredient: ['200 g flour', '2 eggs', '100 g blueberries'],
  recipeInstructions: ['Whisk the batter.', 'Fry it.'],
};

function renderScript(json: string): string {
  return `<script type="application/ld+json">${json}</script>`;
}

function renderJsonLd(properties: object = {}): string {
  return renderScript(JSON.stringify({ ...RECIPE, ...properties }));
}

function readPage(html: string, url: string | null = PAGE_URL) {
  return readRecipePage(Buffer.from(html), { url });
}

function readIngredientLines(html: string) {
  return readPage(html)?.draft.ingredients.map(({ text }) => text);
}

describe('a page with JSON-LD', () => {
  const json = JSON.stringify(RECIPE);

  it.each([
    ['a trailing comma', renderScript(json.replace(/}$/, ',}'))],
    ['a trailing semicolon', renderScript(`${json};`)],
    ['control characters in a string', renderScript(json.replace('2 eggs', '2\n\u000beggs'))],
    ['CDATA markers', renderScript(`//<![CDATA[\n${json}\n//]]>`)],
    ['an unquoted upper-case type', `<SCRIPT TYPE=APPLICATION/LD+JSON>${json}</SCRIPT>`],
    ['an escaped type', `<script type="application/ld&#x2B;json">${json}</script>`],
    ['an unreadable script before it', renderScript('{"Recipe"::}}{') + renderScript(json)],
    ['a teaser before it', renderScript('{"@type":"Recipe","name":"Waffles"}') + renderScript(json)],
  ])('is read despite %s', (_description, html) => {
    expect(readIngredientLines(html)).toEqual(RECIPE.recipeIngredient);
  });

  it('takes no keywords as tags', () => {
    expect(readPage(renderJsonLd({ keywords: 'best pancakes' }))?.draft.tags).toEqual([]);
  });

  it('gives a partial draft if it has steps only', () => {
    const draft = readPage(renderJsonLd({ recipeIngredient: [] }))?.draft;
    expect(draft).toMatchObject({ ingredients: [], steps: RECIPE.recipeInstructions });
  });

  it('gives null if it has neither ingredients nor steps', () => {
    expect(readPage(renderJsonLd({ recipeIngredient: [], recipeInstructions: [] }))).toBeNull();
  });

  it('takes missing steps from the visible text', () => {
    const html = `${renderJsonLd({ recipeInstructions: [] })}<h2>Method</h2><p>Whisk everything and fry it.</p>`;
    expect(readPage(html)?.draft.steps).toEqual(['Whisk everything and fry it.']);
  });

  it('takes missing amounts from the visible text', () => {
    const list = '<h2>Ingredients</h2><ul><li>200 g flour<li>300 ml milk</ul>';
    const html = renderJsonLd({ recipeIngredient: ['flour', 'milk'] }) + list;
    expect(readIngredientLines(html)).toEqual(['200 g flour', '300 ml milk']);
  });
});

describe('ingredient groups', () => {
  function readGroups(body: string) {
    return readPage(renderJsonLd() + body)?.draft.ingredients.map(({ group }) => group);
  }

  it('come from the headings of the visible list', () => {
    const body = '<h3>Batter</h3><ul><li>200 g flour<li>2 eggs</ul><p><b>On top:</b><ul><li>100 g blueberries</ul>';
    expect(readGroups(body)).toEqual(['Batter', 'Batter', 'On top']);
  });

  it('do not include the section label', () => {
    const body = '<h3>Ingredients</h3><ul><li>200 g flour<li>2 eggs</ul><h3>On top</h3><ul><li>100 g blueberries</ul>';
    expect(readGroups(body)).toEqual([null, null, 'On top']);
  });

  it('do not include a single heading above the whole list', () => {
    expect(readGroups('<h3>Pancakes</h3><ul><li>200 g flour<li>2 eggs<li>100 g blueberries</ul>')).toEqual([
      null,
      null,
      null,
    ]);
  });
});

describe('a page with microdata', () => {
  const properties = `
    <meta itemprop="recipeYield" content="4"><time itemprop="prepTime" datetime="PT10M">a moment</time>
    <ul><li itemprop="recipeIngredient"><b>200 g</b> flour<li itemprop="recipeIngredient">2 eggs</ul>
    <div itemprop="recipeInstructions"><h2>Method</h2><p>Whisk the batter.<p>Fry it.</div>
    <div itemprop="nutrition" itemscope><span itemprop="calories">240 kcal</span></div>`;
  const html = `<article itemscope itemtype="https://schema.org/Recipe">
    <p itemprop="publisher" itemscope><span itemprop="name">Example Kitchen</span></p>
    <h2 itemprop="name">Pancakes</h2>${properties}</article>`;

  it('gives every property', () => {
    expect(readPage(html)?.draft).toMatchObject({
      servings: 4,
      prep_min: 10,
      ingredients: [{ text: '200 g flour' }, { text: '2 eggs' }],
      steps: RECIPE.recipeInstructions,
      nutrition: { kcal: 240 },
    });
  });

  it("does not take a nested item's name as the title", () => {
    expect(readPage(html)?.draft.title).toBe('Pancakes');
  });

  it('is read without a recipe scope', () => {
    expect(readIngredientLines(properties)).toEqual(['200 g flour', '2 eggs']);
  });
});

describe('the image URL', () => {
  it("is resolved against the page's URL", () => {
    expect(readPage(renderJsonLd())?.imageUrl).toBe('https://example.com/recipes/pancakes.jpg');
  });

  it('stays relative for a saved file', () => {
    expect(readPage(renderJsonLd(), null)?.imageUrl).toBe('pancakes.jpg');
  });

  it('falls back to the Open Graph image', () => {
    const html = `<meta property="og:image" content="/share.jpg">${renderJsonLd({ image: { '@id': '#photo' } })}`;
    expect(readPage(html)?.imageUrl).toBe('https://example.com/share.jpg');
  });

  it('is null for a scheme other than http and https', () => {
    expect(readPage(renderJsonLd({ image: 'data:image/gif;base64,AA==' }))?.imageUrl).toBeNull();
  });
});

describe('the charset', () => {
  const html = renderJsonLd({ name: 'Grießklöße' });

  it.each([
    ['defaults to UTF-8', Buffer.from(html), undefined],
    ['comes from a byte order mark', Buffer.from(`\ufeff${html}`, 'utf16le'), undefined],
    ['comes from the page', Buffer.from(`<meta charset="iso-8859-1">${html}`, 'latin1'), undefined],
    ['comes from the response first', Buffer.from(`<meta charset="utf-8">${html}`, 'latin1'), 'iso-8859-1'],
    ['is ignored if unknown', Buffer.from(html), 'no-such-charset'],
  ])('%s', (_description, bytes, charset) => {
    expect(readRecipePage(bytes, { url: PAGE_URL, charset })?.draft.title).toBe('Grießklöße');
  });
});
