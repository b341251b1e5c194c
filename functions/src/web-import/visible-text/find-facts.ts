import { foldText } from '@core/text';
import type { RecipeDraft } from '@domain/recipes/recipe-draft';

import { parseMinutes, resolveTimes } from '../../drafts/durations';
import { parseNutritionText } from '../../drafts/nutrition';
import { parseServings } from '../../drafts/servings';
import type { PageRow } from './page-rows';

const MAX_FACT_LENGTH = 150;
const MAX_NUTRITION_ROW_COUNT = 30;

// The patterns match folded text with one row per line. A label and its value may be in consecutive rows.
const SERVINGS_PATTERNS = [
  /\b(?:serves|servings|portionen|portions|personen):? \d{1,2}\b.{0,12}/,
  /\b\d{1,2}(?: ?(?:[-–]|to|bis) ?\d{1,2})? (?:servings?|portion(?:s|en)?|person(?:s|en)?|people)\b/,
  /\b(?:serves|servings|portionen|portions|personen|yields?|makes|ergibt):?\s(?:about |ca\. )?\d{1,2}\b.{0,12}/,
];
const DURATION = String.raw` ?:?\s(?:about |ca\. )?((?:\d[\d.,½ –-]{0,8}\s?(?:hours?|hrs?|h|stunden?|std|minute[sn]?|mins?|m)\b\.? ?){1,2})`;
const PREP_TIME = new RegExp(
  String.raw`\b(?:prep(?:aration)?(?: time)?|(?:vorbereitung|zubereitung)(?:szeit)?|arbeitszeit)${DURATION}`,
);
const COOK_TIME = new RegExp(
  String.raw`(?:\b(?:cook|cooking|bake|baking)(?: time|(?=[:\n]))|\b(?:koch|back|gar)zeit|^cook)${DURATION}`,
  'm',
);
const TOTAL_TIME = new RegExp(String.raw`\b(?:total(?: time)?|ready in|gesamt(?:zeit|dauer)?)${DURATION}`);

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
  const text = rows
    .flatMap((row) => (row.text.length <= MAX_FACT_LENGTH && !row.isLink ? foldText(row.text) : []))
    .join('\n');
  return {
    servings: parseServings(SERVINGS_PATTERNS.map((pattern) => pattern.exec(text)?.[0]).find(Boolean)),
    ...resolveTimes({
      prepMinutes: parseMinutes(PREP_TIME.exec(text)?.[1]),
      cookMinutes: parseMinutes(COOK_TIME.exec(text)?.[1]),
      totalMinutes: parseMinutes(TOTAL_TIME.exec(text)?.[1]),
    }),
    nutrition: findNutrition(rows),
  };
}
