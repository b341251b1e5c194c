import { useState } from 'react';
import { useStore } from 'zustand';

import { useApplication } from '@presentation/base/hooks/use-application';
import { PasswordSheet } from '@presentation/base/widgets/account/password-sheet';
import { Button } from '@presentation/base/widgets/buttons/button';
import { StatusMessage } from '@presentation/base/widgets/feedback/status-message';
import { StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { useTranslator } from '@presentation/i18n/use-translator';

import { HouseholdReview } from './body/household-review';

/** Follows a link sign-in that voided the old password, or after which the user asked to set a new one. */
export function AccountReviewScreen() {
  const { pendingSteps, session } = useApplication();
  const { translate } = useTranslator();
  const isReview = useStore(pendingSteps.store, (state) => state.account_step === 'review');
  const hasHousehold = useStore(session.store, (state) => state.status === 'ready');
  const [isPasswordSheetOpen, setIsPasswordSheetOpen] = useState(false);
  const finishStep = () => pendingSteps.dismissStep('account_step');

  if (!isReview) return <PasswordSheet onClose={finishStep} />;
  return (
    <StackScreen
      column="form"
      footer={<Button label={translate(hasHousehold ? 'account.stay' : 'account.continue')} onPress={finishStep} />}
    >
      <StatusMessage
        icon="password"
        title={translate('account.reviewTitle')}
        message={translate('account.reviewIntro')}
      >
        <Button variant="tonal" label={translate('account.setPassword')} onPress={() => setIsPasswordSheetOpen(true)} />
        {hasHousehold && <HouseholdReview />}
      </StatusMessage>
      {isPasswordSheetOpen && <PasswordSheet onClose={() => setIsPasswordSheetOpen(false)} />}
    </StackScreen>
  );
}
