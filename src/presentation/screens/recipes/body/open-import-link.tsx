import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useWorkspace } from '@presentation/base/hooks/use-workspace';
import { Card, InfoRow } from '@presentation/base/widgets/layout/card';
import { useTranslator } from '@presentation/i18n/use-translator';

/** Leads back to a bulk import that is running or waiting for the user, also after a restart. */
export function OpenImportLink() {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  const fileName = useStore(useWorkspace().bulkImport.store, (state) => state.job?.file_name);

  if (fileName === undefined) return null;
  return (
    <Card>
      <InfoRow
        icon="file"
        title={translate('recipes.openImport')}
        subtitle={fileName}
        onPress={() => navigation.navigate('BulkImport')}
      />
    </Card>
  );
}
