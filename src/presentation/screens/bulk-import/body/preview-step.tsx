import { useCallback, useState } from 'react';
import { FlatList, View } from 'react-native';

import type { PreviewEntry } from '@domain/capture/import-job';
import { useIsOnline } from '@presentation/base/hooks/use-application';
import { useAsyncAction } from '@presentation/base/hooks/use-async-action';
import { useQuery } from '@presentation/base/hooks/use-query';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { columns, layout } from '@presentation/base/theme/layout';
import { Button } from '@presentation/base/widgets/buttons/button';
import { FailureNotice } from '@presentation/base/widgets/feedback/notice';
import { Skeleton } from '@presentation/base/widgets/feedback/skeleton';
import { FactRow } from '@presentation/base/widgets/layout/fact-row';
import { ScrollBody, ScreenFooter } from '@presentation/base/widgets/layout/stack-screen';
import { useTranslator } from '@presentation/i18n/use-translator';

import { CloseJobButton } from './close-job-button';
import { PreviewRow } from '../items/preview-row';

const ENTRY_STATUSES = ['new', 'duplicate', 'unreadable'] as const;

function selectIndexes(entries: PreviewEntry[], statuses: PreviewEntry['status'][]): Set<number> {
  return new Set(entries.filter((entry) => statuses.includes(entry.status)).map((entry) => entry.index));
}

function PreviewList({ jobId, entries }: { jobId: string; entries: PreviewEntry[] }) {
  const { bulkImport } = useWorkspace();
  const { translate } = useTranslator();
  const { runAction, isRunning, failure } = useAsyncAction();
  const isOnline = useIsOnline();
  const [selectedIndexes, setSelectedIndexes] = useState(() => selectIndexes(entries, ['new']));

  function toggleEntry(index: number): void {
    const nextIndexes = new Set(selectedIndexes);
    if (!nextIndexes.delete(index)) nextIndexes.add(index);
    setSelectedIndexes(nextIndexes);
  }

  const counts = ENTRY_STATUSES.map((status) => ({
    label: translate(`bulk.${status}`),
    value: String(selectIndexes(entries, [status]).size),
  }));

  return (
    <>
      <View style={[columns.list, layout.fill]}>
        <FactRow facts={counts} />
        <View style={layout.tightRow}>
          <Button
            variant="text"
            label={translate('bulk.selectAll')}
            onPress={() => setSelectedIndexes(selectIndexes(entries, ['new', 'duplicate']))}
            style={layout.fill}
          />
          <Button
            variant="text"
            label={translate('bulk.selectNone')}
            onPress={() => setSelectedIndexes(new Set())}
            style={layout.fill}
          />
        </View>
        <FlatList
          windowSize={5}
          data={entries}
          extraData={selectedIndexes}
          keyExtractor={(entry) => String(entry.index)}
          renderItem={({ item }) => (
            <PreviewRow
              entry={item}
              isSelected={selectedIndexes.has(item.index)}
              onToggle={() => toggleEntry(item.index)}
            />
          )}
        />
      </View>
      <ScreenFooter>
        <FailureNotice failure={failure} />
        <Button
          label={translate('bulk.submit', { count: selectedIndexes.size })}
          isDisabled={selectedIndexes.size === 0 || !isOnline}
          isBusy={isRunning}
          onPress={() => runAction(() => bulkImport.importSelection(jobId, [...selectedIndexes]))}
        />
        <CloseJobButton variant="text" jobId={jobId} label={translate('common.cancel')} />
      </ScreenFooter>
    </>
  );
}

export function PreviewStep({ jobId }: { jobId: string }) {
  const { bulkImport } = useWorkspace();
  const { result, retryQuery } = useQuery(useCallback(() => bulkImport.fetchPreview(jobId), [bulkImport, jobId]));

  if (!result) return <Skeleton column="list" />;
  if (result.ok) return <PreviewList jobId={jobId} entries={result.value.entries} />;
  return (
    <ScrollBody column="form" isCentered>
      <FailureNotice failure={result.failure} onRetry={retryQuery} />
    </ScrollBody>
  );
}
