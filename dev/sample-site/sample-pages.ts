import { groupBy } from '@core/collections';

import type { SampleRecipe } from './sample-recipes';

const LABELS = {
  de: { servings: 'Portionen', ingredients: 'Zutaten', steps: 'Zubereitung', index: 'Alle Rezepte' },
  en: { servings: 'servings', ingredients: 'Ingredients', steps: 'Method', index: 'All recipes' },
};

const STYLE_SHEET = `
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; font: 1.05rem/1.6 Georgia, serif; color: #2b2622 }
  img { width: 100%; border-radius: 0.5rem }
  a { color: #8a3b12 }
  nav { display: grid; grid-template-columns: repeat(auto-fill, minmax(13rem, 1fr)); gap: 1.5rem }`;

// The sample recipes are constants without markup characters, so their text is inserted unescaped.
function renderDocument(language: string, title: string, body: string): string {
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${STYLE_SHEET}</style>
</head>
<body>${body}</body>
</html>`;
}

function renderListItems(texts: string[]): string {
  return texts.map((text) => `<li>${text}</li>`).join('');
}

function buildJsonLd({ slug, draft }: SampleRecipe) {
  return {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: draft.title,
    image: `/photos/${slug}.jpg`,
    recipeYield: draft.servings,
    prepTime: `PT${draft.prep_min}M`,
    cookTime: `PT${draft.cook_min}M`,
    recipeIngredient: draft.ingredients.map(({ text }) => text),
    recipeInstructions: draft.steps.map((text) => ({ '@type': 'HowToStep', text })),
    nutrition: draft.nutrition && {
      '@type': 'NutritionInformation',
      calories: `${draft.nutrition.kcal} kcal`,
      proteinContent: `${draft.nutrition.protein_g} g`,
      fatContent: `${draft.nutrition.fat_g} g`,
      carbohydrateContent: `${draft.nutrition.carbs_g} g`,
    },
  };
}

export function renderRecipePage(recipe: SampleRecipe): string {
  const { slug, language, draft } = recipe;
  const labels = LABELS[language];
  const ingredientLists = [...groupBy(draft.ingredients, ({ group }) => group)].map(
    ([group, ingredients]) =>
      `${group ? `<h3>${group}</h3>` : ''}<ul>${renderListItems(ingredients.map(({ text }) => text))}</ul>`,
  );
  const body = `
  <script type="application/ld+json">${JSON.stringify(buildJsonLd(recipe))}</script>
  <a href="/">${labels.index}</a>
  <h1>${draft.title}</h1>
  <img src="/photos/${slug}.jpg" alt="">
  <p>${draft.servings} ${labels.servings}</p>
  <h2>${labels.ingredients}</h2>
  ${ingredientLists.join('')}
  <h2>${labels.steps}</h2>
  <ol>${renderListItems(draft.steps)}</ol>`;
  return renderDocument(language, draft.title, body);
}

export function renderIndexPage(recipes: SampleRecipe[]): string {
  const links = recipes.map(
    ({ slug, draft }) => `<a href="/recipes/${slug}"><img src="/photos/${slug}.jpg" alt="">${draft.title}</a>`,
  );
  const body = `
  <h1>Sample recipes</h1>
  <p>Open a recipe, copy its address and import it in Korbello.</p>
  <nav>${links.join('')}</nav>`;
  return renderDocument('en', 'Sample recipes', body);
}
