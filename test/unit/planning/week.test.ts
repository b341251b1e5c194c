import { execFileSync } from 'node:child_process';

import { listWeekDays } from '@domain/planning/week';

/** A process reads its time zone once, so each zone gets a process of its own. */
function evaluateInTimeZone(timeZone: string, expression: string) {
  const script = `const week = require('./src/domain/planning/week.ts'); console.log(JSON.stringify(${expression}))`;
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], options));
}

describe('calendar weeks', () => {
  it('puts a Sunday at the end of its week', () => {
    expect(listWeekDays('2027-01-03')).toEqual([
      '2026-12-28',
      '2026-12-29',
      '2026-12-30',
      '2026-12-31',
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  it.each([
    ['Europe/Berlin', '2027-10-25', '2027-11-01'],
    ['America/Los_Angeles', '2027-03-08', '2027-03-15'],
    ['America/Santiago', '2027-08-29', '2027-09-05'],
  ])('moves by seven calendar days over the clock change in %s', (timeZone, day, expectedDay) => {
    expect(evaluateInTimeZone(timeZone, `week.shiftByWeeks('${day}', 1)`)).toBe(expectedDay);
  });

  it('takes the local day and not the UTC day', () => {
    expect(evaluateInTimeZone('Pacific/Auckland', `week.toCalendarDay(new Date('2027-01-03T20:00Z'))`)).toBe(
      '2027-01-04',
    );
  });
});
