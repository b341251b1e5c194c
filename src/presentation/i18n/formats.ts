import type { Locale } from '@domain/account/locale';
import { formatAmount } from '@domain/ingredients/format-amount';
import type { Purchase } from '@domain/ingredients/ingredient';
import { toCalendarDay, type CalendarDay } from '@domain/planning/week';
import { getPurchaseLabel } from '@domain/shopping/purchase-label';

import type { Translate } from './translator';

const MINUTES_PER_HOUR = 60;

const DAY_FORMATS = {
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  date: { day: 'numeric', month: 'short' },
  full: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Creating a formatter calls into the platform on phones, so each one is kept. */
const dayFormatters = new Map<string, Intl.DateTimeFormat>();

export function formatDay(day: CalendarDay, locale: Locale, format: keyof typeof DAY_FORMATS): string {
  const key = `${locale}/${format}`;
  // A date without a time parses as UTC, so formatting in UTC names that day in every time zone.
  const formatter =
    dayFormatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...DAY_FORMATS[format], timeZone: 'UTC' });
  dayFormatters.set(key, formatter);
  return formatter.format(new Date(day));
}

/** Returns the time of day for a moment of today, and the date for any other. */
export function formatMoment(epochMs: number, locale: Locale): string {
  const day = toCalendarDay(new Date(epochMs));
  if (day !== toCalendarDay(new Date())) return formatDay(day, locale, 'date');
  return new Date(epochMs).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
}

/** Joins the parts that are present. */
export function joinParts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

export function formatDuration(totalMinutes: number, translate: Translate): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const showsMinutes = minutes > 0 || hours === 0;
  return joinParts(
    [hours > 0 && translate('common.hours', { hours }), showsMinutes && translate('common.minutes', { minutes })],
    ' ',
  );
}

export function formatPurchase(purchase: Purchase, locale: Locale): string {
  return joinParts([formatAmount(purchase, locale), getPurchaseLabel(purchase, locale)], ' ');
}
