import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { cleanText } from '@core/text';
import { formatAmount } from '@domain/ingredients/format-amount';
import {
  ingredientNameSchema,
  ingredientSchema,
  MAX_INGREDIENT_TEXT_LENGTH,
  type Ingredient,
} from '@domain/ingredients/ingredient';
import { parseAmount } from '@domain/ingredients/parse-amount';
import { Button } from '@presentation/base/widgets/buttons/button';
import { FormField } from '@presentation/base/widgets/inputs/form-field';
import { Sheet } from '@presentation/base/widgets/sheets/sheet';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { useTranslator } from '@presentation/i18n/use-translator';

const formSchema = z.object({
  amount: z
    .string()
    .transform(parseAmount)
    .pipe(ingredientSchema.pick({ quantity: true, quantity_max: true, unit: true })),
  name: z.string().transform(cleanText).pipe(ingredientNameSchema),
  note: z.string().max(MAX_INGREDIENT_TEXT_LENGTH).transform(cleanText),
});

interface CorrectionSheetProps {
  text: string;
  ingredient: Ingredient;
  onSave(correction: Ingredient): void;
  onClose(): void;
}

export function CorrectionSheet({ text, ingredient, onSave, onClose }: CorrectionSheetProps) {
  const { translate, locale } = useTranslator();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amount: formatAmount(ingredient, locale), name: ingredient.name, note: ingredient.note ?? '' },
  });
  const { dirtyFields } = useFormState({ control });
  const isAmountEdited = dirtyFields.amount === true;

  const submitForm = handleSubmit(({ amount, name, note }) => {
    // The field shows a rounded amount, so an untouched one keeps its stored precision.
    onSave({ ...ingredient, ...(isAmountEdited && amount), name, note: note || null });
    onClose();
  });
  const limit = { maximum: MAX_INGREDIENT_TEXT_LENGTH };

  return (
    <Sheet
      title={translate('editor.correct')}
      onClose={onClose}
      footer={<Button label={translate('common.done')} onPress={submitForm} />}
    >
      <AppText tone="muted">{text}</AppText>
      <FormField
        control={control}
        name="amount"
        label={translate('editor.amountAndUnit')}
        errorMessage={translate('common.amountError')}
        autoCapitalize="none"
      />
      <FormField
        control={control}
        name="name"
        label={translate('editor.name')}
        errorMessage={translate('account.lengthError', limit)}
      />
      <FormField
        control={control}
        name="note"
        label={translate('editor.note')}
        errorMessage={translate('editor.textTooLong', limit)}
      />
    </Sheet>
  );
}
