import { useEffect, useState } from 'react';

import type { Invite } from '@domain/household/household';
import { useApplication } from '@presentation/base/hooks/use-application';
import { useAsyncAction } from '@presentation/base/hooks/use-async-action';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { IconButton } from '@presentation/base/widgets/buttons/button';
import { FailureNotice } from '@presentation/base/widgets/feedback/notice';
import { InfoRow, RowGroup } from '@presentation/base/widgets/layout/card';
import { formatMoment } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

export function OpenInvites({ canRevoke }: { canRevoke: boolean }) {
  const { membership } = useApplication();
  const { householdId } = useWorkspace().scope;
  const { translate, locale } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();
  const [invites, setInvites] = useState<Invite[]>([]);

  useEffect(
    () =>
      membership.watchOpenInvites(householdId, (all) =>
        setInvites(all.filter((invite) => invite.expires_at > Date.now())),
      ),
    [householdId, membership],
  );

  if (invites.length === 0) return null;
  return (
    <>
      <RowGroup>
        {invites.map((invite) => (
          <InfoRow
            key={invite.invite_id}
            icon="link"
            title={translate('settings.openInvite')}
            subtitle={translate('settings.validUntil', { date: formatMoment(invite.expires_at, locale) })}
            accessory={
              canRevoke && (
                <IconButton
                  icon="delete"
                  label={translate('settings.revoke')}
                  isDisabled={isRunning}
                  onPress={() => runAction(() => membership.revokeInvite(invite.invite_id))}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <FailureNotice failure={failure} />
    </>
  );
}
