import type { Result } from '@core/result';
import type { Member } from '@domain/household/household';
import { useApplication } from '@presentation/base/hooks/use-application';
import { useAsyncAction } from '@presentation/base/hooks/use-async-action';
import { Button } from '@presentation/base/widgets/buttons/button';
import { FailureNotice } from '@presentation/base/widgets/feedback/notice';
import { Sheet } from '@presentation/base/widgets/sheets/sheet';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { useTranslator } from '@presentation/i18n/use-translator';

export function MemberSheet({ member, onClose }: { member: Member; onClose(): void }) {
  const { membership } = useApplication();
  const { translate } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();

  async function applyToMember(action: (userId: string) => Promise<Result<unknown>>): Promise<void> {
    if ((await runAction(() => action(member.user_id))).ok) onClose();
  }

  const footer = (
    <>
      <Button
        variant="tonal"
        icon="owner"
        label={translate('settings.makeOwner')}
        isDisabled={isRunning}
        onPress={() => applyToMember(membership.transferOwnership)}
      />
      <Button
        variant="danger"
        icon="leave"
        label={translate('settings.removeMember')}
        isDisabled={isRunning}
        onPress={() => applyToMember(membership.removeMember)}
      />
    </>
  );
  return (
    <Sheet title={member.display_name} onClose={onClose} footer={footer}>
      <AppText tone="muted">{translate('settings.memberMessage')}</AppText>
      <FailureNotice failure={failure} />
    </Sheet>
  );
}
