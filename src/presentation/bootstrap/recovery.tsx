import { Component, type PropsWithChildren } from 'react';

import { Button } from '@presentation/base/widgets/buttons/button';
import { StatusMessage } from '@presentation/base/widgets/feedback/status-message';
import type { MessageKey } from '@presentation/i18n/translator';
import { useTranslator } from '@presentation/i18n/use-translator';

export function RecoveryScreen({ messageKey, onRetry }: { messageKey: MessageKey; onRetry(): void }) {
  const { translate } = useTranslator();
  return (
    <StatusMessage isWarning icon="warning" title={translate('recovery.title')} message={translate(messageKey)}>
      <Button label={translate('common.retry')} onPress={onRetry} />
    </StatusMessage>
  );
}

/** Catches render errors. The application lives outside React, so the queue and its delivery continue. */
export class RecoveryBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen messageKey="recovery.message" onRetry={() => this.setState({ hasError: false })} />;
  }
}
