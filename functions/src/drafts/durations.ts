import { cleanText } from '@core/text';
import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import type { RecipeDraft } from '@domain/recipes/recipe-draft';

import { NUMBER_SOURCE, parseNumber } from './numbers';

const TIME_UNITS = [
  { minutes: 24 * 60, pattern: /^(?:d|days?|tage?n?)$/ },
  { minutes: 60, pattern: /^(?:h|hrs?|hours?|st|stdn?|stunden?)$/ },
  { minutes: 1, pattern: /^(?:m|mins?|minutes?|minuten)$/ },
  { minutes: 1 / 60, pattern: /^(?:s|secs?|seconds?|sek|sekunden?)$/ },
];
/** ISO 8601 uses "M" for both months and minutes. Without years, months and "T", the rest reads as free text. */
const ISO_DATE_PART = /^p(?:\d+y)?(?:\d+m(?=.*[dt]))?(\d+d)?t?(?=\d|$)/;
const COMPONENT = new RegExp(`(${NUMBER_SOURCE}) ?([a-z]+|$)`, 'g');
const CLOCK_NOTATION = /(?<![\d:])(\d{1,2}):([0-5]\d)(?::[0-5]\d)?/;
const NEGATIVE_DURATION = /^(?:pt?)?-\d|^-p/;

/** Sums the components while their units descend, so that "20 min plus 2 hours chilling" is 20. */
function sumComponents(text: string): number {
  let totalMinutes = 0;
  let previousUnitMinutes = Infinity;
  for (const [, amount = '', unitName] of text.matchAll(COMPONENT)) {
    const unit = TIME_UNITS.find(({ pattern }) => pattern.test(unitName || 'min'));
    if (!unit) continue;
    if (unit.minutes >= previousUnitMinutes) break;
    totalMinutes += parseNumber(amount) * unit.minutes;
    previousUnitMinutes = unit.minutes;
  }
  return totalMinutes;
}

function readDurationText(value: string): number {
  const text = cleanText(value).toLowerCase();
  if (NEGATIVE_DURATION.test(text)) return 0;
  return sumComponents(text.replace(ISO_DATE_PART, '$1 ').replace(CLOCK_NOTATION, '$1 h $2 min '));
}

/**
 * Reads a duration given as ISO 8601, a number of minutes, "1:30", or German or English text. Of a range such as
 * "20–25 min" it returns the upper bound. Zero gives null, because sources write it for an unknown time.
 */
export function parseMinutes(value: unknown): number | null {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const minutes = Math.round(typeof value === 'number' ? value : readDurationText(value));
  return minutes >= 1 && minutes <= RECIPE_LIMITS.minutes ? minutes : null;
}

type StatedTimes = Record<'prepMinutes' | 'cookMinutes' | 'totalMinutes', number | null>;

/** A recipe has no total time. Where a source states no cooking time, the total less the preparation takes its place. */
export function resolveTimes(times: StatedTimes): Pick<RecipeDraft, 'prep_min' | 'cook_min'> {
  const remainingMinutes = (times.totalMinutes ?? 0) - (times.prepMinutes ?? 0);
  return {
    prep_min: times.prepMinutes,
    cook_min: times.cookMinutes ?? (remainingMinutes > 0 ? remainingMinutes : null),
  };
}
