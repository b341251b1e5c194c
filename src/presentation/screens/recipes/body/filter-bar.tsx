import { FlatList, StyleSheet, View } from 'react-native';

import { space } from '@presentation/base/theme/tokens';
import { Chip } from '@presentation/base/widgets/inputs/chip';
import { SearchField } from '@presentation/base/widgets/inputs/search-field';

import type { RecipeFilter } from '../hooks/use-recipe-filter';

export function FilterBar({ filter }: { filter: RecipeFilter }) {
  return (
    <View style={styles.bar}>
      <SearchField query={filter.query} onChange={filter.setQuery} />
      <FlatList
        horizontal
        data={filter.tags}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.tags}
        contentContainerStyle={styles.tagContent}
        renderItem={({ item: { key, label } }) => (
          <Chip
            role="checkbox"
            label={label}
            isSelected={filter.tagKeys.includes(key)}
            onPress={() => filter.toggleTag(key)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs },
  tags: { marginHorizontal: -space.lg },
  tagContent: { gap: space.sm, paddingHorizontal: space.lg },
});
