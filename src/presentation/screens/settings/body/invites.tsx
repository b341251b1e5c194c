import { useState } from 'react';

import { INVITE_LIFETIME_DAYS } from '@domain/household/household';
import { useApplication } from '@presentation/base/hooks/use-application';
import { useAsyncAction } from '@presentation/base/hooks/use-async-action';
import { Button, IconButton } from '@presentation/base/widgets/buttons/button';
import { FailureNotice, Notice } from '@presentation/base/widgets/feedback/notice';
import { showToast } from '@presentation/base/widgets/feedback/toast';
import { TextField } from '@presentation/base/widgets/inputs/text-field';
import { useTranslator } from '@presentation/i18n/use-translator';

import { OpenInvites } from './open-invites';

interface InvitesProps {
  householdName: string;
  isFull: boolean;
  canRevoke: boolean;
}

/** Creates an invite and opens the share sheet in one tap. The link stays visible, since it cannot be fetched again. */
export function Invites({ householdName, isFull, canRevoke }: InvitesProps) {
  const { membership } = useApplication();
  const { translate } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();
  const [inviteUrl, setInviteUrl] = useState<string | null>(null);

  async function shareInvite(url: string): Promise<void> {
    const message = translate('settings.inviteMessage', { name: householdName, days: INVITE_LIFETIME_DAYS, url });
    const result = await membership.shareText(message);
    if (result.ok && result.value === 'copied') showToast(translate('settings.inviteCopied'));
  }

  async function createInvite(): Promise<void> {
    const result = await runAction(membership.createInvite);
    if (!result.ok) return;
    setInviteUrl(result.value.url);
    await shareInvite(result.value.url);
  }

  async function revokeInvite(inviteId: string): Promise<void> {
    if ((await runAction(() => membership.revokeInvite(inviteId))).ok) setInviteUrl(null);
  }

  return (
    <>
      {isFull ? (
        <Notice message={translate('failures.household_full')} />
      ) : (
        <Button icon="invite" label={translate('settings.invite')} isBusy={isRunning} onPress={createInvite} />
      )}
      <FailureNotice failure={failure} />
      {inviteUrl !== null && !isFull && (
        <TextField
          readOnly
          selectTextOnFocus
          label={translate('settings.inviteLink')}
          value={inviteUrl}
          accessory={
            <IconButton icon="share" label={translate('settings.shareAgain')} onPress={() => shareInvite(inviteUrl)} />
          }
        />
      )}
      <OpenInvites onRevoke={canRevoke ? revokeInvite : undefined} />
    </>
  );
}
