import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_HOUSEHOLD_NAME_LENGTH } from '@domain/household/household';
import { householdCalls } from '@domain/household/household-calls';
import { useApplication } from '@presentation/base/hooks/use-application';
import { useAsyncAction } from '@presentation/base/hooks/use-async-action';
import { layout } from '@presentation/base/theme/layout';
import { DeleteAccountSheet } from '@presentation/base/widgets/account/delete-account-sheet';
import { Button } from '@presentation/base/widgets/buttons/button';
import { FailureNotice, Notice } from '@presentation/base/widgets/feedback/notice';
import { StatusMessage } from '@presentation/base/widgets/feedback/status-message';
import { DisplayNameField, FormField } from '@presentation/base/widgets/inputs/form-field';
import { StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { useTranslator } from '@presentation/i18n/use-translator';

const formSchema = householdCalls.createHousehold.request;

export function HouseholdSetupScreen() {
  const { membership, account, session } = useApplication();
  const { translate } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();
  const state = useStore(session.store, (current) => (current.status === 'no_household' ? current : null));
  const [isDeletingAccount, setIsDeletingAccount] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', display_name: state?.displayName ?? '' },
  });

  const submitForm = handleSubmit((values) =>
    runAction(() => membership.createHousehold(values.name, values.display_name)),
  );

  return (
    <StackScreen
      column="form"
      footer={<Button label={translate('household.create')} isBusy={isRunning} onPress={submitForm} />}
    >
      <StatusMessage
        icon="members"
        title={translate('household.setupTitle')}
        message={translate('household.setupIntro')}
      >
        {state?.hasLostMembership && <Notice message={translate('household.lostMembership')} />}
        <View style={layout.stack}>
          <FormField
            control={control}
            name="name"
            label={translate('household.name')}
            errorMessage={translate('account.lengthError', { maximum: MAX_HOUSEHOLD_NAME_LENGTH })}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('display_name')}
          />
          <DisplayNameField control={control} name="display_name" onSubmitEditing={submitForm} />
        </View>
        <FailureNotice failure={failure} onRetry={submitForm} />
        <View style={layout.tightRow}>
          <Button variant="quiet" label={translate('account.signOut')} onPress={account.signOut} style={layout.fill} />
          <Button
            variant="quiet"
            label={translate('settings.deleteAccount')}
            onPress={() => setIsDeletingAccount(true)}
            style={layout.fill}
          />
        </View>
      </StatusMessage>
      {isDeletingAccount && state && (
        <DeleteAccountSheet userId={state.user.id} onClose={() => setIsDeletingAccount(false)} />
      )}
    </StackScreen>
  );
}
