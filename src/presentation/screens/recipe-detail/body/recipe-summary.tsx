import { View } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { layout } from '@presentation/base/theme/layout';
import { useIsWideLayout } from '@presentation/base/theme/use-palette';
import { FactRow, type Fact } from '@presentation/base/widgets/layout/fact-row';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { Pill } from '@presentation/base/widgets/text/pill';
import { formatDuration } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

export function RecipeSummary({ recipe, servings }: { recipe: Recipe; servings: number }) {
  const { translate } = useTranslator();
  const facts: Fact[] = [];
  if (recipe.prep_min)
    facts.push({ label: translate('recipe.prep'), value: formatDuration(recipe.prep_min, translate) });
  if (recipe.cook_min)
    facts.push({ label: translate('recipe.cook'), value: formatDuration(recipe.cook_min, translate) });
  facts.push({ label: translate('common.servings'), value: String(servings) });

  return (
    <View style={layout.stack}>
      <AppText variant={useIsWideLayout() ? 'display' : 'title'} role="heading">
        {recipe.title}
      </AppText>
      {recipe.tags.length > 0 && (
        <View style={layout.wrap}>
          {recipe.tags.map((tag) => (
            <Pill key={tag} label={tag} />
          ))}
        </View>
      )}
      <FactRow facts={facts} />
    </View>
  );
}
