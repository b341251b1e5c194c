import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { captureResult } from '@core/result';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';

const KEEP_AWAKE_TAG = 'shopping-list';

/** Keeps the screen awake while the list has focus, and lets the list sort itself once the user has left it. */
export function useShoppingMode(): void {
  const { listView } = useWorkspace();

  useFocusEffect(
    useCallback(() => {
      // The system may refuse the wake lock, for example in battery saver mode. The list works without it.
      const activation = captureResult(() => activateKeepAwakeAsync(KEEP_AWAKE_TAG));
      const appStateSubscription = AppState.addEventListener('change', listView.releaseLayout);

      return () => {
        void activation.then(() => captureResult(() => deactivateKeepAwake(KEEP_AWAKE_TAG)));
        appStateSubscription.remove();
        listView.releaseLayout();
      };
    }, [listView]),
  );
}
