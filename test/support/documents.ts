import type { DocumentData } from 'firebase-admin/firestore';

import { getAdminFirestore } from '../../dev/backend/admin';

/** Reads a document from the emulator without security rules. */
export async function readStoredData(path: string): Promise<DocumentData | undefined> {
  return (await getAdminFirestore().doc(path).get()).data();
}

/** Returns the role of each member of a household, by user id. */
export async function readMemberRoles(householdId: string): Promise<Record<string, unknown>> {
  const members = await getAdminFirestore().collection(`households/${householdId}/members`).get();
  return Object.fromEntries(members.docs.map((member) => [member.id, member.get('role')]));
}

export function waitForDeletion(path: string): Promise<void> {
  const reference = getAdminFirestore().doc(path);
  return new Promise((resolve, reject) => {
    const unsubscribe = reference.onSnapshot((snapshot) => {
      if (snapshot.exists) return;
      unsubscribe();
      resolve();
    }, reject);
  });
}
