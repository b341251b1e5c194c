import { useNavigation } from '@react-navigation/native';

import { useTranslator } from '@presentation/i18n/use-translator';

import { Button } from '../buttons/button';

export function AuthButtons() {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  return (
    <>
      <Button label={translate('account.signUp')} onPress={() => navigation.navigate('SignUp')} />
      <Button variant="tonal" label={translate('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </>
  );
}
