import { useStore } from 'zustand';

import { useApplication } from '@presentation/base/hooks/use-application';
import { useAsyncAction } from '@presentation/base/hooks/use-async-action';
import { Button } from '@presentation/base/widgets/buttons/button';
import { FailureNotice } from '@presentation/base/widgets/feedback/notice';
import { StatusMessage } from '@presentation/base/widgets/feedback/status-message';
import { StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { useTranslator } from '@presentation/i18n/use-translator';

/** The token is redeemed by a button and not by opening the link, so a mail scanner cannot use it up. */
export function SignInLinkScreen() {
  const { account, pendingSteps } = useApplication();
  const { translate } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();
  const token = useStore(pendingSteps.store, (state) => state.signInToken ?? '');

  const redeemLink = (setsPassword: boolean) => runAction(() => account.signInWithLink(token, { setsPassword }));
  const dismissLink = () => pendingSteps.dismissStep('signInToken');

  const isLinkInvalid = failure?.code === 'sign_in_link_invalid';
  const footer = isLinkInvalid ? (
    <Button label={translate('account.continue')} onPress={dismissLink} />
  ) : (
    <>
      <Button label={translate('account.signIn')} isBusy={isRunning} onPress={() => redeemLink(false)} />
      <Button
        variant="tonal"
        label={translate('account.signInAndSetPassword')}
        isDisabled={isRunning}
        onPress={() => redeemLink(true)}
      />
      <Button variant="text" label={translate('common.cancel')} onPress={dismissLink} />
    </>
  );
  return (
    <StackScreen column="form" footer={footer}>
      <StatusMessage icon="mail" title={translate('account.linkOpenedTitle')} message={translate('account.linkOpened')}>
        <FailureNotice failure={failure} />
      </StatusMessage>
    </StackScreen>
  );
}
