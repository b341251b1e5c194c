import type { PropsWithChildren } from 'react';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@presentation/base/theme/layout';
import { space } from '@presentation/base/theme/tokens';
import { useIsWideLayout } from '@presentation/base/theme/use-palette';

/** Puts its children side by side on a wide screen, and leaves them stacked on a phone. */
export function ColumnPair({ children }: PropsWithChildren) {
  if (!useIsWideLayout()) return children;
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => child && <View style={layout.fill}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.xxl } });
