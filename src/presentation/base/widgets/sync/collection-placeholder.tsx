import { useStore } from 'zustand';

import { useTranslator } from '@presentation/i18n/use-translator';

import { useWorkspace } from '../../hooks/use-workspace';
import type { ColumnName } from '../../theme/layout';
import { Button } from '../buttons/button';
import { Skeleton } from '../feedback/skeleton';
import { StatusMessage } from '../feedback/status-message';

/** Replaces a collection that is not complete on this device, so that it is never mistaken for an empty one. */
export function CollectionPlaceholder({ column }: { column: ColumnName }) {
  const { sync } = useWorkspace();
  const { translate } = useTranslator();
  const { status, isStorageLoaded, loadFailure } = useStore(sync.connection);

  if (loadFailure) {
    return (
      <StatusMessage
        isWarning
        icon="warning"
        title={translate('recovery.title')}
        message={translate(`failures.${loadFailure.code}`)}
      />
    );
  }
  if (!isStorageLoaded || status !== 'unreachable') return <Skeleton column={column} />;
  return (
    <StatusMessage icon="offline" title={translate('sync.notLoadedTitle')} message={translate('sync.notLoadedMessage')}>
      <Button label={translate('common.retry')} onPress={sync.reconnect} />
    </StatusMessage>
  );
}
