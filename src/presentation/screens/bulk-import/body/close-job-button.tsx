import { useAsyncAction } from '@presentation/base/hooks/use-async-action';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { Button } from '@presentation/base/widgets/buttons/button';
import { ServerFailureNotice } from '@presentation/base/widgets/feedback/notice';

interface CloseJobButtonProps {
  jobId: string;
  label: string;
  variant?: 'filled' | 'text';
}

export function CloseJobButton({ jobId, label, variant }: CloseJobButtonProps) {
  const { bulkImport } = useWorkspace();
  const { runAction, isRunning, failure } = useAsyncAction();

  const closeJob = () => runAction(() => bulkImport.closeJob(jobId));

  return (
    <>
      <ServerFailureNotice failure={failure} />
      <Button variant={variant} label={label} isBusy={isRunning} onPress={closeJob} />
    </>
  );
}
