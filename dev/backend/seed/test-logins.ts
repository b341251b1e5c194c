const PASSWORD = 'korbello-test';

/** The accounts that `npm run dev` creates in the Auth emulator. They share one household. */
export const TEST_LOGINS = {
  owner: { email: 'owner@korbello.test', password: PASSWORD, displayName: 'Test owner' },
  member: { email: 'member@korbello.test', password: PASSWORD, displayName: 'Test member' },
};
