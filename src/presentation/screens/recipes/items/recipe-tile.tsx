import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { fontFamily, radius, space } from '@presentation/base/theme/tokens';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { Card } from '@presentation/base/widgets/layout/card';
import { RecipePhoto } from '@presentation/base/widgets/media/recipe-photo';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { Icon } from '@presentation/base/widgets/text/icon';
import { Pill } from '@presentation/base/widgets/text/pill';
import { formatDuration } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

const SHOWN_TAG_COUNT = 2;

export const RecipeTile = memo(function RecipeTile({ recipe }: { recipe: Recipe }) {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  const totalMinutes = (recipe.prep_min ?? 0) + (recipe.cook_min ?? 0);

  return (
    <Touchable
      role="link"
      aria-label={recipe.title}
      onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <RecipePhoto isThumbnail title={recipe.title} path={recipe.photo_path} />
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={3} android_hyphenationFrequency="normal" style={styles.title}>
            {recipe.title}
          </AppText>
          {totalMinutes > 0 && (
            <View style={styles.line}>
              <Icon name="timer" tone="muted" size={14} />
              <AppText variant="caption" tone="muted">
                {formatDuration(totalMinutes, translate)}
              </AppText>
            </View>
          )}
          {recipe.tags.length > 0 && (
            <View style={styles.line}>
              {recipe.tags.slice(0, SHOWN_TAG_COUNT).map((tag) => (
                <Pill key={tag} label={tag} />
              ))}
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radius.card },
  card: { flexGrow: 1 },
  text: { gap: space.sm, padding: space.md },
  title: { fontFamily: fontFamily.heading, lineHeight: 20 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
