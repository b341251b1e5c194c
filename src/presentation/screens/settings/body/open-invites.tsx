import { useEffect, useState } from 'react';

import type { Invite } from '@domain/household/household';
import { useApplication } from '@presentation/base/hooks/use-application';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { IconButton } from '@presentation/base/widgets/buttons/button';
import { InfoRow, RowGroup } from '@presentation/base/widgets/layout/card';
import { formatMoment } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

export function OpenInvites({ onRevoke }: { onRevoke?(inviteId: string): void }) {
  const { membership } = useApplication();
  const { householdId } = useWorkspace().scope;
  const { translate, locale } = useTranslator();
  const [invites, setInvites] = useState<Invite[]>([]);

  useEffect(() => {
    const isUnexpired = (invite: Invite) => invite.expires_at > Date.now();
    return membership.watchOpenInvites(householdId, (openInvites) => setInvites(openInvites.filter(isUnexpired)));
  }, [householdId, membership]);

  if (invites.length === 0) return null;
  return (
    <RowGroup>
      {invites.map(({ invite_id: inviteId, expires_at: expiresAt }) => (
        <InfoRow
          key={inviteId}
          icon="link"
          title={translate('settings.openInvite')}
          subtitle={translate('settings.validUntil', { date: formatMoment(expiresAt, locale) })}
          accessory={
            onRevoke && (
              <IconButton icon="delete" label={translate('settings.revoke')} onPress={() => onRevoke(inviteId)} />
            )
          }
        />
      ))}
    </RowGroup>
  );
}
