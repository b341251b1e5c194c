import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { LINK_PATHS } from '@domain/account/account-calls';
import { parseAppLink } from '@domain/account/app-link';

import type { RootRoutes } from './routes';

const SCREEN_PATHS = {
  Welcome: 'welcome',
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  // The typed e-mail address is kept out of the browser's history.
  RequestLink: { path: 'request-link', stringify: { email: () => '' } },
  SignInLink: LINK_PATHS.signIn,
  AccountReview: 'account-review',
  ProfileLoading: 'loading',
  HouseholdSetup: 'setup',
  Join: LINK_PATHS.invite,
  Tabs: { screens: { Recipes: 'recipes', ShoppingList: 'list', MealPlan: 'plan', Pantry: 'pantry' } },
  RecipeDetail: 'recipes/:recipeId',
  RecipeEditor: 'editor',
  WebImport: 'import/web',
  Scan: 'import/scan',
  BulkImport: 'import/file',
  Settings: 'settings',
};

/** `initialRouteName` is put below the screen that an address opens, so that the stack has a screen to go back to. */
export function createLinkingOptions(initialRouteName: keyof RootRoutes): LinkingOptions<RootRoutes> {
  return {
    prefixes: [createURL('/')],
    // Invite and sign-in links become pending steps, which select their screens in the root navigator.
    filter: (url) => parseAppLink(url) === null,
    config: { initialRouteName, screens: SCREEN_PATHS },
  };
}
