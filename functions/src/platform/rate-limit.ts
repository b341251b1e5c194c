import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { FailureError } from '@core/failure';
import { deriveId } from '@domain/server/document-id';

export interface RateLimit {
  action: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one call by `subject` and throws `rate_limited` past `maxCount`. The window starts with the first call. */
export async function enforceRateLimit(firestore: Firestore, limit: RateLimit, subject: string): Promise<void> {
  const reference = firestore.collection('rate_counters').doc(deriveId(limit.action, subject));

  await firestore.runTransaction(async (transaction) => {
    const counter = (await transaction.get(reference)).data();
    if (!counter || counter.expires_at.toMillis() <= Date.now()) {
      transaction.set(reference, { count: 1, expires_at: Timestamp.fromMillis(Date.now() + limit.windowMs) });
      return;
    }
    if (counter.count >= limit.maxCount) {
      throw new FailureError(
        'rate_limited',
        `${limit.action} exceeded ${limit.maxCount} calls in ${limit.windowMs} ms`,
      );
    }
    transaction.update(reference, { count: counter.count + 1 });
  });
}
