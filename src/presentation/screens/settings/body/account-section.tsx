import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApplication } from '@presentation/base/hooks/use-application';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { layout } from '@presentation/base/theme/layout';
import { DeleteAccountSheet } from '@presentation/base/widgets/account/delete-account-sheet';
import { PasswordSheet } from '@presentation/base/widgets/account/password-sheet';
import { InfoRow, RowGroup } from '@presentation/base/widgets/layout/card';
import { QuestionSheet } from '@presentation/base/widgets/sheets/question-sheet';
import { SectionTitle } from '@presentation/base/widgets/text/app-text';
import { useTranslator } from '@presentation/i18n/use-translator';

import { DisplayNameSheet } from '../sheets/display-name-sheet';
import { SignOutSheet } from '../sheets/sign-out-sheet';

type SheetName = 'displayName' | 'password' | 'signOut' | 'exitHousehold' | 'deleteAccount';

export function AccountSection() {
  const { membership, session } = useApplication();
  const { roster, scope } = useWorkspace();
  const { translate } = useTranslator();
  const email = useStore(session.store, (state) => ('user' in state ? state.user.email : ''));
  const members = useStore(roster.store, (state) => state.members);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  const closeSheet = () => setOpenSheet(null);
  const ownMember = members.find((member) => member.user_id === scope.userId);
  const isSoleMember = members.length === 1;
  const exitLabel = translate(isSoleMember ? 'settings.deleteHousehold' : 'settings.leave');
  const transferHint =
    ownMember?.role === 'owner' && !isSoleMember ? translate('failures.owner_must_transfer') : undefined;

  return (
    <View style={layout.tightStack}>
      <SectionTitle>{translate('settings.account')}</SectionTitle>
      <RowGroup>
        <InfoRow
          icon="user"
          title={translate('account.displayName')}
          subtitle={ownMember?.display_name}
          onPress={() => setOpenSheet('displayName')}
        />
        <InfoRow icon="password" title={translate('account.setPassword')} onPress={() => setOpenSheet('password')} />
        <InfoRow
          icon="signOut"
          title={translate('account.signOut')}
          subtitle={email}
          onPress={() => setOpenSheet('signOut')}
        />
      </RowGroup>
      <RowGroup>
        <InfoRow
          isDestructive
          icon="leave"
          title={exitLabel}
          subtitle={transferHint}
          onPress={() => setOpenSheet('exitHousehold')}
        />
        <InfoRow
          isDestructive
          icon="delete"
          title={translate('settings.deleteAccount')}
          subtitle={transferHint}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </RowGroup>

      {openSheet === 'displayName' && (
        <DisplayNameSheet displayName={ownMember?.display_name ?? ''} onClose={closeSheet} />
      )}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet userId={scope.userId} onClose={closeSheet} />}
      {openSheet === 'exitHousehold' && (
        <QuestionSheet
          isDestructive
          title={exitLabel}
          message={translate(isSoleMember ? 'settings.deleteHouseholdMessage' : 'settings.leaveMessage')}
          confirmLabel={exitLabel}
          onConfirm={isSoleMember ? membership.deleteHousehold : membership.leaveHousehold}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
