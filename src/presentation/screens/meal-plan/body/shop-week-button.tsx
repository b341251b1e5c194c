import { useState } from 'react';

import type { CalendarDay } from '@domain/planning/week';
import { useAdditionToast } from '@presentation/base/hooks/use-addition-toast';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { Button } from '@presentation/base/widgets/buttons/button';
import { showToast } from '@presentation/base/widgets/feedback/toast';
import { QuestionSheet } from '@presentation/base/widgets/sheets/question-sheet';
import { useTranslator } from '@presentation/i18n/use-translator';

export function ShopWeekButton({ days, isDisabled }: { days: CalendarDay[]; isDisabled: boolean }) {
  const { mealPlan } = useWorkspace();
  const { translate } = useTranslator();
  const showAdditionToast = useAdditionToast();
  const [boughtMealCount, setBoughtMealCount] = useState(0);

  async function shopForWeek(includesBoughtMeals: boolean) {
    const result = await mealPlan.shopForDays(days, { includesBoughtMeals });
    if (!result.ok) return result;

    const needsQuestion = !includesBoughtMeals && result.value.boughtMealCount > 0;
    if (needsQuestion) setBoughtMealCount(result.value.boughtMealCount);
    const { addedShareCount, edits } = result.value;
    if (addedShareCount === 0 && edits.length > 0) showToast(translate('plan.listUpdated'));
    else if (addedShareCount > 0 || !needsQuestion) showAdditionToast(result.value);
    return result;
  }

  return (
    <>
      <Button icon="basket" label={translate('plan.shop')} isDisabled={isDisabled} onPress={() => shopForWeek(false)} />
      {boughtMealCount > 0 && (
        <QuestionSheet
          title={translate('plan.boughtTitle')}
          message={translate('plan.boughtMessage', { count: boughtMealCount })}
          confirmLabel={translate('plan.addAgain')}
          onConfirm={() => shopForWeek(true)}
          onClose={() => setBoughtMealCount(0)}
        />
      )}
    </>
  );
}
