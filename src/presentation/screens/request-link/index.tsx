import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { emailSchema } from '@domain/account/user-profile';
import { useApplication } from '@presentation/base/hooks/use-application';
import { useAsyncAction } from '@presentation/base/hooks/use-async-action';
import { Button } from '@presentation/base/widgets/buttons/button';
import { FailureNotice, Notice } from '@presentation/base/widgets/feedback/notice';
import { StatusMessage } from '@presentation/base/widgets/feedback/status-message';
import { EmailField } from '@presentation/base/widgets/inputs/form-field';
import { ScrollBody, StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { useTranslator } from '@presentation/i18n/use-translator';
import type { ScreenProps } from '@presentation/navigation/routes';

const formSchema = z.object({ email: emailSchema });

export function RequestLinkScreen({ route }: ScreenProps<'RequestLink'>) {
  const { account } = useApplication();
  const { translate } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const [recipient, setRecipient] = useState<string | null>(null);

  const submitForm = handleSubmit(async ({ email }) => {
    if ((await runAction(() => account.requestSignInLink(email))).ok) setRecipient(email);
  });

  return (
    <StackScreen
      column="form"
      title={translate('account.linkTitle')}
      footer={!recipient && <Button label={translate('account.sendLink')} isBusy={isRunning} onPress={submitForm} />}
    >
      {recipient ? (
        <StatusMessage
          icon="mail"
          title={translate('account.linkSentTitle')}
          message={translate('account.linkSent', { email: recipient })}
        >
          <Button variant="text" label={translate('account.sendAgain')} onPress={() => setRecipient(null)} />
        </StatusMessage>
      ) : (
        <ScrollBody column="form">
          <Notice icon="mail" message={translate('account.linkIntro')} />
          <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
          <FailureNotice failure={failure} onRetry={submitForm} />
        </ScrollBody>
      )}
    </StackScreen>
  );
}
