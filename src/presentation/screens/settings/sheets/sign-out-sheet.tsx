import { useApplication } from '@presentation/base/hooks/use-application';
import { useUnsentCount } from '@presentation/base/hooks/use-workspace';
import { QuestionSheet } from '@presentation/base/widgets/sheets/question-sheet';
import { useTranslator } from '@presentation/i18n/use-translator';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { account } = useApplication();
  const { translate } = useTranslator();
  const count = useUnsentCount();
  return (
    <QuestionSheet
      title={translate('account.signOut')}
      message={translate(count > 0 ? 'settings.unsentWarning' : 'settings.signOutMessage', { count })}
      confirmLabel={translate('account.signOut')}
      onConfirm={account.signOut}
      onClose={onClose}
    />
  );
}
