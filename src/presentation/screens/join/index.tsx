import { useCallback } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { SessionState } from '@application/account/session';
import { MAX_MEMBER_COUNT } from '@domain/household/household';
import type { CallResponse } from '@domain/server/server-api';
import { useApplication } from '@presentation/base/hooks/use-application';
import { useQuery } from '@presentation/base/hooks/use-query';
import { layout } from '@presentation/base/theme/layout';
import { AuthButtons } from '@presentation/base/widgets/account/auth-buttons';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Notice, isRetryable } from '@presentation/base/widgets/feedback/notice';
import { Skeleton } from '@presentation/base/widgets/feedback/skeleton';
import { StatusMessage } from '@presentation/base/widgets/feedback/status-message';
import { StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import type { MessageKey } from '@presentation/i18n/translator';
import { useTranslator } from '@presentation/i18n/use-translator';

import { JoinForm } from './body/join-form';

type InvitePreview = CallResponse<'previewInvite'>;

/** Returns why the user cannot join, or null when they can. */
function findJoinErrorKey(preview: InvitePreview, session: SessionState): MessageKey | null {
  if (preview.is_member) return 'household.alreadyMember';
  if (preview.member_count >= MAX_MEMBER_COUNT) return 'failures.household_full';
  return session.status === 'ready' ? 'failures.already_in_household' : null;
}

function InviteDetails({ token, preview }: { token: string; preview: InvitePreview }) {
  const { translate } = useTranslator();
  const session = useStore(useApplication().session.store);
  const errorKey = findJoinErrorKey(preview, session);
  const memberCount = translate('household.memberCount', { count: preview.member_count, maximum: MAX_MEMBER_COUNT });

  return (
    <StatusMessage icon="members" title={preview.household_name} message={memberCount}>
      <Notice isWarning={errorKey !== null} message={translate(errorKey ?? 'household.invitedTo')} />
      {!errorKey && session.status === 'no_household' && <JoinForm token={token} displayName={session.displayName} />}
      {!errorKey && session.status === 'signed_out' && (
        <View style={layout.tightStack}>
          <AuthButtons />
        </View>
      )}
    </StatusMessage>
  );
}

export function JoinScreen() {
  const { membership, pendingSteps } = useApplication();
  const { translate } = useTranslator();
  const token = useStore(pendingSteps.store, (state) => state.invite_token ?? '');
  const { result, retryQuery } = useQuery(useCallback(() => membership.previewInvite(token), [membership, token]));

  return (
    <StackScreen
      column="form"
      footer={
        <Button
          variant="text"
          label={translate('common.close')}
          onPress={() => pendingSteps.dismissStep('invite_token')}
        />
      }
    >
      {result === null && <Skeleton column="form" />}
      {result?.ok && <InviteDetails token={token} preview={result.value} />}
      {result?.ok === false && (
        <StatusMessage
          isWarning
          icon="invite"
          title={translate('household.inviteTitle')}
          message={translate(`failures.${result.failure.code}`)}
        >
          {isRetryable(result.failure) && <Button label={translate('common.retry')} onPress={retryQuery} />}
        </StatusMessage>
      )}
    </StackScreen>
  );
}
