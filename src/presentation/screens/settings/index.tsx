import { View } from 'react-native';
import { useStore } from 'zustand';

import { LOCALES } from '@domain/account/locale';
import { THEME_PREFERENCES } from '@domain/account/user-profile';
import { useApplication } from '@presentation/base/hooks/use-application';
import { layout } from '@presentation/base/theme/layout';
import { ChoiceGroup } from '@presentation/base/widgets/inputs/chip';
import { ScrollBody, StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { useTranslator } from '@presentation/i18n/use-translator';

import { AccountSection } from './body/account-section';
import { HouseholdSection } from './body/household-section';

export function SettingsScreen() {
  const { preferences } = useApplication();
  const { translate } = useTranslator();
  const { theme, locale } = useStore(preferences.store);

  return (
    <StackScreen column="list" title={translate('settings.title')}>
      <ScrollBody column="list">
        <HouseholdSection />
        <View style={layout.stack}>
          <ChoiceGroup
            label={translate('settings.theme')}
            values={THEME_PREFERENCES}
            selectedValue={theme}
            getLabel={(value) => translate(`settings.${value}`)}
            onSelect={(value) => preferences.updatePreferences({ theme: value })}
          />
          <ChoiceGroup
            label={translate('settings.language')}
            values={LOCALES}
            selectedValue={locale}
            getLabel={(value) => translate(`settings.${value}`)}
            onSelect={(value) => preferences.updatePreferences({ locale: value })}
          />
        </View>
        <AccountSection />
      </ScrollBody>
    </StackScreen>
  );
}
