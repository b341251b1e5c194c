import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { PlanEntry } from '@domain/planning/plan-entry';
import { useRecords, useWorkspace } from '@presentation/base/hooks/use-workspace';
import { layout } from '@presentation/base/theme/layout';
import { minHeight, space } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/buttons/button';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { CheckMark } from '@presentation/base/widgets/inputs/check-mark';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { joinParts } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

export function EntryRow({ entry, onPress }: { entry: PlanEntry; onPress(): void }) {
  const navigation = useNavigation();
  const { mealPlan } = useWorkspace();
  const { translate } = useTranslator();
  const recipe = useRecords('recipes').get(entry.recipe_id);
  const name = recipe?.title ?? translate('recipe.deleted');
  const openRecipe = () => navigation.navigate('RecipeDetail', { recipeId: entry.recipe_id });

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={entry.cooked}
        aria-label={translate('plan.cooked', { name })}
        onPress={() => mealPlan.editEntry(entry.id, { cooked: !entry.cooked })}
        style={styles.checkbox}
      >
        <CheckMark isChecked={entry.cooked} />
      </Touchable>
      <Touchable onPress={recipe ? openRecipe : onPress} style={[layout.fill, styles.text]}>
        <AppText variant="strong" tone={entry.cooked || !recipe ? 'muted' : 'text'} isStruckThrough={entry.cooked}>
          {name}
        </AppText>
        <AppText variant="caption" tone="muted">
          {joinParts([translate(`plan.${entry.slot}`), translate('common.servingCount', { count: entry.servings })])}
        </AppText>
      </Touchable>
      <IconButton icon="more" label={translate('common.optionsFor', { name })} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: {
    width: minHeight.touchTarget,
    height: minHeight.touchTarget,
    justifyContent: 'center',
    paddingLeft: space.sm,
  },
  text: { minHeight: minHeight.touchTarget, justifyContent: 'center' },
});
