import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { groupBy } from '@core/collections';
import type { PlanEntry } from '@domain/planning/plan-entry';
import { listWeekDays, type CalendarDay } from '@domain/planning/week';
import { useToday } from '@presentation/base/hooks/use-today';
import { useIsComplete, useRecords } from '@presentation/base/hooks/use-workspace';
import { layout } from '@presentation/base/theme/layout';
import { ScrollBody } from '@presentation/base/widgets/layout/stack-screen';
import { TabScreen } from '@presentation/base/widgets/layout/tab-screen';
import { MealSheet } from '@presentation/base/widgets/planning/meal-sheet';
import { CollectionPlaceholder } from '@presentation/base/widgets/sync/collection-placeholder';
import { DayCard } from './items/day-card';

import { ShopWeekButton } from './body/shop-week-button';

import { WeekSwitcher } from '@presentation/base/widgets/planning/week-switcher';
import { useTranslator } from '@presentation/i18n/use-translator';

export function MealPlanScreen() {
  const { translate } = useTranslator();
  const entries = useRecords('plan_entries');
  const isComplete = useIsComplete('plan_entries', 'recipes', 'shopping_shares', 'pantry_items');
  const today = useToday();
  const [chosenDay, setChosenDay] = useState<CalendarDay | null>(null);
  const [editedMeal, setEditedMeal] = useState<Partial<PlanEntry> | null>(null);

  const days = listWeekDays(chosenDay ?? today);
  const entriesByDay = useMemo(() => groupBy(entries.values(), (entry) => entry.date), [entries]);

  return (
    <TabScreen
      column="list"
      title={translate('plan.title')}
      toolbar={
        <>
          <WeekSwitcher day={chosenDay ?? today} onChange={setChosenDay} />
          <ShopWeekButton days={days} isDisabled={!isComplete || !days.some((day) => entriesByDay.has(day))} />
        </>
      }
    >
      {isComplete ? (
        <ScrollBody column="list">
          <View style={layout.tightStack}>
            {days.map((day) => (
              <DayCard
                key={day}
                day={day}
                isToday={day === today}
                entries={entriesByDay.get(day) ?? []}
                onEdit={setEditedMeal}
              />
            ))}
          </View>
        </ScrollBody>
      ) : (
        <CollectionPlaceholder column="list" />
      )}
      {editedMeal && <MealSheet initialMeal={editedMeal} onClose={() => setEditedMeal(null)} />}
    </TabScreen>
  );
}
