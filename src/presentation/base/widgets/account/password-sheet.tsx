import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { passwordSchema } from '@domain/account/user-profile';
import { useTranslator } from '@presentation/i18n/use-translator';

import { useApplication } from '../../hooks/use-application';
import { useAsyncAction } from '../../hooks/use-async-action';
import { Button } from '../buttons/button';
import { FailureNotice } from '../feedback/notice';
import { showToast } from '../feedback/toast';
import { PasswordField } from '../inputs/form-field';
import { Sheet } from '../sheets/sheet';

const formSchema = z.object({ password: passwordSchema });

export function PasswordSheet({ onClose }: { onClose(): void }) {
  const { account } = useApplication();
  const { translate } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });

  const submitForm = handleSubmit(async ({ password }) => {
    if (!(await runAction(() => account.setPassword(password))).ok) return;
    showToast(translate('account.passwordSaved'));
    onClose();
  });

  return (
    <Sheet
      title={translate('account.setPassword')}
      onClose={onClose}
      footer={<Button label={translate('common.save')} isBusy={isRunning} onPress={submitForm} />}
    >
      <PasswordField
        isNew
        control={control}
        name="password"
        label={translate('account.newPassword')}
        onSubmitEditing={submitForm}
      />
      <FailureNotice failure={failure} />
    </Sheet>
  );
}
