import type { Result } from '@core/result';
import { useTranslator } from '@presentation/i18n/use-translator';

import { Sheet } from './sheet';
import { useAsyncAction } from '../../hooks/use-async-action';
import { Button } from '../buttons/button';
import { FailureNotice } from '../feedback/notice';
import { AppText } from '../text/app-text';

interface QuestionSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this succeeds, and shows the failure otherwise. */
  onConfirm(): Promise<Result<unknown>>;
  onClose(): void;
}

export function QuestionSheet({ title, message, confirmLabel, isDestructive, onConfirm, onClose }: QuestionSheetProps) {
  const { translate } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();

  async function confirmAction(): Promise<void> {
    if ((await runAction(onConfirm)).ok) onClose();
  }

  const footer = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'filled'}
        label={confirmLabel}
        isBusy={isRunning}
        onPress={confirmAction}
      />
      <Button variant="text" label={translate('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <AppText tone="muted">{message}</AppText>
      <FailureNotice failure={failure} />
    </Sheet>
  );
}
