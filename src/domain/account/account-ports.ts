import type { Unsubscribe } from '@core/async';
import type { Result } from '@core/result';
import type { ImportJob } from '@domain/capture/import-job';
import type { Household, Invite, Member } from '@domain/household/household';

import type { ProfileUpdate, UserProfile } from './user-profile';

export interface AuthUser {
  id: string;
  email: string;
}

export interface AuthGateway {
  /** The first call to `listener` can take a minute on a network that delivers nothing. */
  watchUser(listener: (user: AuthUser | null) => void): Unsubscribe;
  signUp(email: string, password: string): Promise<Result>;
  signInWithPassword(email: string, password: string): Promise<Result>;
  signInWithToken(customToken: string): Promise<Result>;
  setPassword(password: string): Promise<Result>;
  signOut(): Promise<Result>;
}

/** The documents that are not synced through the queue. Listeners receive server-confirmed values only. */
export interface AccountDirectory {
  /** `onSessionEnded` is called when the server no longer accepts this sign-in. */
  watchProfile(userId: string, listener: (profile: UserProfile) => void, onSessionEnded: () => void): Unsubscribe;
  updateProfile(userId: string, update: ProfileUpdate): Promise<Result>;
  watchHousehold(householdId: string, listener: (household: Household) => void): Unsubscribe;
  watchMembers(householdId: string, listener: (members: Member[]) => void): Unsubscribe;
  watchOpenInvites(householdId: string, listener: (invites: Invite[]) => void): Unsubscribe;
  watchImportJobs(householdId: string, listener: (jobs: ImportJob[]) => void): Unsubscribe;
}
