import { useMemo } from 'react';
import { useController } from 'react-hook-form';

import { foldText } from '@core/text';
import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import { hasAllTags, listTags, normalizeTags } from '@domain/recipes/tags';
import { useRecords } from '@presentation/base/hooks/use-workspace';
import { IconButton } from '@presentation/base/widgets/buttons/button';
import { Chip, ChipWrap } from '@presentation/base/widgets/inputs/chip';
import { TextField } from '@presentation/base/widgets/inputs/text-field';
import { Section } from '@presentation/base/widgets/layout/section';
import { useTranslator } from '@presentation/i18n/use-translator';

import type { EditorControl } from '../model/editor-control';

const SUGGESTED_TAG_COUNT = 8;

export function TagFields({ control }: { control: EditorControl }) {
  const { translate } = useTranslator();
  const recipes = useRecords('recipes');
  const householdTags = useMemo(() => listTags([...recipes.values()]), [recipes]);
  const { field, fieldState } = useController({ control, name: 'tags' });
  const { labels, typedLabel } = field.value;

  const addTags = (newLabels: string[]) =>
    field.onChange({ labels: normalizeTags([...labels, ...newLabels]), typedLabel: '' });
  const addTypedTags = () => addTags(typedLabel.split(','));
  const removeTag = (label: string) =>
    field.onChange({ labels: labels.filter((other) => other !== label), typedLabel });
  const suggestedTags = householdTags
    .filter(({ key }) => key.startsWith(foldText(typedLabel)) && !hasAllTags({ tags: labels }, [key]))
    .slice(0, SUGGESTED_TAG_COUNT);

  return (
    <Section title={translate('recipe.tags')}>
      <TextField
        isLabelHidden
        label={translate('editor.newTag')}
        placeholder={translate('editor.newTag')}
        value={typedLabel}
        maxLength={RECIPE_LIMITS.tagLength}
        onChangeText={(text) => field.onChange({ labels, typedLabel: text })}
        onSubmitEditing={addTypedTags}
        submitBehavior="submit"
        error={fieldState.invalid && translate('editor.tooManyTags', { maximum: RECIPE_LIMITS.tagCount })}
        accessory={
          typedLabel.trim() !== '' && (
            <IconButton variant="text" icon="add" label={translate('editor.addTag')} onPress={addTypedTags} />
          )
        }
      />
      <ChipWrap>
        {labels.map((label) => (
          <Chip key={label} isSelected role="checkbox" label={label} onPress={() => removeTag(label)} />
        ))}
        {suggestedTags.map(({ label }) => (
          <Chip key={label} isSelected={false} role="checkbox" label={label} onPress={() => addTags([label])} />
        ))}
      </ChipWrap>
    </Section>
  );
}
