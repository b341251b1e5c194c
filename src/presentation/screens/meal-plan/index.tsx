import { useMemo, useState } from 'react';

import { groupBy } from '@core/collections';
import type { PlanEntry } from '@domain/planning/plan-entry';
import { listWeekDays, type CalendarDay } from '@domain/planning/week';
import { useCurrentDay } from '@presentation/base/hooks/use-current-day';
import { useIsComplete, useRecords } from '@presentation/base/hooks/use-workspace';
import { TabScreen } from '@presentation/base/widgets/layout/tab-screen';
import { MealSheet } from '@presentation/base/widgets/planning/meal-sheet';
import { WeekSwitcher } from '@presentation/base/widgets/planning/week-switcher';
import { CollectionPlaceholder } from '@presentation/base/widgets/sync/collection-placeholder';
import { useTranslator } from '@presentation/i18n/use-translator';

import { ShopWeekButton } from './body/shop-week-button';
import { WeekDays } from './body/week-days';

export function MealPlanScreen() {
  const { translate } = useTranslator();
  const entries = useRecords('plan_entries');
  const isComplete = useIsComplete('plan_entries', 'recipes', 'shopping_shares', 'pantry_items');
  const today = useCurrentDay();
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
          <ShopWeekButton days={days} isDisabled={!isComplete} />
        </>
      }
    >
      {isComplete ? (
        <WeekDays key={days[0]} days={days} today={today} entriesByDay={entriesByDay} onEdit={setEditedMeal} />
      ) : (
        <CollectionPlaceholder column="list" />
      )}
      {editedMeal && <MealSheet initialMeal={editedMeal} onClose={() => setEditedMeal(null)} />}
    </TabScreen>
  );
}
