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

export function shiftByWeeks(day: CalendarDay, weekCount: number): CalendarDay {
  return toCalendarDay(addDays(parseISO(day), weekCount * DAYS_PER_WEEK));
}

/** Returns Monday to Sunday of the week that contains `day`. */
export function listWeekDays(day: CalendarDay): CalendarDay[] {
  const monday = startOfISOWeek(parseISO(day));
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => toCalendarDay(addDays(monday, dayIndex)));
}
