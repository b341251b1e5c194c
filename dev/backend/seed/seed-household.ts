import { writeHousehold, writeMembership } from '@functions/households/household-documents';

import { getAdminFirestore } from '../admin';

export interface SeededUser {
  userId: string;
  displayName: string;
}

/** Writes the documents that `createHousehold` and `joinHousehold` would, and returns the household's id. */
export function seedHousehold(name: string, owner: SeededUser, members: readonly SeededUser[]): Promise<string> {
  const firestore = getAdminFirestore();
  return firestore.runTransaction(async (transaction) => {
    const householdId = writeHousehold(firestore, name, owner, transaction);
    for (const { userId, displayName } of members) {
      writeMembership(firestore, { householdId, userId }, { display_name: displayName, role: 'member' }, transaction);
    }
    return householdId;
  });
}
