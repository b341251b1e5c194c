import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Recipes: undefined;
  ShoppingList: undefined;
  MealPlan: undefined;
  Pantry: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  RequestLink: { email?: string } | undefined;
  SignInLink: undefined;
  AccountReview: undefined;
  ProfileLoading: undefined;
  HouseholdSetup: undefined;
  Join: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  RecipeDetail: { recipeId: string };
  /** With neither parameter, the editor starts empty. */
  RecipeEditor: { recipeId?: string; draftId?: string } | undefined;
  WebImport: { text?: string } | undefined;
  Scan: undefined;
  BulkImport: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types its hooks by this merge.
    interface RootParamList extends RootRoutes {}
  }
}
