import { findMaxBy } from '@core/collections';

import type { CheckMark, Share } from './share';

/** A check beats another member's uncheck that follows within this time. */
const CHECK_PRIORITY_MS = 5000;

function isOverruled(check: CheckMark, marks: readonly CheckMark[]): boolean {
  return marks.some((mark) => !mark.isChecked && mark.markedAt > check.markedAt + CHECK_PRIORITY_MS);
}

/** Returns the newest check that no other member has overruled. */
export function findStandingCheck({ marks }: Pick<Share, 'marks'>): CheckMark | undefined {
  const standingChecks = marks.filter((mark) => mark.isChecked && !isOverruled(mark, marks));
  return findMaxBy(standingChecks, (mark) => mark.markedAt);
}

export function isShareChecked(share: Pick<Share, 'marks' | 'in_pantry'>): boolean {
  return share.marks.length === 0 ? share.in_pantry : findStandingCheck(share) !== undefined;
}

/** A cleared share is hidden only while it is checked, so a clear cannot hide what another member reopened. */
export function isShareVisible(share: Share): boolean {
  return !share.deleted && !(share.cleared && isShareChecked(share));
}
