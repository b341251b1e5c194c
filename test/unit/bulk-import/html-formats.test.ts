import { readEntries, readOnlyRecipe } from './read-file';
import { buildPhoto, buildZip } from '../../support/build-export-file';

describe('Paprika HTML', () => {
  const EXPECTED_RECIPE = {
    title: 'Crème brûlée',
    lines: ['Custard: 1 ½ cups cream'],
    steps: ['Warm the cream.', 'Bake.'],
    servings: 6,
    prep_min: 15,
    cook_min: 60,
    source_url: 'https://example.com/creme',
    notes: 'Chill overnight.',
    nutrition: { kcal: 380, fat_g: 30 },
    tags: ['Dessert', 'French'],
    photoWidth: 24,
  };
  const INDEX_PAGE = "<html><body><ul><li class='recipe'><a href='Creme.html'>Crème brûlée</a></li></ul></body></html>";

  test('reads the older layout, which is UTF-16', async () => {
    const page = `<html><body class='hrecipe'><img src="images/A.jpg" class='photo' /><h1 class='fn'>Crème brûlée</h1>
      <p class='categories'>Dessert, French</p><span class='prepTime'>15 mins</span><span class='cookTime'>1 hour</span>
      <span class='yield'>6</span><a class='source' href='https://example.com/creme'>Example</a>
      <ul><li class='ingredient section'>Custard</li><li class='ingredient'>1 ½ cups cream</li></ul>
      <span class='instructions'><p>1. Warm the cream.<br/>2. Bake.</p></span>
      <div class='notes'><p>Chill overnight.</p></div><div class='nutrition'><p>Calories: 380<br/>Fat: 30 g</p></div>
      </body></html>`;
    const file = buildZip({
      'index.html': INDEX_PAGE,
      'Creme.html': Buffer.from(`\ufeff${page}`, 'utf16le'),
      'images/A.jpg': await buildPhoto(24, 8),
    });

    expect(await readOnlyRecipe(file)).toMatchObject(EXPECTED_RECIPE);
  });

  test('reads the layout of Paprika 3', async () => {
    const page = `<!DOCTYPE html><html><body><div class="recipe" itemscope itemtype="http://schema.org/Recipe" >
      <a href="https://example.com/a.jpg"><img src="Images/UID/A%20B.jpg" itemprop="image" class="photo"/></a>
      <h1 itemprop="name">Crème brûlée</h1><p itemprop="recipeCategory" class="categories">Dessert, French</p>
      <span itemprop="prepTime">15 min</span><span itemprop="cookTime">1 hr</span><span itemprop="recipeYield">6</span>
      <a itemprop="url" href="https://example.com/creme"><span itemprop="author">Example</span></a>
      <div class="ingredientsbox"><p itemprop="recipeIngredient">Custard:</p>
      <p itemprop="recipeIngredient"><strong>1 ½</strong> cups cream</p></div>
      <div itemprop="recipeInstructions"><p class="line">Warm
        the cream.</p><p class="line">Bake.</p></div>
      <div itemprop="comment" class="notes"><p>Chill overnight.</p></div>
      <div itemprop="nutrition" class="nutrition"><p>Calories: 380<br/>Fat: 30 g</p></div></div>
      <script>var gallery = ['<p itemprop="recipeIngredient">1 slide</p>'];</script></body></html>`;
    const file = buildZip({
      'Export/index.html': INDEX_PAGE,
      'Export/Recipes/Creme.html': page,
      'Export/Recipes/Images/UID/A B.jpg': await buildPhoto(24, 8),
    });

    expect(await readOnlyRecipe(file)).toMatchObject(EXPECTED_RECIPE);
  });
});

