import { createStore } from 'zustand/vanilla';

import { groupIngredientLines } from '@domain/ingredients/headings';
import { buildRecipeFields } from '@domain/recipes/build-recipe';
import type { Recipe } from '@domain/recipes/recipe';
import { EMPTY_DRAFT } from '@domain/recipes/recipe-draft';
import { deriveId } from '@domain/server/document-id';
import type { DocumentAddress } from '@domain/sync/collections';
import { stampFields, type Fields } from '@domain/sync/synced-document';

import { createMemoryServer } from './memory-server';
import { advanceTime, startSimulatedDevice, type DeviceOptions, type SimulatedBackend } from './simulated-device';

export const HOUSEHOLD_ID = 'home';
const START_TIME = Date.UTC(2027, 0, 4, 9);
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DEVICE_NAMES = ['deviceA', 'deviceB'] as const;

/** Resets Jest's fake timers and starts the devices of the members `a` and `b`, with `lines` on their list. */
export async function startSimulatedHousehold(...lines: string[]) {
  jest.useFakeTimers({ now: START_TIME });
  let idCount = 0;
  const backend: SimulatedBackend = {
    server: createMemoryServer(),
    profiles: createStore(() => ({})),
    // Repeatable, and like random ids not in order of creation.
    createId: () => deriveId((idCount += 1)),
  };

  function startDevice(userId: string, options?: DeviceOptions) {
    backend.profiles.setState({ [userId]: HOUSEHOLD_ID });
    return startSimulatedDevice(backend, userId, options);
  }

  /** Writes to the server as another device with a correct clock would. */
  async function writeDocument({ collection, id }: DocumentAddress, fields: Fields): Promise<void> {
    const document = stampFields(fields, { updated_at: Date.now(), device_id: 'seed' });
    backend.server.writeDocuments(HOUSEHOLD_ID, [{ collection, id, document }]);
    await advanceTime();
  }

  const devices = { deviceA: await startDevice('a'), deviceB: await startDevice('b') };
  await devices.deviceA.addItems(...lines);
  await advanceTime(MINUTE_MS);

  async function setNetworkModes(mode: 'online' | 'offline'): Promise<void> {
    for (const name of DEVICE_NAMES) await devices[name].setNetworkMode(mode);
  }

  return {
    ...backend,
    ...devices,
    startDevice,
    writeDocument,
    disconnectDevices: () => setNetworkModes('offline'),

    /** The queue of `firstDeviceName` reaches the server first. */
    async reconnectDevices(firstDeviceName: (typeof DEVICE_NAMES)[number] = 'deviceA'): Promise<void> {
      await devices[firstDeviceName].setNetworkMode('online');
      await setNetworkModes('online');
    },

    /** Returns the list, and throws unless both devices show the same one. */
    formatSharedRows(): string[] {
      const [rowsA, rowsB] = [devices.deviceA.formatRows(), devices.deviceB.formatRows()];
      if (String(rowsA) !== String(rowsB)) throw new Error(`deviceA shows [${rowsA}] and deviceB shows [${rowsB}]`);
      return rowsA;
    },

    /** Creates a recipe for 2 servings. */
    async seedRecipe(title: string, ingredientLines: string[]): Promise<Recipe> {
      const draft = { ...EMPTY_DRAFT, title, servings: 2, ingredients: groupIngredientLines(ingredientLines) };
      const fields = buildRecipeFields(draft, 'manual');
      const id = backend.createId();
      await writeDocument({ collection: 'recipes', id }, fields);
      return { ...fields, id };
    },
  };
}

/** Moves every clock forward without running the timers in between, which keeps a jump of months fast. */
export function skipTime(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
}
