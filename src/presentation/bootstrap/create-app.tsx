import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createApplication } from '@application/application';
import type { AppServices } from '@domain/app-services';
import { ApplicationContext, useApplication } from '@presentation/base/hooks/use-application';
import { useQuery } from '@presentation/base/hooks/use-query';
import { ToastOutlet } from '@presentation/base/widgets/feedback/toast';
import { RootNavigator } from '@presentation/navigation/root-navigator';

import { AppearanceProvider } from './appearance-provider';
import { RecoveryBoundary, RecoveryScreen } from './recovery';

/** Keeps the splash screen up until the fonts and the stored state have loaded. */
function Startup() {
  const application = useApplication();
  const [areFontsLoaded, fontError] = useFonts({ Fraunces_600SemiBold, Inter_400Regular, Inter_600SemiBold });
  const { result, retryQuery } = useQuery(application.start);
  const isSessionKnown = useStore(application.session.store, (state) => state.status !== 'starting');
  const isReady = (areFontsLoaded || fontError !== null) && (isSessionKnown || result?.ok === false);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (result?.ok === false)
    return <RecoveryScreen messageKey={`failures.${result.failure.code}`} onRetry={retryQuery} />;
  return (
    <RecoveryBoundary>
      <RootNavigator />
      <ToastOutlet />
    </RecoveryBoundary>
  );
}

/** Builds the root component from the services that an entry point hands in. */
export function createApp(services: AppServices) {
  void SplashScreen.preventAutoHideAsync();
  const application = createApplication(services);
  void application.start();

  return function App() {
    return (
      <ApplicationContext value={application}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppearanceProvider>
              <Startup />
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ApplicationContext>
    );
  };
}
