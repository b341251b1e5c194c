import { useStore } from 'zustand';

import { useIsOnline } from '@presentation/base/hooks/use-application';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { Button } from '@presentation/base/widgets/buttons/button';
import { ProgressPanel } from '@presentation/base/widgets/feedback/progress-panel';
import { Skeleton } from '@presentation/base/widgets/feedback/skeleton';
import { Section } from '@presentation/base/widgets/layout/section';
import { ScrollBody, StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { useTranslator } from '@presentation/i18n/use-translator';

import { FileStep } from './body/file-step';
import { JobStatus } from './body/job-status';
import { PreviewStep } from './body/preview-step';

/** Shows the step that the household's import job is at, so it resumes after a restart and on another device. */
export function BulkImportScreen() {
  const { bulkImport } = useWorkspace();
  const { translate } = useTranslator();
  const { job, upload } = useStore(bulkImport.store);
  const isOnline = useIsOnline();

  function renderStep() {
    if (upload) {
      return (
        <ScrollBody column="form" isCentered>
          <Section title={upload.fileName}>
            <ProgressPanel message={translate('bulk.uploading')} fraction={upload.fraction} />
            <Button variant="text" label={translate('common.cancel')} onPress={bulkImport.cancelUpload} />
          </Section>
        </ScrollBody>
      );
    }
    if (job === undefined && isOnline) return <Skeleton column="list" />;
    if (!job) return <FileStep />;
    return job.status === 'preview' ? <PreviewStep key={job.job_id} jobId={job.job_id} /> : <JobStatus job={job} />;
  }

  return (
    <StackScreen column="list" title={translate('bulk.title')}>
      {renderStep()}
    </StackScreen>
  );
}
