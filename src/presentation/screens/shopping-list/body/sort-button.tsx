import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { radius, space } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/buttons/button';
import { useTranslator } from '@presentation/i18n/use-translator';

/** Floats above a pinned list that another member has changed, and sorts it when the user is ready. */
export function SortButton() {
  const { listView } = useWorkspace();
  const { translate } = useTranslator();
  const isUnsorted = useStore(listView.store, (state) => state.isUnsorted);
  const count = useStore(
    listView.store,
    ({ sections }) => sections.find(({ key }) => key === 'incoming')?.slotKeys.length ?? 0,
  );

  if (!isUnsorted) return null;
  const label = translate(count > 0 ? 'list.sortIncoming' : 'list.sortChanged', { count });
  return <Button icon="sort" label={label} onPress={listView.releaseLayout} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', bottom: space.lg, alignSelf: 'center', maxWidth: '92%', borderRadius: radius.pill },
});
