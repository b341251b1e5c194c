import { View } from 'react-native';

import { Button } from '@presentation/base/widgets/buttons/button';
import { Section } from '@presentation/base/widgets/layout/section';
import { useTranslator } from '@presentation/i18n/use-translator';

import { useLineList } from '../hooks/use-line-list';
import { IngredientLineField } from '../items/ingredient-line-field';
import type { EditorControl } from '../model/editor-control';

export function IngredientFields({ control }: { control: EditorControl }) {
  const { translate } = useTranslator();
  const list = useLineList(control, 'ingredients');
  return (
    <Section title={translate('recipe.ingredients')} caption={translate('editor.ingredientsHint')}>
      <View>
        {list.lineIds.map((id, index) => (
          <IngredientLineField key={id} control={control} list={list} index={index} />
        ))}
        <Button variant="tonal" icon="add" label={translate('editor.addIngredient')} onPress={list.appendLine} />
      </View>
    </Section>
  );
}
