import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { displayIngredient } from '@domain/recipes/ingredient-display';
import type { Recipe } from '@domain/recipes/recipe';
import { layout } from '@presentation/base/theme/layout';
import { space } from '@presentation/base/theme/tokens';
import { ServingsControl } from '@presentation/base/widgets/inputs/servings-control';
import { Card } from '@presentation/base/widgets/layout/card';
import { AppText, SectionTitle } from '@presentation/base/widgets/text/app-text';
import { useTranslator } from '@presentation/i18n/use-translator';

interface IngredientListProps {
  recipe: Recipe;
  servings: number;
  onServingsChange(servings: number): void;
}

export function IngredientList({ recipe, servings, onServingsChange }: IngredientListProps) {
  const { translate, locale } = useTranslator();
  const originalServings = translate('common.servingCount', { count: recipe.servings });
  return (
    <View style={layout.tightStack}>
      <SectionTitle>{translate('recipe.ingredients')}</SectionTitle>
      <Card isPadded>
        <ServingsControl servings={servings} onChange={onServingsChange} />
        <View role="list" style={styles.lines}>
          {recipe.ingredients.map((ingredient, index) => {
            const { amount, name, note, needsOriginalLine } = displayIngredient(
              ingredient,
              servings / recipe.servings,
              locale,
            );
            const startsGroup = ingredient.group !== null && ingredient.group !== recipe.ingredients[index - 1]?.group;
            return (
              <View key={index} role="listitem" style={styles.lines}>
                <Divider />
                {startsGroup && (
                  <AppText variant="label" tone="primary">
                    {ingredient.group}
                  </AppText>
                )}
                <AppText>
                  {amount !== '' && <AppText variant="strong">{amount} </AppText>}
                  {name}
                  {note !== '' && <AppText tone="muted">, {note}</AppText>}
                </AppText>
                {needsOriginalLine && (
                  <AppText variant="caption" tone="muted">
                    {translate('recipe.originalLine', { servings: originalServings, text: ingredient.text })}
                  </AppText>
                )}
              </View>
            );
          })}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.md } });
