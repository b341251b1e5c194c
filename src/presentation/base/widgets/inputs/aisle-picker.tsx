import { AISLES, type Aisle } from '@domain/ingredients/aisle';
import { useTranslator } from '@presentation/i18n/use-translator';

import { ChoiceGroup } from './chip';

export function AislePicker({ aisle, onSelect }: { aisle: Aisle; onSelect(aisle: Aisle): void }) {
  const { translate } = useTranslator();
  return (
    <ChoiceGroup
      label={translate('common.aisle')}
      values={AISLES}
      selectedValue={aisle}
      getLabel={(value) => translate(`aisles.${value}`)}
      getIcon={(value) => value}
      onSelect={onSelect}
    />
  );
}
