import { useNavigation } from '@react-navigation/native';

import type { AdditionSummary } from '@application/shopping/list-actions';
import { joinParts } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

import { showToast } from '../widgets/feedback/toast';

/** Returns a function that confirms what was added to the shopping list. */
export function useAdditionToast() {
  const { translate } = useTranslator();
  const navigation = useNavigation();

  return ({ addedShareCount, hasOmittedWater }: AdditionSummary) => {
    const summary = translate(addedShareCount > 0 ? 'list.addedToList' : 'list.nothingToAdd', {
      count: addedShareCount,
    });
    showToast(joinParts([summary, hasOmittedWater && translate('list.waterOmitted')], ' '), {
      label: translate('list.view'),
      onPress: () => navigation.navigate('Tabs', { screen: 'ShoppingList' }, { pop: true }),
    });
  };
}
