import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApplication } from '@presentation/base/hooks/use-application';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { layout } from '@presentation/base/theme/layout';
import { MemberList } from '@presentation/base/widgets/account/member-list';
import { Button } from '@presentation/base/widgets/buttons/button';
import { ProgressPanel } from '@presentation/base/widgets/feedback/progress-panel';
import { QuestionSheet } from '@presentation/base/widgets/sheets/question-sheet';
import { SectionTitle } from '@presentation/base/widgets/text/app-text';
import { useTranslator } from '@presentation/i18n/use-translator';

export function HouseholdReview() {
  const { membership } = useApplication();
  const { roster, scope } = useWorkspace();
  const { translate } = useTranslator();
  const { household, members } = useStore(roster.store);
  const [isConfirming, setIsConfirming] = useState(false);

  if (!household || members.length === 0) return <ProgressPanel message={translate('common.loading')} />;
  return (
    <View style={layout.tightStack}>
      <SectionTitle>{translate('account.reviewMembers', { name: household.name })}</SectionTitle>
      <MemberList />
      <Button variant="danger" label={translate('account.startAfresh')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <QuestionSheet
          isDestructive
          title={translate('account.startAfresh')}
          message={translate(members.length > 1 ? 'settings.leaveMessage' : 'settings.deleteHouseholdMessage')}
          confirmLabel={translate(members.length > 1 ? 'settings.leave' : 'settings.deleteHousehold')}
          onConfirm={() => membership.abandonHousehold(scope.userId, members)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
