import { View } from 'react-native';
import { useStore } from 'zustand';

import { useIsOnline } from '@presentation/base/hooks/use-application';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { layout } from '@presentation/base/theme/layout';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Notice, ServerFailureNotice } from '@presentation/base/widgets/feedback/notice';
import { Section } from '@presentation/base/widgets/layout/section';
import { ScreenFooter, ScrollBody } from '@presentation/base/widgets/layout/stack-screen';
import { Pill } from '@presentation/base/widgets/text/pill';
import { useTranslator } from '@presentation/i18n/use-translator';

const FORMAT_NAMES = [
  'Paprika',
  'Mealie',
  'Tandoor',
  'Nextcloud Cookbook',
  'Recipe Keeper',
  'Copy Me That',
  'Mela',
  'Crouton',
  'KitchenOwl',
  'RecipeSage',
  'schema.org JSON',
];

export function FileStep() {
  const { bulkImport } = useWorkspace();
  const { translate } = useTranslator();
  const failure = useStore(bulkImport.store, (state) => state.uploadFailure);
  return (
    <>
      <ScrollBody column="list">
        <Notice icon="file" message={translate('bulk.intro')} />
        <Section title={translate('bulk.formats')} caption={translate('bulk.limits')}>
          <View style={layout.wrap}>
            {[...FORMAT_NAMES, translate('bulk.savedPages')].map((name) => (
              <Pill key={name} label={name} />
            ))}
          </View>
        </Section>
      </ScrollBody>
      <ScreenFooter>
        <ServerFailureNotice failure={failure} />
        <Button
          icon="file"
          label={translate('bulk.pick')}
          isDisabled={!useIsOnline()}
          onPress={bulkImport.pickAndUploadFile}
        />
      </ScreenFooter>
    </>
  );
}
