import { useTranslator } from '@presentation/i18n/use-translator';

import { TextField } from './text-field';
import { useWorkspace } from '../../hooks/use-workspace';
import { IconButton } from '../buttons/button';

const MAX_QUERY_LENGTH = 200;

export function SearchField({ query, onChange }: { query: string; onChange(query: string): void }) {
  const { translate } = useTranslator();
  const { recipeSearch } = useWorkspace();
  return (
    <TextField
      isLabelHidden
      icon="search"
      label={translate('recipes.search')}
      placeholder={translate('recipes.search')}
      value={query}
      onChangeText={onChange}
      onFocus={() => void recipeSearch.prepareIndex()}
      maxLength={MAX_QUERY_LENGTH}
      enterKeyHint="search"
      autoCorrect={false}
      accessory={
        query !== '' && (
          <IconButton icon="close" label={translate('recipes.clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
