import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { emailSchema, passwordSchema } from '@domain/account/user-profile';
import { useApplication } from '@presentation/base/hooks/use-application';
import { useAsyncAction } from '@presentation/base/hooks/use-async-action';
import { layout } from '@presentation/base/theme/layout';
import { Button } from '@presentation/base/widgets/buttons/button';
import { FailureNotice } from '@presentation/base/widgets/feedback/notice';
import { EmailField, PasswordField } from '@presentation/base/widgets/inputs/form-field';
import { ScrollBody, StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { useTranslator } from '@presentation/i18n/use-translator';
import type { ScreenProps } from '@presentation/navigation/routes';

const signUpSchema = z.object({ email: emailSchema, password: passwordSchema });
const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) });

/** Serves both sign-in and sign-up, which take the same two fields. */
export function CredentialsScreen({ navigation, route }: ScreenProps<'SignIn' | 'SignUp'>) {
  const isSignUp = route.name === 'SignUp';
  const { account } = useApplication();
  const { translate } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(isSignUp ? signUpSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(({ email, password }) =>
    runAction(() => (isSignUp ? account.signUp(email, password) : account.signInWithPassword(email, password))),
  );
  const openLinkRequest = () => navigation.navigate('RequestLink', { email: getValues('email') });
  const title = translate(isSignUp ? 'account.signUp' : 'account.signIn');

  return (
    <StackScreen column="form" title={title} footer={<Button label={title} isBusy={isRunning} onPress={submitForm} />}>
      <ScrollBody column="form">
        <View style={layout.stack}>
          <EmailField
            control={control}
            name="email"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <PasswordField
            control={control}
            name="password"
            isNew={isSignUp}
            label={translate('account.password')}
            onSubmitEditing={submitForm}
          />
        </View>
        <FailureNotice failure={failure} onRetry={submitForm} />
        <View style={layout.tightStack}>
          <Button variant="tonal" icon="mail" label={translate('account.useLink')} onPress={openLinkRequest} />
          {!isSignUp && <Button variant="text" label={translate('account.forgotPassword')} onPress={openLinkRequest} />}
        </View>
      </ScrollBody>
    </StackScreen>
  );
}
