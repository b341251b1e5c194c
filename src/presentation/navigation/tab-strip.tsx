import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';

import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { columns } from '@presentation/base/theme/layout';
import { radius } from '@presentation/base/theme/tokens';
import { createStyleHook } from '@presentation/base/theme/use-palette';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { Icon } from '@presentation/base/widgets/text/icon';
import { useTranslator } from '@presentation/i18n/use-translator';

const MAX_LABEL_SCALE = 1.3;

/** VoiceOver has no trait for a tab, and would not announce it as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { route: 'Recipes', icon: 'recipes', labelKey: 'tabs.recipes' },
  { route: 'ShoppingList', icon: 'basket', labelKey: 'tabs.list' },
  { route: 'MealPlan', icon: 'plan', labelKey: 'tabs.plan' },
  { route: 'Pantry', icon: 'pantry', labelKey: 'tabs.pantry' },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onPress(): void;
}

/** The button reads the count itself. As a navigator option, the count would render every tab again on each check. */
function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();
  const { translate } = useTranslator();
  const count = useStore(useWorkspace().listView.store, ({ rows, checkedCount }) =>
    tab.route === 'ShoppingList' ? rows.length - checkedCount : 0,
  );
  const label = translate(tab.labelKey);
  const tone = isSelected ? 'primary' : 'muted';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={count > 0 ? translate('tabs.listWithCount', { count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={tab.icon} tone={tone} />
        {count > 0 && (
          <AppText variant="label" tone="onPrimary" isCentered maxFontSizeMultiplier={1} style={styles.badge}>
            {count}
          </AppText>
        )}
      </View>
      <AppText variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabStrip({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const selectedRoute = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[columns.list, styles.tabs]}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.route}
            tab={tab}
            isSelected={tab.route === selectedRoute}
            onPress={() => navigation.navigate(tab.route)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.divider, backgroundColor: palette.surface },
  tabs: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 66 },
  indicator: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  selectedIndicator: { backgroundColor: palette.primaryTint },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    paddingHorizontal: 5,
    overflow: 'hidden',
    borderRadius: 9,
    backgroundColor: palette.accent,
  },
}));
