import { truncateText } from '@core/text';
import { identifyFood } from '@domain/foods/identify-food';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import { listPurchases } from '@domain/ingredients/purchases';
import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import { EMPTY_DRAFT, type DraftIngredient, type RecipeDraft } from '@domain/recipes/recipe-draft';

import { isFactLine } from './facts';
import { findIngredientLists } from './find-lists';
import { findOtherTitles, findTitleLines, formatTitle } from './find-title';
import { findProseIngredients } from './prose-ingredients';
import { readIngredients } from './read-ingredients';
import { readMethod } from './read-method';
import { endsSentence, hasCookingVerb } from './wording';
import { findLabelledFacts } from '../../drafts/labelled-facts';
import { parseNutritionText } from '../../drafts/nutrition';
import { arrangePage } from '../layout/arrange-page';
import { joinPages } from '../layout/join-pages';
import { joinWords, splitIntoRuns, unwrapLines, type TextLine } from '../layout/text-line';
import type { RecognizedLine } from '../page-recognizer';

function readBody(lines: TextLine[]) {
  const lists = findIngredientLists(lines);
  const listLines = new Set(lists.flat());
  return { ingredients: readIngredients(lists), ...readMethod(lines.filter((line) => !listLines.has(line))) };
}

function isWholeRecipe(lines: TextLine[]): boolean {
  const { ingredients, steps } = readBody(lines);
  return ingredients.length > 0 && steps.length > 0;
}

/** A page may also show the end of the previous recipe above the title, and further recipes after this one. */
function removeOtherRecipes(lines: TextLine[], titleLines: TextLine[]): TextLine[] {
  const [title] = titleLines;
  if (!title) return lines;

  const titleIndex = lines.indexOf(title);
  const otherTitles = findOtherTitles(lines, titleLines);
  const [, ...laterSections] = splitIntoRuns(lines.slice(titleIndex), (line) => otherTitles.includes(line));
  const nextTitle = laterSections.find((section) => readBody(section).ingredients.length > 0)?.[0];
  const ownLines = lines.slice(titleIndex, nextTitle && lines.indexOf(nextTitle));
  if (!isWholeRecipe(ownLines)) return lines;

  const isBesideTitle = (line: TextLine) => line.pageIndex !== title.pageIndex || line.right < title.left;
  const isOwnFact = (line: TextLine) =>
    isFactLine(line.text) && !lines.slice(0, titleIndex).some(({ text }) => endsSentence(text));
  return [...lines.slice(0, titleIndex).filter((line) => isBesideTitle(line) || isOwnFact(line)), ...ownLines];
}

/** Returns the text of each line, where a final number stays with the word after it: "für 4 | Personen". */
function listFactTexts(lines: TextLine[]): string[] {
  const continuesNumber = (line: TextLine, previous: TextLine) => /\d$/.test(previous.text) && /^\D+$/.test(line.text);
  return splitIntoRuns(lines, (line, previous) => !continuesNumber(line, previous))
    .map(unwrapLines)
    .map(joinWords);
}

function addAisle(ingredient: DraftIngredient): DraftIngredient {
  const [purchase] = listPurchases(parseIngredientLine(ingredient.text));
  return { ...ingredient, aisle: purchase ? identifyFood(purchase.name).aisle : null };
}

/** Builds the draft of the one recipe on `pages`. Pages that hold no recipe give the empty draft. */
export function buildScanDraft(pages: RecognizedLine[][]): RecipeDraft {
  const pageLines = joinPages(pages.map(arrangePage));
  const titleLines = findTitleLines(pageLines, new Set(findIngredientLists(pageLines).flat()));
  const lines = removeOtherRecipes(pageLines, titleLines).filter((line) => !titleLines.includes(line));
  const { ingredients: listedIngredients, steps, notes, nutritionText } = readBody(lines);

  // An ingredient that is picked out of a sentence is a guess, so each one is marked for review.
  const ingredients =
    listedIngredients.length > 0
      ? listedIngredients
      : findProseIngredients(steps).map((text) => ({ text, group: null, is_doubtful: true }));
  if (ingredients.length === 0 && !steps.some(hasCookingVerb)) return EMPTY_DRAFT;

  return {
    ...EMPTY_DRAFT,
    ...findLabelledFacts(listFactTexts(lines)),
    title: truncateText(formatTitle(titleLines), RECIPE_LIMITS.titleLength),
    ingredients: ingredients.map(addAisle),
    steps,
    notes: notes.join('\n\n') || null,
    nutrition: parseNutritionText(nutritionText),
  };
}
