import { useEffect, useState } from 'react';

import { useApplication } from '@presentation/base/hooks/use-application';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Skeleton } from '@presentation/base/widgets/feedback/skeleton';
import { StatusMessage } from '@presentation/base/widgets/feedback/status-message';
import { StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { useTranslator } from '@presentation/i18n/use-translator';

const LOAD_TIMEOUT_MS = 12_000;

/** Shown between a sign-in and the server's answer on which household the user belongs to. */
export function ProfileLoadingScreen() {
  const { session, account } = useApplication();
  const { translate } = useTranslator();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (hasTimedOut) return;
    const timer = setTimeout(() => setHasTimedOut(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTimedOut]);

  function retryLoad(): void {
    setHasTimedOut(false);
    session.reloadProfile();
  }

  return (
    <StackScreen column="form">
      {hasTimedOut ? (
        <StatusMessage
          isWarning
          icon="offline"
          title={translate('failures.offline')}
          message={translate('failures.timeout')}
        >
          <Button label={translate('common.retry')} onPress={retryLoad} />
          <Button variant="text" label={translate('account.signOut')} onPress={account.signOut} />
        </StatusMessage>
      ) : (
        <Skeleton column="grid" />
      )}
    </StackScreen>
  );
}
