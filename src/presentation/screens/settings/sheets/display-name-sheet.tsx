import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { displayNameSchema } from '@domain/account/user-profile';
import { useApplication } from '@presentation/base/hooks/use-application';
import { useAsyncAction } from '@presentation/base/hooks/use-async-action';
import { Button } from '@presentation/base/widgets/buttons/button';
import { FailureNotice } from '@presentation/base/widgets/feedback/notice';
import { DisplayNameField } from '@presentation/base/widgets/inputs/form-field';
import { Sheet } from '@presentation/base/widgets/sheets/sheet';
import { useTranslator } from '@presentation/i18n/use-translator';

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameSheet({ displayName, onClose }: { displayName: string; onClose(): void }) {
  const { account } = useApplication();
  const { translate } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName } });

  const submitForm = handleSubmit(async (values) => {
    if ((await runAction(() => account.setDisplayName(values.displayName))).ok) onClose();
  });

  return (
    <Sheet
      title={translate('account.displayName')}
      onClose={onClose}
      footer={<Button label={translate('common.save')} isBusy={isRunning} onPress={submitForm} />}
    >
      <DisplayNameField isLabelHidden control={control} name="displayName" onSubmitEditing={submitForm} />
      <FailureNotice failure={failure} />
    </Sheet>
  );
}
