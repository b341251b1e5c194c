import { Text, type TextProps } from 'react-native';

import { textStyles } from '../../theme/tokens';
import { createStyleHook } from '../../theme/use-palette';

export type Tone = 'text' | 'muted' | 'primary' | 'accent' | 'onPrimary';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  isCentered?: boolean;
  isStruckThrough?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  isCentered,
  isStruckThrough,
  style,
  ...props
}: AppTextProps) {
  const styles = useStyles();
  return (
    <Text
      {...props}
      style={[
        styles[variant],
        styles[tone],
        isCentered && styles.centered,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
    />
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText variant="heading" role="heading">
      {children}
    </AppText>
  );
}

const useStyles = createStyleHook((palette) => ({
  ...textStyles,
  text: { color: palette.text },
  muted: { color: palette.muted },
  primary: { color: palette.primary },
  accent: { color: palette.accent },
  onPrimary: { color: palette.onPrimary },
  centered: { textAlign: 'center' },
  struckThrough: { textDecorationLine: 'line-through' },
}));
