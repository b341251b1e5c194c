import { useState } from 'react';

import type { PlannedMeal } from '@application/planning/meal-plan';
import { MEAL_SLOTS } from '@domain/planning/plan-entry';
import { listWeekDays } from '@domain/planning/week';
import type { Recipe } from '@domain/recipes/recipe';
import { selectChangedFields } from '@domain/sync/changed-fields';
import { formatDay } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

import { RecipePicker } from './recipe-picker';
import { WeekSwitcher } from './week-switcher';
import { useCurrentDay } from '../../hooks/use-current-day';
import { useRecords, useWorkspace } from '../../hooks/use-workspace';
import { Button } from '../buttons/button';
import { showToast } from '../feedback/toast';
import { ChoiceGroup } from '../inputs/chip';
import { ServingsControl } from '../inputs/servings-control';
import { Card, InfoRow } from '../layout/card';
import { Sheet } from '../sheets/sheet';

interface MealSheetProps {
  /** With an `id`, the sheet changes that entry. Without a recipe, it starts with the recipe picker. */
  initialMeal: Partial<PlannedMeal> & { id?: string };
  onClose(): void;
}

export function MealSheet({ initialMeal, onClose }: MealSheetProps) {
  const { mealPlan } = useWorkspace();
  const { translate, locale } = useTranslator();
  const recipes = useRecords('recipes');
  const today = useCurrentDay();
  const [recipeId, setRecipeId] = useState(initialMeal.recipe_id);
  const [servings, setServings] = useState(initialMeal.servings);
  const [date, setDate] = useState(initialMeal.date ?? today);
  const [slot, setSlot] = useState(initialMeal.slot ?? 'dinner');
  const entryId = initialMeal.id;

  function pickRecipe(recipe: Recipe): void {
    setRecipeId(recipe.id);
    setServings(servings ?? recipe.servings);
  }

  if (recipeId === undefined || servings === undefined) {
    return (
      <Sheet hasOwnScrolling title={translate('plan.chooseRecipe')} onClose={onClose}>
        <RecipePicker onPick={pickRecipe} />
      </Sheet>
    );
  }

  const meal = { date, slot, servings, recipe_id: recipeId };
  const title = recipes.get(recipeId)?.title ?? translate('recipe.deleted');

  function saveMeal(): void {
    void (entryId ? mealPlan.editEntry(entryId, selectChangedFields(meal, initialMeal)) : mealPlan.addEntry(meal));
    showToast(translate('plan.planned', { day: formatDay(date, locale, 'full') }));
    onClose();
  }

  function removeMeal(id: string): void {
    void mealPlan.editEntry(id, { deleted: true });
    const undoRemoval = () => mealPlan.editEntry(id, { deleted: false });
    showToast(translate('common.removed', { name: title }), { label: translate('common.undo'), onPress: undoRemoval });
    onClose();
  }

  return (
    <Sheet
      title={translate(entryId ? 'plan.editMeal' : 'recipe.addToPlan')}
      onClose={onClose}
      footer={<Button label={translate('common.save')} onPress={saveMeal} />}
    >
      <Card>
        <InfoRow
          icon="recipes"
          title={title}
          subtitle={translate('plan.changeRecipe')}
          onPress={() => setRecipeId(undefined)}
        />
      </Card>
      <ServingsControl servings={servings} onChange={setServings} />
      <WeekSwitcher day={date} onChange={setDate} />
      <ChoiceGroup
        label={translate('plan.day')}
        values={listWeekDays(date)}
        selectedValue={date}
        getLabel={(day) => formatDay(day, locale, 'shortWeekday')}
        onSelect={setDate}
      />
      <ChoiceGroup
        label={translate('plan.meal')}
        values={MEAL_SLOTS}
        selectedValue={slot}
        getLabel={(value) => translate(`plan.${value}`)}
        onSelect={setSlot}
      />
      {entryId !== undefined && (
        <Button
          variant="danger"
          icon="delete"
          label={translate('plan.removeMeal')}
          onPress={() => removeMeal(entryId)}
        />
      )}
    </Sheet>
  );
}
