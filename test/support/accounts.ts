import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { seedHousehold } from '../../dev/backend/seed/seed-household';
import { getServiceOrigin } from '../../dev/ports';

export interface TestSession {
  idToken: string;
}

export interface TestUser extends TestSession {
  userId: string;
  email: string;
  password: string;
  displayName: string;
}

export interface TestHousehold {
  householdId: string;
  name: string;
  owner: TestUser;
  /** Everyone but the owner. */
  members: TestUser[];
}

const TEST_PASSWORD = 'test-password';
const sessionSchema = z.object({ idToken: z.string() });

async function postToAuth(method: string, body: object): Promise<unknown> {
  const response = await fetch(
    `${getServiceOrigin('auth')}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=test`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...body, returnSecureToken: true }),
    },
  );
  if (!response.ok) throw new Error(`${method} failed with HTTP ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Tests share one database and run in parallel, so each uses addresses of its own. */
export function createUniqueEmail(): string {
  return `user-${randomUUID()}@korbello.test`;
}

/** Signs a new user up with a password. The user has no household, and the address is unverified. */
export async function createTestUser(displayName = 'Tester'): Promise<TestUser> {
  const credentials = { email: createUniqueEmail(), password: TEST_PASSWORD };
  const response = await postToAuth('signUp', credentials);
  const { idToken, localId } = sessionSchema.extend({ localId: z.string() }).parse(response);
  return { ...credentials, userId: localId, idToken, displayName };
}

/** `memberCount` includes the owner. The display names are "Owner", "Member 1", "Member 2" and so on. */
export async function createTestHousehold({ memberCount = 1, name = 'Test household' } = {}): Promise<TestHousehold> {
  const [owner, ...members] = await Promise.all([
    createTestUser('Owner'),
    ...Array.from({ length: memberCount - 1 }, (_, index) => createTestUser(`Member ${index + 1}`)),
  ]);
  return { householdId: await seedHousehold(name, owner, members), name, owner, members };
}

export async function createTwoMemberHousehold(): Promise<TestHousehold & { member: TestUser }> {
  const household = await createTestHousehold({ memberCount: 2 });
  const [member] = household.members;
  if (!member) throw new Error(`Household ${household.householdId} has no second member`);
  return { ...household, member };
}

export async function signInWithPassword(email: string, password: string): Promise<TestSession> {
  return sessionSchema.parse(await postToAuth('signInWithPassword', { email, password }));
}

export async function signInWithCustomToken(token: string): Promise<TestSession> {
  return sessionSchema.parse(await postToAuth('signInWithCustomToken', { token }));
}
