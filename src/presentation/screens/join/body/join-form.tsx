import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { displayNameSchema } from '@domain/account/user-profile';
import { useApplication } from '@presentation/base/hooks/use-application';
import { useAsyncAction } from '@presentation/base/hooks/use-async-action';
import { layout } from '@presentation/base/theme/layout';
import { Button } from '@presentation/base/widgets/buttons/button';
import { FailureNotice } from '@presentation/base/widgets/feedback/notice';
import { DisplayNameField } from '@presentation/base/widgets/inputs/form-field';
import { useTranslator } from '@presentation/i18n/use-translator';

const formSchema = z.object({ displayName: displayNameSchema });

export function JoinForm({ token, displayName }: { token: string; displayName: string }) {
  const { membership } = useApplication();
  const { translate } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName } });

  const submitForm = handleSubmit((values) => runAction(() => membership.joinHousehold(token, values.displayName)));

  return (
    <View style={layout.stack}>
      <DisplayNameField control={control} name="displayName" onSubmitEditing={submitForm} />
      <FailureNotice failure={failure} />
      <Button label={translate('household.join')} isBusy={isRunning} onPress={submitForm} />
    </View>
  );
}
