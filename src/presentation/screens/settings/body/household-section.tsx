import { useState } from 'react';
import { useStore } from 'zustand';

import { MAX_MEMBER_COUNT, type Member } from '@domain/household/household';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { MemberList } from '@presentation/base/widgets/account/member-list';
import { ProgressPanel } from '@presentation/base/widgets/feedback/progress-panel';
import { Section } from '@presentation/base/widgets/layout/section';
import { useTranslator } from '@presentation/i18n/use-translator';

import { Invites } from './invites';
import { MemberSheet } from '../sheets/member-sheet';

export function HouseholdSection() {
  const { roster, scope } = useWorkspace();
  const { translate } = useTranslator();
  const { household, members } = useStore(roster.store);
  const [managedMember, setManagedMember] = useState<Member | null>(null);

  if (!household) return <ProgressPanel message={translate('common.loading')} />;
  const isOwner = household.owner_id === scope.userId;

  return (
    <Section
      title={household.name}
      caption={translate('household.memberCount', { count: members.length, maximum: MAX_MEMBER_COUNT })}
    >
      <MemberList onManage={isOwner ? setManagedMember : undefined} />
      <Invites householdName={household.name} isFull={members.length >= MAX_MEMBER_COUNT} canRevoke={isOwner} />
      {managedMember && <MemberSheet member={managedMember} onClose={() => setManagedMember(null)} />}
    </Section>
  );
}
