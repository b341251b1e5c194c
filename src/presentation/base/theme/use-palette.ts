import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';

import { PALETTES, type Palette } from './palettes';
import type { AppTheme } from './themes';
import { WIDE_LAYOUT_WIDTH } from './tokens';

export function usePalette(): Palette {
  return PALETTES[useTheme<AppTheme>().scheme];
}

/** Builds a style sheet once for each colour scheme and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useTheme<AppTheme>().scheme];
  };
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
}
