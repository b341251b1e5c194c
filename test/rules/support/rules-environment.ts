import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, type DocumentData } from 'firebase/firestore';

import { ROOT_DIRECTORY } from '../../../dev/backend/paths';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/ports';

export const RULES_SOURCE = readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');

/** The `auth_time` of every test client's ID token, in epoch seconds. */
export const AUTH_TIME = 1_800_000_000;

export interface Client {
  userId: string;
  firestore: ReturnType<RulesTestContext['firestore']>;
}

export interface Fixture {
  householdId: string;
  householdPath: string;
  otherHouseholdId: string;
  owner: Client;
  member: Client;
  /** A member of the other household. */
  stranger: Client;
  /** Signed in, without a profile or a household. */
  newcomer: Client;
  signedOut: Client;
}

export const NON_MEMBERS = ['stranger', 'newcomer', 'signedOut'] as const;

let environment: RulesTestEnvironment;

/** Registers the hooks of a rules test file. The tests use a project of their own, in which no function is triggered. */
export function setUpRulesEnvironment(): void {
  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `${PROJECT_ID}-rules-${randomUUID()}`,
      firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules: RULES_SOURCE },
    });
  });
  afterAll(() => environment.cleanup());
}

/** Merges `documents`, keyed by path, into the database as the server would: without rules. */
export function writeAsServer(documents: Record<string, DocumentData>): Promise<void> {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(
      Object.entries(documents).map(([documentPath, data]) =>
        setDoc(doc(firestore, documentPath), data, { merge: true }),
      ),
    );
  });
}

function createClient(): Client {
  const userId = randomUUID();
  return { userId, firestore: environment.authenticatedContext(userId, { auth_time: AUTH_TIME }).firestore() };
}

export async function createFixture(): Promise<Fixture> {
  const [householdId, otherHouseholdId] = [randomUUID(), randomUUID()];
  const [owner, member, stranger] = [createClient(), createClient(), createClient()];
  const householdPath = `households/${householdId}`;
  await writeAsServer({
    [householdPath]: { household_id: householdId, name: 'Home', owner_id: owner.userId },
    [`${householdPath}/members/${member.userId}`]: { user_id: member.userId, display_name: 'Member', role: 'member' },
    [`users/${owner.userId}`]: { household_id: householdId },
    [`users/${member.userId}`]: { household_id: householdId },
    [`users/${stranger.userId}`]: { household_id: otherHouseholdId },
  });
  const signedOut = { userId: 'signed-out', firestore: environment.unauthenticatedContext().firestore() };
  return { householdId, householdPath, otherHouseholdId, owner, member, stranger, newcomer: createClient(), signedOut };
}
