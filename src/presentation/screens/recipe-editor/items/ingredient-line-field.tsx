import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { cleanText } from '@core/text';
import { formatAmount, getUnitLabel } from '@domain/ingredients/format-amount';
import { MAX_INGREDIENT_TEXT_LENGTH, type Ingredient } from '@domain/ingredients/ingredient';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import { formatIngredientLine } from '@domain/recipes/ingredient-display';
import { readLineHeading } from '@domain/recipes/recipe-form';
import { layout } from '@presentation/base/theme/layout';
import { space } from '@presentation/base/theme/tokens';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { Icon } from '@presentation/base/widgets/text/icon';
import { useTranslator } from '@presentation/i18n/use-translator';

import { LineField } from './line-field';
import type { LineList } from '../hooks/use-line-list';
import type { EditorControl } from '../model/editor-control';
import { CorrectionSheet } from '../sheets/correction-sheet';

function Reading({ ingredient, onPress }: { ingredient: Ingredient; onPress(): void }) {
  const { translate, locale } = useTranslator();
  const parts = [
    { label: translate('editor.quantity'), value: formatAmount({ ...ingredient, unit: null }, locale) },
    { label: translate('editor.unit'), value: ingredient.unit && getUnitLabel(ingredient.unit, locale, false) },
    { label: translate('editor.name'), value: ingredient.name },
    { label: translate('editor.note'), value: ingredient.note },
  ].filter((part) => part.value);
  const description = parts.map(({ label, value }) => `${label} ${value}`).join(', ');

  return (
    <Touchable
      aria-label={`${translate('editor.correct')}: ${description}`}
      onPress={onPress}
      style={[layout.tightRow, styles.reading]}
    >
      <View style={[layout.fill, styles.parts]}>
        {parts.map(({ label, value }) => (
          <AppText key={label} variant="caption" tone="muted" style={layout.shrink}>
            {`${label} `}
            <AppText variant="label" tone="primary">
              {value}
            </AppText>
          </AppText>
        ))}
      </View>
      <Icon name="edit" tone="muted" size={16} />
    </Touchable>
  );
}

/** One ingredient line, and below it how the line was read. */
export function IngredientLineField({
  control,
  list,
  index,
}: {
  control: EditorControl;
  list: LineList;
  index: number;
}) {
  const { translate, locale } = useTranslator();
  const { field: line } = useController({ control, name: `ingredients.${index}.text` });
  const { field: details } = useController({ control, name: `ingredients.${index}.details` });
  const [isCorrecting, setIsCorrecting] = useState(false);

  function applyCorrection(correction: Ingredient): void {
    line.onChange(formatIngredientLine(correction, locale));
    details.onChange({ reading: correction });
  }

  const text = cleanText(line.value ?? '');
  const isHeading = readLineHeading({ text, details: details.value }) !== null;
  const isReadable = text !== '' && text.length <= MAX_INGREDIENT_TEXT_LENGTH && !isHeading;
  const reading = isReadable ? (details.value?.reading ?? parseIngredientLine(text)) : null;

  return (
    <View style={!reading && styles.unreadLine}>
      <LineField
        control={control}
        listName="ingredients"
        list={list}
        index={index}
        warning={details.value?.isDoubtful && translate('editor.doubtful')}
        onEdit={() => details.onChange({})}
      />
      {isHeading && (
        <AppText variant="label" tone="primary" style={styles.headingLabel}>
          {translate('editor.heading')}
        </AppText>
      )}
      {reading && <Reading ingredient={reading} onPress={() => setIsCorrecting(true)} />}
      {reading && isCorrecting && (
        <CorrectionSheet
          text={text}
          ingredient={reading}
          onSave={applyCorrection}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unreadLine: { paddingBottom: space.md },
  headingLabel: { paddingHorizontal: space.md, paddingTop: space.xs },
  reading: {
    alignItems: 'flex-start',
    minHeight: 44,
    paddingLeft: space.md,
    paddingRight: space.lg,
    paddingVertical: space.sm,
  },
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
