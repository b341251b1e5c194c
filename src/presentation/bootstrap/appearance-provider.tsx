import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import { useApplication } from '@presentation/base/hooks/use-application';
import { layout } from '@presentation/base/theme/layout';
import { PALETTES } from '@presentation/base/theme/palettes';
import { THEMES } from '@presentation/base/theme/themes';
import { TRANSLATORS } from '@presentation/i18n/translator';
import { TranslatorContext } from '@presentation/i18n/use-translator';

/** Applies the chosen language and theme, also to what the platform draws: keyboard, scroll bars and window. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { locale, theme } = useStore(useApplication().preferences.store);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const backgroundColor = PALETTES[scheme].background;

  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
    if (Platform.OS === 'web') {
      document.documentElement.lang = locale;
      document.documentElement.style.colorScheme = scheme;
    } else {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }
  }, [backgroundColor, locale, scheme, theme]);

  return (
    <TranslatorContext value={TRANSLATORS[locale]}>
      <PaperProvider theme={THEMES[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View role="main" style={[layout.fill, { backgroundColor }]}>
          {children}
        </View>
      </PaperProvider>
    </TranslatorContext>
  );
}
