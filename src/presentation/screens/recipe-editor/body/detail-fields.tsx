import { View } from 'react-native';

import { RECIPE_LIMITS, NUTRIENT_NAMES } from '@domain/recipes/recipe';
import { layout } from '@presentation/base/theme/layout';
import { FormField } from '@presentation/base/widgets/inputs/form-field';
import { Section } from '@presentation/base/widgets/layout/section';
import { useTranslator } from '@presentation/i18n/use-translator';

import { useHalfWidth } from '../hooks/use-half-width';
import type { EditorControl } from '../model/editor-control';

export function DetailFields({ control }: { control: EditorControl }) {
  const { translate } = useTranslator();
  const halfWidth = useHalfWidth();
  return (
    <>
      <Section title={translate('recipe.nutrition')}>
        <View style={layout.wrap}>
          {NUTRIENT_NAMES.map((name) => (
            <FormField
              key={name}
              control={control}
              name={`nutrition.${name}`}
              label={translate(`recipe.${name}`)}
              errorMessage={translate('editor.numberError')}
              inputMode="decimal"
              style={halfWidth}
            />
          ))}
        </View>
      </Section>
      <FormField
        multiline
        control={control}
        name="notes"
        label={translate('recipe.notes')}
        errorMessage={translate('editor.textTooLong', { maximum: RECIPE_LIMITS.notesLength })}
      />
      <FormField
        control={control}
        name="source_url"
        label={translate('editor.sourceUrl')}
        errorMessage={translate('failures.invalid_url')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
