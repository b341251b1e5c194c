import type { z } from 'zod';

import type { Failure } from '@core/failure';
import type { KeyValueStore } from '@domain/device/key-value-store';

/** Returns undefined when `text` is absent, is not JSON or does not match `schema`. */
export function parseStoredJson<T>(text: string | null | undefined, schema: z.ZodType<T>): T | undefined {
  if (!text) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export async function readJson<T>(storage: KeyValueStore, key: string, schema: z.ZodType<T>): Promise<T | undefined> {
  const [text] = await storage.readValues([key]);
  return parseStoredJson(text, schema);
}

export function writeJson(storage: KeyValueStore, key: string, value: unknown): Promise<void> {
  return storage.writeEntries([[key, JSON.stringify(value)]]);
}

export async function removePrefix(storage: KeyValueStore, prefix: string): Promise<void> {
  await storage.removeKeys(await storage.listKeys(prefix));
}

export function toWriteFailure(error: unknown): Failure {
  return { code: 'storage_write_failed', detail: String(error) };
}

export function toReadFailure(error: unknown): Failure {
  return { code: 'storage_read_failed', detail: String(error) };
}
