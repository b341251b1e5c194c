import { useController } from 'react-hook-form';

import { MAX_INGREDIENT_TEXT_LENGTH } from '@domain/ingredients/ingredient';
import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import { IconButton } from '@presentation/base/widgets/buttons/button';
import { TextField } from '@presentation/base/widgets/inputs/text-field';
import { useTranslator } from '@presentation/i18n/use-translator';

import type { LineList } from '../hooks/use-line-list';
import type { EditorControl } from '../model/editor-control';

const LINE_KINDS = {
  ingredients: {
    labelKey: 'editor.ingredient',
    placeholderKey: 'editor.ingredientExample',
    maximum: MAX_INGREDIENT_TEXT_LENGTH,
  },
  steps: { labelKey: 'editor.step', placeholderKey: 'editor.stepExample', maximum: RECIPE_LIMITS.stepLength },
} as const;

/** The error for a recipe without content is on `ingredients`, and typing in any line resolves it. */
const REVALIDATES_CONTENT = { deps: 'ingredients' } as const;

interface LineFieldProps {
  control: EditorControl;
  listName: keyof typeof LINE_KINDS;
  list: LineList;
  index: number;
  warning?: string | false;
  onEdit?(): void;
}

export function LineField({ control, listName, list, index, warning, onEdit }: LineFieldProps) {
  const { translate } = useTranslator();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `${listName}.${index}.text`, rules: REVALIDATES_CONTENT });
  const { labelKey, placeholderKey, maximum } = LINE_KINDS[listName];
  const label = translate(labelKey, { number: index + 1 });

  function changeText(text: string): void {
    const ownText = list.distributeText(index, value, text);
    onChange(ownText);
    if (ownText !== value) onEdit?.();
  }

  return (
    <TextField
      multiline
      ref={ref}
      label={label}
      isLabelHidden={listName === 'ingredients'}
      placeholder={translate(placeholderKey)}
      value={value}
      onChangeText={changeText}
      onSubmitEditing={() => changeText(`${value}\n`)}
      submitBehavior="submit"
      enterKeyHint="next"
      error={fieldState.invalid ? translate('editor.textTooLong', { maximum }) : warning}
      accessory={
        <IconButton
          icon="close"
          label={translate('common.removeNamed', { name: label })}
          onPress={() => list.removeLine(index)}
        />
      }
    />
  );
}
