import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTranslator } from '@presentation/i18n/use-translator';

import { columns, type ColumnName } from '../../theme/layout';
import { minHeight, radius, space } from '../../theme/tokens';
import { createStyleHook } from '../../theme/use-palette';

const BLOCK_COUNT = 8;
const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Placeholder blocks in the shape of what is loading: cards in a grid, otherwise rows. */
export function Skeleton({ column }: { column: ColumnName }) {
  const styles = useStyles();
  const { translate } = useTranslator();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[columns[column], styles.blocks, PULSE_ANIMATION]}
    >
      {Array.from({ length: BLOCK_COUNT }, (_, index) => (
        <View key={index} style={[styles.block, column === 'grid' && styles.cardBlock]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  blocks: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    overflow: 'hidden',
    paddingTop: space.sm,
  },
  block: { width: '100%', height: minHeight.listRow, borderRadius: radius.card, backgroundColor: palette.surfaceMuted },
  cardBlock: { flexGrow: 1, width: '20%', minWidth: 130, height: 200 },
}));
