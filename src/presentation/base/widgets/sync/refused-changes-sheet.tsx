import { useStore } from 'zustand';

import { countActions } from '@application/sync/queue-storage';
import { useTranslator } from '@presentation/i18n/use-translator';

import { useWorkspace } from '../../hooks/use-workspace';
import { Button } from '../buttons/button';
import { Sheet } from '../sheets/sheet';
import { AppText } from '../text/app-text';

export function RefusedChangesSheet({ onClose }: { onClose(): void }) {
  const { sync } = useWorkspace();
  const { translate } = useTranslator();
  const refusedChanges = useStore(sync.data, (state) => state.refusedChanges);
  const subjects = refusedChanges.map((change) => {
    const fields = sync.getDocument(change)?.fields;
    return String(fields?.title ?? fields?.name ?? translate('plan.title'));
  });

  function retryChanges(): void {
    sync.reconnect();
    onClose();
  }

  function discardChanges(): void {
    void sync.discardRefusedChanges();
    onClose();
  }

  const footer = (
    <>
      <Button icon="sync" label={translate('common.retry')} onPress={retryChanges} />
      <Button variant="danger" label={translate('sync.discard')} onPress={discardChanges} />
    </>
  );
  return (
    <Sheet title={translate('sync.refused', { count: countActions(refusedChanges) })} onClose={onClose} footer={footer}>
      <AppText tone="muted">{translate('sync.refusedMessage')}</AppText>
      <AppText variant="strong">{[...new Set(subjects)].join(', ')}</AppText>
    </Sheet>
  );
}
