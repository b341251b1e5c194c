import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { fontFamily, minHeight, radius, space } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/use-palette';
import { AppText } from '../text/app-text';
import { Icon } from '../text/icon';
import type { IconName } from '../text/icon-set';

/** A multiline input grows with its text on phones. A browser needs this property for the same behaviour. */
const AUTO_GROW_STYLE: object = Platform.select({ web: { fieldSizing: 'content' }, default: {} });

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Gives `label` to screen readers only, for fields whose placeholder or position explains them. */
  isLabelHidden?: boolean;
  error?: string | false;
  hint?: string;
  icon?: IconName;
  /** A control inside the field, at its end. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  accessory,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" tone="muted" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focusedFrame, Boolean(error) && styles.invalidFrame]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone="muted" size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          cursorColor={palette.primary}
          selectionColor={Platform.select({ ios: palette.primary })}
          {...inputProps}
          style={[styles.input, inputProps.multiline && AUTO_GROW_STYLE]}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {accessory}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <AppText variant="caption" tone="accent" role="alert">
      {message}
    </AppText>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: { gap: space.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  focusedFrame: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalidFrame: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: minHeight.touchTarget,
    paddingHorizontal: space.md,
    paddingTop: 14,
    paddingBottom: 14,
    fontFamily: fontFamily.regular,
    fontSize: 16,
    color: palette.text,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
