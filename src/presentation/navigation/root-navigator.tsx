import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { enableScreens } from 'react-native-screens';
import { useStore } from 'zustand';

import type { SessionState } from '@application/account/session';
import { useApplication } from '@presentation/base/hooks/use-application';
import { OpenWorkspaceContext } from '@presentation/base/hooks/use-workspace';
import type { AppTheme } from '@presentation/base/theme/themes';
import { AccountReviewScreen } from '@presentation/screens/account-review';
import { BulkImportScreen } from '@presentation/screens/bulk-import';
import { CredentialsScreen } from '@presentation/screens/credentials';
import { HouseholdSetupScreen } from '@presentation/screens/household-setup';
import { JoinScreen } from '@presentation/screens/join';
import { ProfileLoadingScreen } from '@presentation/screens/profile-loading';
import { RecipeDetailScreen } from '@presentation/screens/recipe-detail';
import { RecipeEditorScreen } from '@presentation/screens/recipe-editor';
import { RequestLinkScreen } from '@presentation/screens/request-link';
import { ScanScreen } from '@presentation/screens/scan';
import { SettingsScreen } from '@presentation/screens/settings';
import { SignInLinkScreen } from '@presentation/screens/sign-in-link';
import { WebImportScreen } from '@presentation/screens/web-import';
import { WelcomeScreen } from '@presentation/screens/welcome';

import { createLinkingOptions } from './linking';
import type { RootRoutes } from './routes';
import { TabNavigator } from './tab-navigator';

// This is the default on phones. In a browser it takes the inactive tabs out of the keyboard order.
enableScreens();

const Stack = createNativeStackNavigator<RootRoutes>();
const DOCUMENT_TITLE = { formatter: () => 'Korbello' };

const AUTH_SCREENS = (
  <>
    <Stack.Screen name="SignIn" component={CredentialsScreen} />
    <Stack.Screen name="SignUp" component={CredentialsScreen} />
    <Stack.Screen name="RequestLink" component={RequestLinkScreen} />
  </>
);

const HOUSEHOLD_SCREENS = (
  <>
    <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
    <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
    <Stack.Screen name="WebImport" component={WebImportScreen} getId={({ params }) => params?.text} />
    <Stack.Screen name="Scan" component={ScanScreen} />
    <Stack.Screen name="BulkImport" component={BulkImportScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </>
);

/** Exactly one of these is at the bottom of the stack. */
const BASE_SCREENS = {
  SignInLink: SignInLinkScreen,
  Welcome: WelcomeScreen,
  ProfileLoading: ProfileLoadingScreen,
  AccountReview: AccountReviewScreen,
  Join: JoinScreen,
  HouseholdSetup: HouseholdSetupScreen,
  Tabs: TabNavigator,
};

function useBaseRoute({ status }: SessionState): keyof typeof BASE_SCREENS {
  const steps = useStore(useApplication().pendingSteps.store);
  if (steps.signInToken) return 'SignInLink';
  if (status === 'signed_out') return steps.invite_token ? 'Join' : 'Welcome';
  if (status === 'starting' || status === 'loading_profile') return 'ProfileLoading';
  if (steps.account_step) return 'AccountReview';
  if (steps.invite_token) return 'Join';
  return status === 'ready' ? 'Tabs' : 'HouseholdSetup';
}

export function RootNavigator() {
  const session = useStore(useApplication().session.store);
  const baseRoute = useBaseRoute(session);
  const linking = useMemo(() => createLinkingOptions(baseRoute), [baseRoute]);
  const theme = useTheme<AppTheme>().navigation;

  return (
    <OpenWorkspaceContext value={session.status === 'ready' ? session.workspace : null}>
      <NavigationContainer theme={theme} linking={linking} documentTitle={DOCUMENT_TITLE}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name={baseRoute} component={BASE_SCREENS[baseRoute]} />
          {/* The key closes these screens when the base screen changes. */}
          <Stack.Group navigationKey={baseRoute}>
            {session.status === 'signed_out' && AUTH_SCREENS}
            {baseRoute === 'Tabs' && HOUSEHOLD_SCREENS}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </OpenWorkspaceContext>
  );
}
