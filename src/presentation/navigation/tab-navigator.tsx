import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApplication } from '@presentation/base/hooks/use-application';
import { MealPlanScreen } from '@presentation/screens/meal-plan';
import { PantryScreen } from '@presentation/screens/pantry';
import { RecipesScreen } from '@presentation/screens/recipes';
import { ShoppingListScreen } from '@presentation/screens/shopping-list';

import type { TabRoutes } from './routes';
import { TabStrip } from './tab-strip';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabStrip {...props} />;
}

/** Opens the web import for a link that another app shared. */
function useSharedText(): void {
  const navigation = useNavigation();
  const { pendingSteps } = useApplication();
  const sharedText = useStore(pendingSteps.store, (state) => state.sharedText);

  useEffect(() => {
    if (sharedText === null) return;
    pendingSteps.dismissStep('sharedText');
    navigation.navigate('WebImport', { text: sharedText });
  }, [navigation, pendingSteps, sharedText]);
}

export function TabNavigator() {
  useSharedText();
  return (
    <Tabs.Navigator tabBar={renderTabBar} backBehavior="history" screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Recipes" component={RecipesScreen} />
      <Tabs.Screen name="ShoppingList" component={ShoppingListScreen} />
      <Tabs.Screen name="MealPlan" component={MealPlanScreen} />
      <Tabs.Screen name="Pantry" component={PantryScreen} />
    </Tabs.Navigator>
  );
}
