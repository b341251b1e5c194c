import { foldText } from '@core/text';

import { endsSentence, hasCookingVerb, STEP_NUMBER } from './wording';

// These patterns match folded text.
const FACT_LABEL =
  /\b(?:serves|servings?|portion(?:s|en)?|person(?:s|en)?|people|time|\w*zeit|dauer|min(?:s|utes?|uten)?|hours?|hrs?|std|stunden?|\d+[mh])\b/g;
const FACT_FILLER =
  /\b(?:for|fur|prep|preparation|cook|cooking|bake|baking|total|active|ready|in|about|ca|etwa|to|bis|plus|chilling|resting|zubereitung|vorbereitung|backen|garen|easy|einfach|mittel|two|four|six|eight|zwei|vier|sechs|[a-z])\b/g;
const YIELD_STATEMENT = /^\W*(?:serves|makes|yields?|ergibt|reicht fur)\b.{0,12}\d|^fur (?:ca\. )?\d+ stucke?\W*$/;
const NUTRITION_STATEMENT =
  /\d ?(?:kcal|kj|calories|kalorien)\b|\b(?:carbs|carbohydrates?|kohlenhydrate)\b:? \d|\d ?g (?:carbs?|carbohydrates?|kohlenhydrate|kh)\b|^\W*(?:(?:per|pro|je) (?:serving|portion|person|stuck)|nahrwert|nutrition|calories)/;

/** Returns whether `text` states only servings or times: "Serves 4", "4 Portionen | Garzeit: 30 Min.". */
export function isFactLine(text: string): boolean {
  if (STEP_NUMBER.test(text) || (endsSentence(text) && hasCookingVerb(text))) return false;
  const foldedText = foldText(text);
  if (YIELD_STATEMENT.test(foldedText)) return true;
  const unlabelledText = foldedText.replace(FACT_LABEL, '');
  return unlabelledText !== foldedText && !/\p{L}/u.test(unlabelledText.replace(FACT_FILLER, ''));
}

export function statesNutrition(text: string): boolean {
  return NUTRITION_STATEMENT.test(foldText(text));
}