describe('Recipe Keeper', () => {
  const BLOCK = `<div class="recipe-details"><img src="images/a_0.jpg" class=recipe-photo />
    <h2 itemprop="name">Cr&#234;pes</h2>Gang: <span itemprop="recipeCourse">Brunch</span>
    <meta content="Sweet" itemprop="recipeCategory"><meta content="Sunday" itemprop=recipeCollection>
    <span itemprop="recipeSource"><a href="https://example.com/crepes">Example</a></span>
    <span itemprop="recipeYield">2 servings</span><meta content="PT5M" itemprop="prepTime"><meta content="PT0S" itemprop="cookTime">
    <div itemprop="recipeIngredients"><p>&#189; l milk</p><p></p><p>3 eggs</p></div>
    <div itemprop="recipeDirections"><p>1. Whisk.</p><p></p><p>2. Fry.</p></div>
    <div itemprop="recipeNotes"><p>Rest the batter.</p></div>
    <meta content="300" itemprop="recipeNutCalories"><meta content="40" itemprop="recipeNutTotalCarbohydrate"></div>`;

  test('reads every field', async () => {
    const file = buildZip({
      'recipes.html': `<html><body>${BLOCK}</body></html>`,
      'images/a_0.jpg': await buildPhoto(24, 8),
    });

    expect(await readOnlyRecipe(file)).toMatchObject({
      title: 'Crêpes',
      lines: ['½ l milk', '3 eggs'],
      steps: ['Whisk.', 'Fry.'],
      servings: 2,
      prep_min: 5,
      cook_min: null,
      source_url: 'https://example.com/crepes',
      notes: 'Rest the batter.',
      nutrition: { kcal: 300, carbs_g: 40, fat_g: null },
      tags: ['Brunch', 'Sweet', 'Sunday'],
      photoWidth: 24,
    });
  });

  test('reads every block of a page that is picked without its archive', async () => {
    expect(await readEntries(BLOCK + BLOCK.replace('Cr&#234;pes', 'Waffles'))).toMatchObject([
      { title: 'Crêpes' },
      { title: 'Waffles' },
    ]);
  });
});

test('Copy Me That: subheaders become groups and spacers are skipped', async () => {
  const page = `<!DOCTYPE html><head><meta name="copymethat_class_id_version" content="2"></head><html><body>
    <div class = "recipe"><div id = "name">
      Coleslaw
    </div><a id = "original_link" href = "https://example.com/slaw">Example</a><img class= "recipeImage" src = "images/a.jpg"/>
    <span class = "recipeCategory">side</span>
    <ul><div class = "recipeIngredient_subheader">Bowl</div><li class= "recipeIngredient">1 cabbage</li>
    <div class = "recipeIngredient_spacer"></div><li class= "recipeIngredient">2 carrots</li></ul>
    <ol><div class = "instruction_subheader">Ahead</div><li class = "instruction" value = "1">Shred.</li></ol>
    <ul><li class = "recipeNote">Keeps a day.</li></ul></div></body></html>`;

  expect(
    await readOnlyRecipe(buildZip({ 'recipes.html': page, 'images/a.jpg': await buildPhoto(24, 8) })),
  ).toMatchObject({
    title: 'Coleslaw',
    lines: ['Bowl: 1 cabbage', 'Bowl: 2 carrots'],
    steps: ['Ahead: Shred.'],
    source_url: 'https://example.com/slaw',
    notes: 'Keeps a day.',
    tags: ['side'],
    photoWidth: 24,
  });
});

describe('saved pages', () => {
  const RECIPE = {
    '@type': 'Recipe',
    name: 'Pesto',
    recipeIngredient: ['1 bunch basil'],
    image: 'https://example.com/img/pesto.jpg?w=800',
  };
  const PAGE = `<!DOCTYPE html>\n<!-- saved from url=(0025)https://example.com/pesto -->
    <html><head><script type="application/ld+json">${JSON.stringify(RECIPE)}</script></head><body></body></html>`;

  test('takes the address and the photo that the browser saved', async () => {
    const file = buildZip({
      'Pesto.html': PAGE,
      'Pesto_files/pesto.jpg': await buildPhoto(24, 8),
      'Pesto_files/frame.html': '<html></html>',
    });

    expect(await readOnlyRecipe(file)).toMatchObject({
      title: 'Pesto',
      source_url: 'https://example.com/pesto',
      photoWidth: 24,
    });
  });

  test('lists a page without a recipe', async () => {
    const entries = await readEntries(buildZip({ 'Pesto.html': PAGE, 'Timetable.html': '<html><p>Trains</p></html>' }));

    expect(entries[1]).toMatchObject({ title: 'Timetable.html', reason: 'no_content' });
  });
});
