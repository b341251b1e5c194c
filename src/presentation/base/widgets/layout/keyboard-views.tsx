import { Platform } from 'react-native';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Room between the focused field and the keyboard, for the footer and for the field's error. */
const FOCUSED_FIELD_CLEARANCE = 140;

/** For a list below a text field: taps reach the rows, and dragging closes the keyboard. */
export const LIST_KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // A browser would blur the field on every scroll event, also on one that a new row causes.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;

/** Ends above the keyboard, which covers the bottom inset. */
export function KeyboardFrame({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-useSafeAreaInsets().bottom} style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Keeps the focused field in view. */
export function FormScrollView(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView {...props} bottomOffset={FOCUSED_FIELD_CLEARANCE} keyboardShouldPersistTaps="handled" />
  );
}
