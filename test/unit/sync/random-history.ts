import fc from 'fast-check';

import { listWeekDays } from '@domain/planning/week';
import { isShareChecked } from '@domain/shopping/check-state';
import type { ShoppingRow } from '@domain/shopping/shopping-row';

import { advanceTime, type SimulatedDevice } from '../../support/doubles/simulated-device';
import { HOUR_MS, MINUTE_MS, startSimulatedHousehold } from '../../support/doubles/simulated-household';

const DEVICE_COUNT = 5;
const DELIVERY_TIMEOUT_MS = 10 * MINUTE_MS;
const MEAL_DATE = '2027-01-04';
const FOOD_NAMES = ['onions', 'carrots', 'apples', 'eggs'];

function defineAction<Kind extends string, Value>(kind: Kind, weight: number, value: fc.Arbitrary<Value>) {
  return { weight, arbitrary: fc.record({ kind: fc.constant(kind), value }) };
}

const delayArbitrary = fc.constantFrom(0, 40, 700, 6000, 20_000);
const rowIndexArbitrary = fc.nat(20);
const actionArbitrary = fc.oneof(
  defineAction('add_item', 6, fc.constantFrom(...FOOD_NAMES)),
  defineAction('tap_row', 6, rowIndexArbitrary),
  defineAction('edit_amount', 2, rowIndexArbitrary),
  defineAction('delete_share', 1, rowIndexArbitrary),
  defineAction('clear_checked', 1, fc.constant(null)),
  defineAction('shop_week', 2, fc.constant(null)),
  defineAction('restart_app', 3, fc.constant(null)),
  defineAction('set_network', 5, fc.constantFrom('online', 'online', 'offline', 'failing', 'hanging')),
  defineAction('set_latency', 2, fc.constantFrom(0, 30, 500)),
  defineAction('set_clock', 1, fc.constantFrom(0, HOUR_MS, -HOUR_MS)),
  defineAction('delay_snapshots', 1, delayArbitrary),
  defineAction(
    'inject_fault',
    3,
    fc.record({
      kind: fc.constantFrom('lost_acknowledgement', 'late_delivery', 'repeated_delivery'),
      delayMs: delayArbitrary,
    }),
  ),
);
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: actionArbitrary,
  pauseMs: delayArbitrary,
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const historyArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 80, size: 'max' });

/** What the members did to one typed share, recorded independently of the engine. */
export interface ShareLog {
  /** Every quantity that the share was given, in order. */
  quantities: number[];
  /** The quantity that each member's last tap checked, which is 0 for an uncheck. */
  lastTaps: Map<string, number>;
  wasCleared: boolean;
  wasDeleted: boolean;
}

/** By the share's note, which is unique for each addition. */
type ShareLogs = Map<string | null, ShareLog>;

function listTypedShares(rows: ShoppingRow[], shareLogs: ShareLogs) {
  return rows
    .flatMap((row) => row.shares)
    .flatMap((share) => {
      const log = shareLogs.get(share.note);
      return log ? [{ share, log }] : [];
    });
}

function applyRowAction(device: SimulatedDevice, kind: Step['action']['kind'], rowIndex: number, shareLogs: ShareLogs) {
  const { listActions } = device.workspace;
  const row = device.getRows()[rowIndex % device.getRows().length];
  if (!row) return;
  const typedShares = listTypedShares([row], shareLogs);
  const openShares = typedShares.filter(({ share }) => !isShareChecked(share));
  const [target] = openShares;

  if (kind === 'tap_row') {
    for (const { share, log } of row.isChecked ? typedShares : openShares)
      log.lastTaps.set(device.userId, row.isChecked ? 0 : Number(share.quantity));
    listActions.toggleRow(row);
  } else if (target && kind === 'edit_amount') {
    const quantity = target.log.quantities.length + 1;
    target.log.quantities.push(quantity);
    listActions.setShareAmount(target.share.id, { quantity, unit: null });
  } else if (target) {
    target.log.wasDeleted = true;
    listActions.deleteShares([target.share]);
  }
}

async function applyAction(device: SimulatedDevice, action: Step['action'], shareLogs: ShareLogs): Promise<unknown> {
  switch (action.kind) {
    case 'add_item': {
      const note = `batch ${shareLogs.size}`;
      shareLogs.set(note, { quantities: [1], lastTaps: new Map(), wasCleared: false, wasDeleted: false });
      return device.addItems(`1 ${action.value} (${note})`);
    }
    case 'tap_row':
    case 'edit_amount':
    case 'delete_share':
      return applyRowAction(device, action.kind, action.value, shareLogs);
    case 'clear_checked': {
      const checkedRows = device.getRows().filter((row) => row.isChecked);
      for (const { log } of listTypedShares(checkedRows, shareLogs)) log.wasCleared = true;
      return device.clearCheckedRows();
    }
    case 'shop_week':
      return device.workspace.mealPlan.shopForDays(listWeekDays(MEAL_DATE));
    case 'restart_app':
      return device.restartApp();
    case 'set_network':
      return device.setNetworkMode(action.value);
    case 'set_latency':
      return device.network.setLatency(action.value);
    case 'set_clock':
      return device.clock.setSkew(action.value);
    case 'delay_snapshots':
      return device.serverConnection.setSnapshotDelay(action.value);
    case 'inject_fault':
      return device.serverConnection.injectCommitFault(action.value);
  }
}

/** Runs `steps` on five members' devices with one planned meal of 3 lemons, and then ends every outage. */
export async function runHistory(steps: Step[]) {
  const household = await startSimulatedHousehold();
  const recipe = await household.seedRecipe('Lemonade', ['3 lemons']);
  await household.deviceA.workspace.mealPlan.addEntry({
    date: MEAL_DATE,
    slot: 'lunch',
    recipe_id: recipe.id,
    servings: 2,
  });
  const devices = [household.deviceA, household.deviceB];
  while (devices.length < DEVICE_COUNT) devices.push(await household.startDevice(`member-${devices.length}`));

  const shareLogs: ShareLogs = new Map();
  for (const { deviceIndex, action, pauseMs } of steps) {
    await applyAction(devices[deviceIndex] ?? household.deviceA, action, shareLogs);
    await advanceTime(pauseMs);
  }

  for (const device of devices) {
    device.serverConnection.clearCommitFaults();
    await device.setNetworkMode('online');
  }
  const deadline = Date.now() + DELIVERY_TIMEOUT_MS;
  while (Date.now() < deadline && devices.some((device) => device.getPendingCount() > 0)) await advanceTime(10_000);
  // Covers a handshake and the delayed snapshots of both pull stages.
  await advanceTime(2 * MINUTE_MS);
  return { devices, shareLogs, newDevice: await household.startDevice('a') };
}
