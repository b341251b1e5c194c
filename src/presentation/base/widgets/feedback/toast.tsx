import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useTranslator } from '@presentation/i18n/use-translator';

import { useAnnouncement } from '../../hooks/use-announcement';
import { useApplication } from '../../hooks/use-application';
import { contentWidth, minHeight, radius } from '../../theme/tokens';

/** Clears the tab bar, and the footer button of the screens without one. */
const BOTTOM_OFFSET = 72;
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
const SHORT_MESSAGE_LENGTH = 50;

interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress(): void };
}

const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` in place of the current toast. */
export function showToast(message: string, action?: Toast['action']): void {
  toastStore.setState(({ toast }) => ({ toast: { id: (toast?.id ?? 0) + 1, message, action } }));
}

function hideToast(): void {
  toastStore.setState({ toast: null });
}

/** Renders the current toast, and turns background failures into toasts. */
export function ToastOutlet() {
  const toast = useStore(toastStore, (state) => state.toast);
  const { backgroundFailures, session } = useApplication();
  const latestFailure = useStore(backgroundFailures, (state) => state.latest);
  const { translate } = useTranslator();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!latestFailure) return;
    showToast(translate(`failures.${latestFailure.code}`));
    backgroundFailures.setState({ latest: null });
  }, [backgroundFailures, latestFailure, translate]);

  // A toast's action belongs to the household that was open when it appeared.
  useEffect(() => session.store.subscribe(hideToast), [session]);

  if (!toast) return null;
  const isShort = !toast.action && toast.message.length <= SHORT_MESSAGE_LENGTH;
  return (
    <Snackbar
      key={toast.id}
      visible
      role="status"
      action={toast.action && { ...toast.action, contentStyle: styles.action }}
      duration={isShort ? SHORT_DURATION_MS : LONG_DURATION_MS}
      onDismiss={hideToast}
      wrapperStyle={[styles.wrapper, { bottom: Math.max(BOTTOM_OFFSET, keyboardHeight) }]}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: contentWidth.form, alignSelf: 'center' },
  toast: { borderRadius: radius.control },
  action: { minHeight: minHeight.touchTarget },
});
