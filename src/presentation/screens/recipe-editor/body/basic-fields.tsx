import { View } from 'react-native';

import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import { layout } from '@presentation/base/theme/layout';
import { FormField } from '@presentation/base/widgets/inputs/form-field';
import { useTranslator } from '@presentation/i18n/use-translator';

import { useHalfWidth } from '../hooks/use-half-width';
import type { EditorControl } from '../model/editor-control';

const TIME_FIELDS = ['prep_min', 'cook_min'] as const;

export function BasicFields({ control }: { control: EditorControl }) {
  const { translate } = useTranslator();
  const halfWidth = useHalfWidth();
  return (
    <View style={layout.stack}>
      <FormField
        control={control}
        name="title"
        label={translate('editor.title')}
        errorMessage={translate('account.lengthError', { maximum: RECIPE_LIMITS.titleLength })}
      />
      <FormField
        control={control}
        name="servings"
        label={translate('common.servings')}
        errorMessage={translate('editor.servingsError')}
        inputMode="numeric"
      />
      <View style={layout.wrap}>
        {TIME_FIELDS.map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={translate(`editor.${name}`)}
            errorMessage={translate('editor.minutesError')}
            inputMode="numeric"
            style={halfWidth}
          />
        ))}
      </View>
    </View>
  );
}
