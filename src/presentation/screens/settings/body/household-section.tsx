import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_MEMBER_COUNT, type Member } from '@domain/household/household';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { layout } from '@presentation/base/theme/layout';
import { MemberList } from '@presentation/base/widgets/account/member-list';
import { Notice } from '@presentation/base/widgets/feedback/notice';
import { ProgressPanel } from '@presentation/base/widgets/feedback/progress-panel';
import { AppText, SectionTitle } from '@presentation/base/widgets/text/app-text';

import { useTranslator } from '@presentation/i18n/use-translator';
import { InviteButton } from './invite-button';

import { OpenInvites } from './open-invites';
import { MemberSheet } from '../sheets/member-sheet';

export function HouseholdSection() {
  const { roster, scope } = useWorkspace();
  const { translate } = useTranslator();
  const { household, members } = useStore(roster.store);
  const [managedMember, setManagedMember] = useState<Member | null>(null);

  if (!household) return <ProgressPanel message={translate('common.loading')} />;
  const isOwner = household.owner_id === scope.userId;

  return (
    <View style={layout.tightStack}>
      <View>
        <SectionTitle>{household.name}</SectionTitle>
        <AppText variant="caption" tone="muted">
          {translate('household.memberCount', { count: members.length, maximum: MAX_MEMBER_COUNT })}
        </AppText>
      </View>
      <MemberList onManage={isOwner ? setManagedMember : undefined} />
      {members.length < MAX_MEMBER_COUNT ? (
        <InviteButton householdName={household.name} />
      ) : (
        <Notice message={translate('failures.household_full')} />
      )}
      <OpenInvites canRevoke={isOwner} />
      {managedMember && <MemberSheet member={managedMember} onClose={() => setManagedMember(null)} />}
    </View>
  );
}
