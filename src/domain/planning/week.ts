import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

const DAYS_PER_WEEK = 7;

/** A local calendar day as YYYY-MM-DD. It names the same day in every time zone. */
export type CalendarDay = string;

export function toCalendarDay(date: Date): CalendarDay {
  return formatISO(date, { representation: 'date' });
}

/** Returns the start of `day` in the device's time zone. */
export function toLocalDate(day: CalendarDay): Date {
  return parseISO(day);
}

/** Returns Monday to Sunday of the week that lies `weekOffset` weeks after the one containing `day`. */
export function listWeekDays(day: CalendarDay, weekOffset = 0): CalendarDay[] {
  const monday = addDays(startOfISOWeek(toLocalDate(day)), weekOffset * DAYS_PER_WEEK);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => toCalendarDay(addDays(monday, dayIndex)));
}
