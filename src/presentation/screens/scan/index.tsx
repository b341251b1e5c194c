import { useState } from 'react';

import { MAX_SCAN_IMAGE_COUNT } from '@domain/capture/scan-calls';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Notice, ServerFailureNotice } from '@presentation/base/widgets/feedback/notice';
import { ProgressPanel } from '@presentation/base/widgets/feedback/progress-panel';
import { ScrollBody, StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { ImagePickerButtons } from '@presentation/base/widgets/media/image-picker-buttons';
import { DiscardPrompt, useDiscardPrompt } from '@presentation/base/widgets/sheets/discard-prompt';
import { useTranslator } from '@presentation/i18n/use-translator';
import type { ScreenProps } from '@presentation/navigation/routes';

import { PageList } from './body/page-list';
import { useScanRequest } from './hooks/use-scan-request';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { translate } = useTranslator();
  const [pageUris, setPageUris] = useState<string[]>([]);
  const [hasExceededLimit, setHasExceededLimit] = useState(false);
  const discardPrompt = useDiscardPrompt(pageUris.length > 0);
  const scan = useScanRequest((draftId) => {
    discardPrompt.disablePrompt();
    navigation.replace('RecipeEditor', { draftId });
  });
  const isRunning = scan.uploadedCount !== null;
  const startScan = () => scan.startScan(pageUris);

  function changePages(uris: string[]): void {
    const allUris = [...new Set(uris)];
    setHasExceededLimit(allUris.length > MAX_SCAN_IMAGE_COUNT);
    setPageUris(allUris.slice(0, MAX_SCAN_IMAGE_COUNT));
  }

  function renderFooter() {
    if (scan.uploadedCount === null) {
      return (
        <>
          <ServerFailureNotice failure={scan.failure} onRetry={startScan} />
          <Button icon="scan" label={translate('scan.submit')} isDisabled={pageUris.length === 0} onPress={startScan} />
        </>
      );
    }
    const total = pageUris.length;
    return (
      <>
        {scan.uploadedCount < total ? (
          <ProgressPanel
            message={translate('scan.uploading', { number: scan.uploadedCount + 1, total })}
            fraction={scan.uploadedCount / total}
          />
        ) : (
          <ProgressPanel message={translate('scan.reading')} />
        )}
        <Button variant="text" label={translate('common.cancel')} onPress={scan.cancelScan} />
      </>
    );
  }

  return (
    <StackScreen column="form" title={translate('scan.title')} footer={renderFooter()}>
      <ScrollBody column="form">
        <Notice icon="scan" message={translate('scan.intro', { maximum: MAX_SCAN_IMAGE_COUNT })} />
        <ImagePickerButtons
          maxCount={isRunning ? 0 : MAX_SCAN_IMAGE_COUNT - pageUris.length}
          onPick={(uris) => changePages([...pageUris, ...uris])}
        />
        {hasExceededLimit && <Notice isWarning message={translate('scan.limit', { maximum: MAX_SCAN_IMAGE_COUNT })} />}
        {pageUris.length > 0 && <PageList pageUris={pageUris} isLocked={isRunning} onChange={changePages} />}
      </ScrollBody>
      <DiscardPrompt {...discardPrompt} />
    </StackScreen>
  );
}
