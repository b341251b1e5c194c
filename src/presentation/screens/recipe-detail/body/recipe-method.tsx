import { openURL } from 'expo-linking';
import { View } from 'react-native';

import { parseWebUrl } from '@domain/capture/source-url';
import { NUTRIENT_NAMES } from '@domain/recipes/recipe';
import type { Recipe } from '@domain/recipes/recipe';
import { layout } from '@presentation/base/theme/layout';
import { radius, space } from '@presentation/base/theme/tokens';
import { createStyleHook } from '@presentation/base/theme/use-palette';
import { Card, InfoRow } from '@presentation/base/widgets/layout/card';
import { FactRow } from '@presentation/base/widgets/layout/fact-row';
import { Section } from '@presentation/base/widgets/layout/section';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { useTranslator } from '@presentation/i18n/use-translator';

const NUTRIENT_TILE_WIDTH = 130;

function StepList({ steps }: { steps: string[] }) {
  const styles = useStyles();
  return (
    <View role="list" style={layout.stack}>
      {steps.map((step, index) => (
        <View key={index} role="listitem" style={styles.step}>
          <AppText variant="label" tone="onPrimary" isCentered style={styles.stepNumber}>
            {index + 1}
          </AppText>
          <AppText selectable style={layout.fill}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Steps, notes, nutrition and source. Each part shows only when the recipe has it. */
export function RecipeMethod({ recipe }: { recipe: Recipe }) {
  const { translate, locale } = useTranslator();
  const sourceUrl = recipe.source_url ? parseWebUrl(recipe.source_url) : null;
  const nutrients = NUTRIENT_NAMES.flatMap((name) => {
    const value = recipe.nutrition?.[name]?.toLocaleString(locale, { maximumFractionDigits: 1 });
    return value === undefined ? [] : [{ label: translate(`recipe.${name}`), value }];
  });

  return (
    <View style={useStyles().sections}>
      {recipe.steps.length > 0 && (
        <Section title={translate('recipe.steps')}>
          <StepList steps={recipe.steps} />
        </Section>
      )}
      {recipe.notes ? (
        <Section title={translate('recipe.notes')}>
          <AppText selectable>{recipe.notes}</AppText>
        </Section>
      ) : null}
      {nutrients.length > 0 && (
        <Section title={translate('recipe.nutrition')}>
          <FactRow facts={nutrients} minTileWidth={NUTRIENT_TILE_WIDTH} />
        </Section>
      )}
      {sourceUrl && (
        <Card>
          <InfoRow
            icon="externalLink"
            title={translate('recipe.source')}
            subtitle={sourceUrl.hostname}
            onPress={() => openURL(sourceUrl.href)}
          />
        </Card>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  sections: { gap: space.xl },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  stepNumber: {
    minWidth: 24,
    padding: 3,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: palette.primary,
  },
}));
