import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { PALETTES, type ColorScheme, type Palette } from './palettes';
import { fontFamily } from './tokens';

export type AppTheme = MD3Theme & { scheme: ColorScheme; navigation: NavigationTheme };

/** The return type requires every role, so none of Paper's default colours can show. */
function mapColorRoles(palette: Palette, inversePalette: Palette): MD3Theme['colors'] {
  const { background, surface, surfaceMuted, text, muted, primary, onPrimary, primaryTint, accent, accentTint } =
    palette;
  return {
    primary,
    onPrimary,
    primaryContainer: primaryTint,
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryTint,
    onSecondaryContainer: primary,
    tertiary: accent,
    onTertiary: onPrimary,
    tertiaryContainer: accentTint,
    onTertiaryContainer: accent,
    error: accent,
    onError: onPrimary,
    errorContainer: accentTint,
    onErrorContainer: accent,
    background,
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant: surfaceMuted,
    onSurfaceVariant: muted,
    surfaceDisabled: surfaceMuted,
    onSurfaceDisabled: muted,
    outline: palette.outline,
    outlineVariant: palette.divider,
    inverseSurface: inversePalette.surface,
    inverseOnSurface: inversePalette.text,
    inversePrimary: inversePalette.primary,
    shadow: palette.shadow,
    scrim: palette.backdrop,
    backdrop: palette.backdrop,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function buildTheme(scheme: ColorScheme): AppTheme {
  const isDark = scheme === 'dark';
  const palette = PALETTES[scheme];
  const { primary, background, surface, text, divider, accent } = palette;
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    scheme,
    colors: mapColorRoles(palette, isDark ? PALETTES.light : PALETTES.dark),
    // Each weight is a font family of its own, so no weight is synthesized on top of it.
    fonts: configureFonts({ config: { fontFamily: fontFamily.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    navigation: {
      dark: isDark,
      colors: { primary, background, text, card: surface, border: divider, notification: accent },
      fonts: DefaultTheme.fonts,
    },
  };
}

export const THEMES: Record<ColorScheme, AppTheme> = { light: buildTheme('light'), dark: buildTheme('dark') };
