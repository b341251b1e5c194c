import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Failure } from '@core/failure';
import type { KeyValueStore } from '@domain/device/key-value-store';

import { readJson, toWriteFailure, writeJson } from './json-storage';

interface Persistence<State> {
  storage: KeyValueStore;
  key: string;
  /** Validates the stored value and selects the keys of the state that are stored. */
  schema: z.ZodType<Partial<State>>;
  reportFailure(failure: Failure): void;
}

/** Loads the stored value into `store` and saves every later change. */
export async function restoreAndPersist<State>(store: StoreApi<State>, persistence: Persistence<State>): Promise<void> {
  const { storage, key, schema, reportFailure } = persistence;
  const storedState = await readJson(storage, key, schema);
  if (storedState) store.setState(storedState);

  store.subscribe((state) => {
    writeJson(storage, key, schema.parse(state)).catch((error: unknown) => reportFailure(toWriteFailure(error)));
  });
}
