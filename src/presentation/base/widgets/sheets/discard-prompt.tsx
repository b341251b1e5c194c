import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { createSuccess } from '@core/result';
import { useTranslator } from '@presentation/i18n/use-translator';

import { QuestionSheet } from './question-sheet';

/** Blocks navigation away from the screen while `hasUnsavedInput`. Render the result with `DiscardPrompt`. */
export function useDiscardPrompt(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedInput) return;
    const requestConfirmation = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [hasUnsavedInput]);

  return {
    blockedAction,
    cancelNavigation: () => setBlockedAction(null),
    disablePrompt(): void {
      isDisabledRef.current = true;
    },
  };
}

export function DiscardPrompt({ blockedAction, cancelNavigation }: ReturnType<typeof useDiscardPrompt>) {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  if (!blockedAction) return null;
  return (
    <QuestionSheet
      isDestructive
      title={translate('editor.discardTitle')}
      message={translate('editor.discardMessage')}
      confirmLabel={translate('editor.discard')}
      onConfirm={async () => createSuccess(navigation.dispatch(blockedAction))}
      onClose={cancelNavigation}
    />
  );
}
