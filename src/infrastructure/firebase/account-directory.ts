import { collection, doc, onSnapshot, query, where, type FirestoreError, type Query } from 'firebase/firestore';
import * as rest from 'firebase/firestore/lite';
import type { z } from 'zod';

import type { Unsubscribe } from '@core/async';
import type { AccountDirectory } from '@domain/account/account-ports';
import { userProfileSchema } from '@domain/account/user-profile';
import { importJobSchema } from '@domain/capture/import-job';
import { householdSchema, inviteSchema, memberSchema } from '@domain/household/household';

import type { FirebaseClient } from './firebase-client';
import { captureFirebaseResult } from './firebase-failure';

const RESUBSCRIBE_DELAY_MS = 5000;
const WITH_METADATA = { includeMetadataChanges: true };

/** Firestore ends a listener on an error, so it is started again until the caller unsubscribes. */
function keepSubscribed(
  subscribe: (onError: (error: FirestoreError) => void) => Unsubscribe,
  onDenied?: () => void,
): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(handleError);

  function handleError(error: FirestoreError): void {
    retryTimer = setTimeout(() => (unsubscribe = subscribe(handleError)), RESUBSCRIBE_DELAY_MS);
    if (error.code === 'permission-denied') onDenied?.();
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

export function createAccountDirectory({ realtimeFirestore, restFirestore }: FirebaseClient): AccountDirectory {
  function watchDocument<T>(
    path: string,
    schema: z.ZodType<T>,
    listener: (value: T) => void,
    onDenied?: () => void,
  ): Unsubscribe {
    return keepSubscribed(
      (error) =>
        onSnapshot(doc(realtimeFirestore, path), WITH_METADATA, {
          error,
          next(snapshot) {
            const parsed = schema.safeParse(snapshot.data() ?? {});
            if (parsed.success && !snapshot.metadata.fromCache) listener(parsed.data);
          },
        }),
      onDenied,
    );
  }

  function watchQuery<T>(documents: Query, schema: z.ZodType<T>, listener: (values: T[]) => void): Unsubscribe {
    return keepSubscribed((error) =>
      onSnapshot(documents, WITH_METADATA, {
        error,
        next(snapshot) {
          if (snapshot.metadata.fromCache) return;
          listener(snapshot.docs.flatMap((document) => schema.safeParse(document.data()).data ?? []));
        },
      }),
    );
  }

  return {
    watchProfile: (userId, listener, onSessionEnded) =>
      watchDocument(`users/${userId}`, userProfileSchema, listener, onSessionEnded),
    updateProfile: (userId, update) =>
      captureFirebaseResult(() => rest.setDoc(rest.doc(restFirestore, 'users', userId), update, { merge: true })),
    watchHousehold: (householdId, listener) => watchDocument(`households/${householdId}`, householdSchema, listener),
    watchMembers: (householdId, listener) =>
      watchQuery(collection(realtimeFirestore, `households/${householdId}/members`), memberSchema, listener),
    watchImportJobs: (householdId, listener) =>
      watchQuery(collection(realtimeFirestore, `households/${householdId}/import_jobs`), importJobSchema, listener),

    watchOpenInvites(householdId, listener) {
      const constraints = [where('household_id', '==', householdId), where('status', '==', 'open')];
      return watchQuery(query(collection(realtimeFirestore, 'invites'), ...constraints), inviteSchema, listener);
    },
  };
}
