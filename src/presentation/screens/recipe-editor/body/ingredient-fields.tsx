import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@presentation/base/widgets/buttons/button';
import { FieldError } from '@presentation/base/widgets/inputs/text-field';
import { Section } from '@presentation/base/widgets/layout/section';
import { useTranslator } from '@presentation/i18n/use-translator';

import { useLineList } from '../hooks/use-line-list';
import { IngredientLineField } from '../items/ingredient-line-field';
import type { EditorControl } from '../model/editor-control';

export function IngredientFields({ control }: { control: EditorControl }) {
  const { translate } = useTranslator();
  const list = useLineList(control, 'ingredients');
  const error = useFormState({ control, name: 'ingredients' }).errors.ingredients;
  const errorCode = error?.root?.message ?? error?.message;

  return (
    <Section title={translate('recipe.ingredients')} caption={translate('editor.ingredientsHint')}>
      {errorCode ? (
        <FieldError message={translate(errorCode === 'too_large' ? 'editor.tooLarge' : 'editor.noContent')} />
      ) : null}
      <View>
        {list.lineIds.map((id, index) => (
          <IngredientLineField key={id} control={control} list={list} index={index} />
        ))}
        <Button variant="tonal" icon="add" label={translate('editor.addIngredient')} onPress={list.appendLine} />
      </View>
    </Section>
  );
}
