import { foldText } from '@core/text';
import type { Nutrition } from '@domain/recipes/recipe';

import { getFirstText, isJsonObject } from './json-values';
import { NUMBER_SOURCE, parseNumber } from './numbers';

const KILOJOULES_PER_KILOCALORIE = 4.184;
const AMOUNT = `(${NUMBER_SOURCE})`;
const FIRST_AMOUNT = new RegExp(`^[^\\d-]*${AMOUNT}`);
const KILOCALORIES = new RegExp(`${AMOUNT} ?(?:k?cals?|calories|kalorien)\\b(?!:)`);
const KILOJOULES = new RegExp(`${AMOUNT} ?kj\\b`);
const PER_100_GRAMS = /\b(?:per|pro|je) 100 ?(?:g|ml)/;
const PER_SERVING = /\b(?:per|pro|je) (?:serving|portion|person|stuck)/;
/** Removed so that "Serving size: 1 Calories 420" does not read as 1 calorie. */
const SERVING_COUNT = /\b(?:serving size|servings|serves|portionen):? \d+/g;
const FAT_SUBTYPE = /(?:saturated|\bsat\.?|\btrans|gesattigte[sn]?)[ -]?(?:fats?|fette?)\b/g;

/** Regular expression sources for the folded labels of each nutrient. */
const LABELS = {
  kcal: 'kcal|cals?|calories|(?:kilo)?kalorien|energy|energie|brennwert',
  protein_g: 'proteins?|proteine|eiweiss|ew|e',
  fat_g: '(?:total )?fats?|fette?|f',
  carbs_g: '(?:total )?(?:carbohydrates?|carbs?)|kohlenhydrate?|kh',
};
const NUTRIENT_LABEL = `(?:${LABELS.protein_g}|${LABELS.fat_g}|${LABELS.carbs_g})\\b`;
const GRAMS = '(?:g|gr|grams?|gramm)\\b';
const LABEL_SUFFIX = '(?: \\(\\w{1,4}\\))?[ :=.]{0,3}(?:ca\\. ?)?';
/** Matches the first nutrient label together with an amount in grams that directly precedes it. */
const FIRST_NUTRIENT = new RegExp(`(?<leadingAmount>\\d ?${GRAMS} )?\\b${NUTRIENT_LABEL}(?<colon>:)?`);

function findGrams(text: string, pattern: RegExp): number | null {
  const amount = pattern.exec(text)?.[1];
  return amount ? parseNumber(amount) : null;
}

/** An explicit unit takes precedence over the number that `pattern` finds. */
function findKilocalories(text: string, pattern: RegExp): number | null {
  const [kilocalories, kilojoules, labelledAmount] = [KILOCALORIES, KILOJOULES, pattern].map((energyPattern) => {
    const amount = energyPattern.exec(text)?.[1];
    return amount ? parseNumber(amount, { hasThousandsSeparator: true }) : undefined;
  });
  return kilocalories ?? (kilojoules && Math.round(kilojoules / KILOJOULES_PER_KILOCALORIE)) ?? labelledAmount ?? null;
}

/** Sources fill unknown values with zeros, so a result without any positive value is no result. */
function discardIfEmpty(nutrition: Nutrition): Nutrition | null {
  return Object.values(nutrition).some(Boolean) ? nutrition : null;
}

function foldValue(value: unknown): string {
  return foldText(getFirstText(value));
}

/** Reads a schema.org `NutritionInformation` object. */
export function parseNutrition(value: unknown): Nutrition | null {
  if (!isJsonObject(value) || PER_100_GRAMS.test(foldValue(value.servingSize))) return null;
  return discardIfEmpty({
    kcal: findKilocalories(foldValue(value.calories), FIRST_AMOUNT),
    protein_g: findGrams(foldValue(value.proteinContent), FIRST_AMOUNT),
    fat_g: findGrams(foldValue(value.fatContent), FIRST_AMOUNT),
    carbs_g: findGrams(foldValue(value.carbohydrateContent), FIRST_AMOUNT),
  });
}

/** In "fat 9 g protein 4 g" each amount has a label on both sides, so the first pair decides the order for all. */
function hasLeadingLabels(text: string): boolean {
  const { leadingAmount, colon } = FIRST_NUTRIENT.exec(text)?.groups ?? {};
  return !leadingAmount || Boolean(colon);
}

/** Drops values per 100 g. Where their column precedes that of the servings, the values cannot be told apart. */
function selectServingText(text: string): string {
  const [, textAfter100Grams] = text.split(PER_100_GRAMS, 2);
  if (textAfter100Grams === undefined) return text;
  const servingIndex = text.search(PER_SERVING);
  const isSecondColumn = PER_SERVING.test(textAfter100Grams.replace(/\d.*/, ''));
  return servingIndex < 0 || isSecondColumn ? '' : text.slice(servingIndex);
}

/** Reads values per serving from text such as "Calories: 420, Fat: 12 g" or "ca. 420 kcal, 18 g E, 12 g F, 50 g KH". */
export function parseNutritionText(text: string): Nutrition | null {
  const servingText = selectServingText(foldText(text)).replace(FAT_SUBTYPE, 'subtype').replace(SERVING_COUNT, '');
  const isLabelFirst = hasLeadingLabels(servingText);
  const buildPattern = (label: string) =>
    new RegExp(isLabelFirst ? `\\b(?:${label})${LABEL_SUFFIX}${AMOUNT}` : `${AMOUNT} ?(?:${GRAMS} )?(?:${label})\\b`);
  return discardIfEmpty({
    kcal: findKilocalories(servingText, buildPattern(LABELS.kcal)),
    protein_g: findGrams(servingText, buildPattern(LABELS.protein_g)),
    fat_g: findGrams(servingText, buildPattern(LABELS.fat_g)),
    carbs_g: findGrams(servingText, buildPattern(LABELS.carbs_g)),
  });
}
