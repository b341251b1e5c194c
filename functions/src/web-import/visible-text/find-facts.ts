import type { RecipeDraft } from '@domain/recipes/recipe-draft';

import type { PageRow } from './page-rows';
import { findLabelledFacts } from '../../drafts/labelled-facts';
import { parseNutritionText } from '../../drafts/nutrition';

const MAX_NUTRITION_ROW_COUNT = 30;

type RecipeFacts = Pick<RecipeDraft, 'servings' | 'prep_min' | 'cook_min' | 'nutrition'>;

function findNutrition(rows: PageRow[]): RecipeFacts['nutrition'] {
  const labelIndex = rows.findLastIndex(({ label }) => label === 'nutrition');
  if (labelIndex < 0) return null;
  const nearbyRows = rows.slice(labelIndex, labelIndex + MAX_NUTRITION_ROW_COUNT);
  const endIndex = nearbyRows.findIndex(({ label }) => label !== null && label !== 'nutrition');
  return parseNutritionText(
    nearbyRows
      .slice(0, endIndex < 0 ? undefined : endIndex)
      .map(({ text }) => text)
      .join('\n'),
  );
}

/** Finds the servings, times and nutrition that `rows` state with a label. */
export function findFacts(rows: PageRow[]): RecipeFacts {
  const lines = rows.filter(({ isLink }) => !isLink).map(({ text }) => text);
  return { ...findLabelledFacts(lines), nutrition: findNutrition(rows) };
}
