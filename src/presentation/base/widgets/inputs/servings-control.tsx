import { View } from 'react-native';

import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import { useTranslator } from '@presentation/i18n/use-translator';

import { layout } from '../../theme/layout';
import { IconButton } from '../buttons/button';
import { AppText } from '../text/app-text';

export function ServingsControl({ servings, onChange }: { servings: number; onChange(servings: number): void }) {
  const { translate } = useTranslator();
  return (
    <View style={layout.tightRow}>
      <IconButton
        variant="tonal"
        icon="subtract"
        label={translate('common.fewerServings')}
        isDisabled={servings <= 1}
        onPress={() => onChange(servings - 1)}
      />
      <View aria-live="polite" style={layout.fill}>
        <AppText variant="strong" isCentered>
          {translate('common.servingCount', { count: servings })}
        </AppText>
      </View>
      <IconButton
        variant="tonal"
        icon="add"
        label={translate('common.moreServings')}
        isDisabled={servings >= RECIPE_LIMITS.servings}
        onPress={() => onChange(servings + 1)}
      />
    </View>
  );
}
