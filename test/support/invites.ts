import { unwrapResult } from '@core/result';
import { getInviteReference } from '@functions/households/household-documents';
import { hashToken } from '@functions/platform/link-token';

import type { TestSession } from './accounts';
import { callFunction } from './call-function';
import { getLinkToken } from './mailbox';
import { getAdminFirestore } from '../../dev/backend/admin';

export interface TestInvite {
  url: string;
  token: string;
  inviteId: string;
}

export async function createTestInvite(member: TestSession): Promise<TestInvite> {
  const { url } = unwrapResult(await callFunction(member, 'createInvite', {}));
  const token = getLinkToken(url);
  return { url, token, inviteId: hashToken(token) };
}

export async function readInviteStatus({ inviteId }: TestInvite): Promise<unknown> {
  return (await getInviteReference(getAdminFirestore(), inviteId).get()).get('status');
}
