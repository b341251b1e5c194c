import { createSuccess, type Result } from '@core/result';
import { indexPantryStock } from '@domain/pantry/pantry-stock';
import type { PlanEntry } from '@domain/planning/plan-entry';
import type { CalendarDay } from '@domain/planning/week';
import { planWeekShopping, type WeekShopping } from '@domain/planning/week-shopping';

import type { WorkspaceContext } from '../workspace-context';

export type PlannedMeal = Pick<PlanEntry, 'date' | 'slot' | 'recipe_id' | 'servings'>;

export function createMealPlan({ sync, services }: WorkspaceContext) {
  const editEntry = (id: string, fields: Partial<Omit<PlanEntry, 'id'>>) =>
    sync.applyEdits([{ collection: 'plan_entries', id, fields }]);

  return {
    editEntry,
    addEntry: (meal: PlannedMeal) => editEntry(services.createId(), { ...meal, cooked: false }),

    async shopForDays(
      days: readonly CalendarDay[],
      { includesBoughtMeals = false } = {},
    ): Promise<Result<WeekShopping>> {
      const records = sync.getRecords();
      const shopping = planWeekShopping({
        entries: [...records.plan_entries.values()].filter((entry) => days.includes(entry.date)),
        recipes: records.recipes,
        shares: records.shopping_shares,
        stock: indexPantryStock(records.pantry_items.values()),
        isDeleted: sync.isDeleted,
        includesBoughtMeals,
      });
      const result = await sync.applyEdits(shopping.edits);
      return result.ok ? createSuccess(shopping) : result;
    },
  };
}
