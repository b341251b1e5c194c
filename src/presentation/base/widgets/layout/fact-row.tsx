import { useWindowDimensions, View } from 'react-native';

import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';
import { createStyleHook } from '../../theme/use-palette';
import { AppText } from '../text/app-text';

export interface Fact {
  label: string;
  value: string;
}

/** Figures side by side. They wrap when `minTileWidth` does not fit. */
export function FactRow({ facts, minTileWidth = 80 }: { facts: Fact[]; minTileWidth?: number }) {
  const styles = useStyles();
  const flexBasis = minTileWidth * useWindowDimensions().fontScale;
  return (
    <View style={layout.wrap}>
      {facts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { flexBasis }]}
        >
          <AppText variant="strong" isCentered>
            {value}
          </AppText>
          <AppText variant="caption" tone="muted" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.surfaceMuted,
  },
}));
