import { Button } from '@presentation/base/widgets/buttons/button';
import { Section } from '@presentation/base/widgets/layout/section';
import { useTranslator } from '@presentation/i18n/use-translator';

import { useLineList } from '../hooks/use-line-list';
import { LineField } from '../items/line-field';
import type { EditorControl } from '../model/editor-control';

export function StepFields({ control }: { control: EditorControl }) {
  const { translate } = useTranslator();
  const list = useLineList(control, 'steps');
  return (
    <Section title={translate('recipe.steps')}>
      {list.lineIds.map((id, index) => (
        <LineField key={id} control={control} listName="steps" list={list} index={index} />
      ))}
      <Button variant="tonal" icon="add" label={translate('editor.addStep')} onPress={list.appendLine} />
    </Section>
  );
}
