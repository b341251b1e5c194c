import { useStore } from 'zustand';

import type { Member } from '@domain/household/household';
import { useTranslator } from '@presentation/i18n/use-translator';

import { useWorkspace } from '../../hooks/use-workspace';
import { IconButton } from '../buttons/button';
import { InfoRow, RowGroup } from '../layout/card';

interface MemberListProps {
  /** When given, every member but the user has a button that calls it. */
  onManage?(member: Member): void;
}

export function MemberList({ onManage }: MemberListProps) {
  const { roster, scope } = useWorkspace();
  const { translate } = useTranslator();
  const members = useStore(roster.store, (state) => state.members);

  return (
    <RowGroup>
      {members.map((member) => {
        const name = member.display_name;
        const isUser = member.user_id === scope.userId;
        return (
          <InfoRow
            key={member.user_id}
            icon={member.role === 'owner' ? 'owner' : 'user'}
            title={isUser ? translate('settings.you', { name }) : name}
            subtitle={translate(`settings.${member.role}`)}
            accessory={
              onManage &&
              !isUser && (
                <IconButton
                  icon="more"
                  label={translate('common.optionsFor', { name })}
                  onPress={() => onManage(member)}
                />
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}
