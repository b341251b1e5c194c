import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../../theme/layout';
import { minHeight, radius, space } from '../../theme/tokens';
import { createStyleHook } from '../../theme/use-palette';
import { Touchable } from '../buttons/touchable';
import { CheckMark } from '../inputs/check-mark';

/** The surface of one row in a list. */
export function RowSurface({ isDimmed, children }: PropsWithChildren<{ isDimmed?: boolean }>) {
  const styles = useStyles();
  return <View style={[styles.row, isDimmed && styles.dimmedRow]}>{children}</View>;
}

interface CheckRowProps extends PropsWithChildren {
  isChecked: boolean;
  onToggle(): void;
  onLongPress?(): void;
  isDisabled?: boolean;
  isDimmed?: boolean;
  accessory?: ReactNode;
}

/** A list row that is a checkbox over its whole width, apart from `accessory`. */
export function CheckRow({
  isChecked,
  onToggle,
  onLongPress,
  isDisabled,
  isDimmed,
  accessory,
  children,
}: CheckRowProps) {
  const styles = useStyles();
  return (
    <RowSurface isDimmed={isDimmed}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={onToggle}
        onLongPress={onLongPress}
        style={[layout.fill, layout.row, styles.target]}
      >
        <CheckMark isChecked={isChecked} />
        <View style={layout.fill}>{children}</View>
      </Touchable>
      {accessory}
    </RowSurface>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.xs,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  dimmedRow: { backgroundColor: 'transparent' },
  target: {
    outlineOffset: -2,
    borderRadius: radius.control,
    minHeight: minHeight.listRow,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
}));
