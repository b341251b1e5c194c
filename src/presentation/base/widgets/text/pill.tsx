import { View } from 'react-native';

import { AppText } from './app-text';
import { radius, space } from '../../theme/tokens';
import { createStyleHook } from '../../theme/use-palette';

export function Pill({ label }: { label: string }) {
  return (
    <View style={useStyles().pill}>
      <AppText variant="label" tone="primary" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  pill: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.primaryTint,
  },
}));
