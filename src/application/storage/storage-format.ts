import { z } from 'zod';

import { FailureError } from '@core/failure';
import type { KeyValueStore } from '@domain/device/key-value-store';
import type { SyncScope } from '@domain/sync/remote-database';

import { readJson, writeJson } from './json-storage';

/** The version of every key and value in device storage. docs/sync.md describes the format. */
const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'format_version';

/** Unsent work, which exists nowhere else. */
export const QUEUE_ROOT_PREFIX = 'queue/';

/** The copy of server data, which can be fetched again. */
export function getMirrorPrefix({ userId, householdId }: SyncScope): string {
  return `mirror/${userId}/${householdId}/`;
}

export function getUserQueuePrefix(userId: string): string {
  return `${QUEUE_ROOT_PREFIX}${userId}/`;
}

export function getQueuePrefix({ userId, householdId }: SyncScope): string {
  return `${getUserQueuePrefix(userId)}${householdId}/`;
}

/** Records the format version on first use, and refuses storage that a later version has migrated. */
export async function prepareStorage(storage: KeyValueStore): Promise<void> {
  const storedVersion = await readJson(storage, FORMAT_VERSION_KEY, z.number());
  if (storedVersion === undefined) return writeJson(storage, FORMAT_VERSION_KEY, FORMAT_VERSION);
  if (storedVersion > FORMAT_VERSION) {
    throw new FailureError('update_required', `Storage has format ${storedVersion}; this app reads ${FORMAT_VERSION}`);
  }
}
