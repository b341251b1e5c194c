import fc from 'fast-check';

import { isShareChecked, isShareVisible } from '@domain/shopping/check-state';
import type { Share } from '@domain/shopping/share';

import { historyArbitrary, runHistory, type ShareLog } from './random-history';

const HISTORY_COUNT = Number(process.env.KORBELLO_HISTORY_COUNT ?? 200);
const SEED = 20270104;
const TIMEOUT_PER_HISTORY_MS = 1000;

function expectShareToMatchLog(share: Share, { quantities, lastTaps, wasCleared }: ShareLog): void {
  expect(quantities.length > 1 ? quantities.slice(1) : quantities).toContain(share.quantity);
  // When the members' last taps disagree, the outcome depends on timing, which the example tests cover.
  const tappedStates = new Set(
    [...lastTaps.values()].map((checkedQuantity) => checkedQuantity >= Number(share.quantity)),
  );
  if (tappedStates.size <= 1) expect(isShareChecked(share)).toBe(tappedStates.has(true));
  if (!wasCleared) expect(isShareVisible(share)).toBe(true);
}

test(
  'after any history five devices are equal, and no share is lost or doubled',
  async () => {
    const property = fc.asyncProperty(historyArbitrary, async (steps) => {
      const { devices, shareLogs, newDevice } = await runHistory(steps);
      const serverRecords = newDevice.workspace.sync.getRecords();

      for (const device of devices) {
        expect(device.workspace.sync.getRecords()).toEqual(serverRecords);
        expect(device.getRows()).toEqual(newDevice.getRows());
        expect(device.getPendingCount()).toBe(0);
        expect(await device.storage.listKeys('queue/')).toEqual([]);
        expect(device.failureCodes).toEqual([]);
      }

      const shares = [...serverRecords.shopping_shares.values()];
      for (const [note, log] of shareLogs) {
        const matchingShares = shares.filter((share) => share.note === note);
        expect(matchingShares).toHaveLength(log.wasDeleted ? 0 : 1);
        matchingShares.forEach((share) => expectShareToMatchLog(share, log));
      }

      const hasShopped = steps.some((step) => step.action.kind === 'shop_week');
      expect(shares.filter((share) => share.source).map((share) => share.quantity)).toEqual(hasShopped ? [3] : []);
    });

    await fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT });
  },
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);
