import { foldText } from '@core/text';
import type { RecipeDraft } from '@domain/recipes/recipe-draft';

import { parseMinutes, resolveTimes } from './durations';
import { NUMBER_WORD_SOURCE, parseServings } from './servings';

/** A longer line is prose, where a number of people or minutes is no fact about the whole recipe. */
const MAX_FACT_LENGTH = 150;

// The patterns match folded text. A label and its value may be in consecutive lines.
const SERVINGS_PATTERNS = [
  // A label that follows a number belongs to that number: "6 Portionen 45 min".
  /\b(?:serves|(?<!\d )(?:servings|portionen|portions|personen)):? \d{1,2}\b.{0,12}/,
  /\b\d{1,2}(?: ?(?:[-–]|to|bis) ?\d{1,2})? (?:servings?|portion(?:s|en)?|person(?:s|en)?|people)\b/,
  /\b(?:serves|servings|portionen|portions|personen|yields?|makes|ergibt):?\s(?:about |ca\. )?\d{1,2}\b.{0,12}/,
  new RegExp(String.raw`\bserves (?:${NUMBER_WORD_SOURCE})\b|\bfur (?:${NUMBER_WORD_SOURCE}) personen\b`),
  /^ingredients for \d{1,2}(?::|$)/m,
];
const DURATION = String.raw` ?:?\s(?:about |ca\. )?((?:\d[\d.,½ –-]{0,8}\s?(?:hours?|hrs?|h|stunden?|std|minute[sn]?|mins?|m)\b\.? ?){1,2})`;
const PREP_TIME = new RegExp(
  String.raw`\b(?:prep(?:aration)?(?: time)?|(?:vorbereitung|zubereitung)(?:szeit)?|arbeitszeit)${DURATION}`,
);
const COOK_TIME = new RegExp(
  String.raw`\b(?:(?:cook|cooking|bake|baking)(?: time|(?=[:\n]))|(?:koch|back|gar)zeit)${DURATION}`,
);
/** "Cook 5 minutes" is usually an instruction. It is a label only if no sentence surrounds it. */
const BARE_COOK_TIME = new RegExp(String.raw`(?:^|[|·•] |mins? )cook${DURATION}(?<!\. ?)(?:$|[|·•]|serves|total)`, 'm');
const TOTAL_TIME = new RegExp(String.raw`\b(?:total(?: time)?|ready in|gesamt(?:zeit|dauer)?)${DURATION}`);
/** "30 Min. Zubereitung": the label must not take the duration on the next line. */
const TRAILING_TIME_LABEL = /^(\d+ (?:min|std)\w*\.?) ((?:zu|vor)bereitung(?:szeit)?|(?:koch|back|gar)zeit)$/gm;

/** Finds the servings and times that `lines` state with a German or English label, such as "Backzeit: 40 Min.". */
export function findLabelledFacts(lines: string[]): Pick<RecipeDraft, 'servings' | 'prep_min' | 'cook_min'> {
  const text = lines
    .filter((line) => line.length <= MAX_FACT_LENGTH)
    .map(foldText)
    .join('\n')
    .replace(TRAILING_TIME_LABEL, '$2: $1');
  return {
    servings: parseServings(SERVINGS_PATTERNS.map((pattern) => pattern.exec(text)?.[0]).find(Boolean)),
    ...resolveTimes({
      prepMinutes: parseMinutes(PREP_TIME.exec(text)?.[1]),
      cookMinutes: parseMinutes((COOK_TIME.exec(text) ?? BARE_COOK_TIME.exec(text))?.[1]),
      totalMinutes: parseMinutes(TOTAL_TIME.exec(text)?.[1]),
    }),
  };
}
