import { useTranslator } from '@presentation/i18n/use-translator';

import { useApplication } from '../../hooks/use-application';
import { QuestionSheet } from '../sheets/question-sheet';

export function DeleteAccountSheet({ userId, onClose }: { userId: string; onClose(): void }) {
  const { account } = useApplication();
  const { translate } = useTranslator();
  return (
    <QuestionSheet
      isDestructive
      title={translate('settings.deleteAccount')}
      message={translate('settings.deleteAccountMessage')}
      confirmLabel={translate('settings.deleteAccount')}
      onConfirm={() => account.deleteAccount(userId)}
      onClose={onClose}
    />
  );
}
