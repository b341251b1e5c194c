import { useNavigation } from '@react-navigation/native';

import type { ImportJob } from '@domain/capture/import-job';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { Button } from '@presentation/base/widgets/buttons/button';
import { ProgressPanel } from '@presentation/base/widgets/feedback/progress-panel';
import { StatusMessage } from '@presentation/base/widgets/feedback/status-message';
import { Section } from '@presentation/base/widgets/layout/section';
import { ScrollBody } from '@presentation/base/widgets/layout/stack-screen';
import { useTranslator } from '@presentation/i18n/use-translator';

import { CloseJobButton } from './close-job-button';

/** The steps that need no decision: waiting, reading, importing, and the summary or failure at the end. */
export function JobStatus({ job }: { job: ImportJob }) {
  const navigation = useNavigation();
  const { bulkImport } = useWorkspace();
  const { translate } = useTranslator();
  const { job_id: jobId, status, done, total, summary } = job;

  function dismissSummary(): void {
    void bulkImport.closeJob(jobId);
    navigation.goBack();
  }

  if (status === 'done') {
    const skipped = translate('bulk.skipped', {
      duplicate: summary.duplicate_count,
      unreadable: summary.unreadable_count,
      unselected: summary.unselected_count,
    });
    return (
      <StatusMessage
        icon="success"
        title={translate('bulk.imported', { count: summary.imported_count })}
        message={skipped}
      >
        <Button label={translate('common.done')} onPress={dismissSummary} />
      </StatusMessage>
    );
  }

  if (status === 'failed') {
    return (
      <StatusMessage
        isWarning
        icon="file"
        title={translate('bulk.failedTitle')}
        message={translate(`failures.${job.error ?? 'unexpected'}`)}
      >
        <CloseJobButton jobId={jobId} label={translate('bulk.pickAnother')} />
      </StatusMessage>
    );
  }

  const step = status === 'preview' ? 'processing' : status;
  return (
    <ScrollBody column="form" isCentered>
      <Section title={job.file_name}>
        <ProgressPanel
          message={translate(`bulk.${step}`, { done, total })}
          fraction={step === 'importing' ? done / total : undefined}
        />
        <CloseJobButton variant="text" jobId={jobId} label={translate('common.cancel')} />
      </Section>
    </ScrollBody>
  );
}
