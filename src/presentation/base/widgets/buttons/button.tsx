import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Touchable } from './touchable';
import { layout } from '../../theme/layout';
import { minHeight, radius, space } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/use-palette';
import { AppText, type Tone } from '../text/app-text';
import { Icon } from '../text/icon';
import type { IconName } from '../text/icon-set';

const CONTENT_TONES = {
  filled: 'onPrimary',
  tonal: 'primary',
  text: 'primary',
  danger: 'accent',
  raised: 'text',
  quiet: 'muted',
} satisfies Record<string, Tone>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_TONES;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy,
  ignoresPresses,
  isDisabled,
  style,
}: ButtonProps & { isBusy?: boolean; ignoresPresses?: boolean }) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = CONTENT_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || ignoresPresses}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={20} color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <AppText variant="strong" tone={tone} isCentered style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A round button that shows only `icon`. `label` is what a screen reader says. */
export function IconButton({
  label,
  onPress,
  variant = 'quiet',
  icon,
  isDisabled,
  style,
}: ButtonProps & { icon: IconName }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.iconButton, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} tone={CONTENT_TONES[variant]} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: minHeight.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: minHeight.touchTarget,
    height: minHeight.touchTarget,
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: palette.primary },
  tonal: { backgroundColor: palette.primaryTint },
  danger: { backgroundColor: palette.accentTint },
  raised: { backgroundColor: palette.surface, boxShadow: `0 1px 4px ${palette.shadow}` },
  text: {},
  quiet: {},
  disabled: { opacity: 0.4 },
}));
