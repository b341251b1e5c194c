import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { createSuccess, type Result } from '@core/result';

/** Holds back any navigation away from the screen while `hasUnsavedChanges`, until the user has decided. */
export function useDiscardPrompt(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges) return;
    const requestConfirmation = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [hasUnsavedChanges]);

  return {
    isOpen: blockedAction !== null,
    cancelLeaving: () => setBlockedAction(null),
    async confirmLeaving(): Promise<Result> {
      if (blockedAction) navigation.dispatch(blockedAction);
      return createSuccess(undefined);
    },
    disablePrompt(): void {
      isDisabledRef.current = true;
    },
  };
}
