import { useNavigation } from '@react-navigation/native';

import { InfoRow, RowGroup } from '@presentation/base/widgets/layout/card';
import { Sheet } from '@presentation/base/widgets/sheets/sheet';
import { useTranslator } from '@presentation/i18n/use-translator';

const CAPTURE_OPTIONS = [
  { route: 'WebImport', icon: 'link', name: 'fromWeb' },
  { route: 'Scan', icon: 'scan', name: 'scan' },
  { route: 'BulkImport', icon: 'file', name: 'bulk' },
  { route: 'RecipeEditor', icon: 'edit', name: 'manual' },
] as const;

export function AddSheet({ onClose }: { onClose(): void }) {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  return (
    <Sheet title={translate('recipes.add')} onClose={onClose}>
      <RowGroup>
        {CAPTURE_OPTIONS.map(({ route, icon, name }) => (
          <InfoRow
            key={route}
            icon={icon}
            title={translate(`recipes.${name}`)}
            subtitle={translate(`recipes.${name}Hint`)}
            onPress={() => {
              onClose();
              navigation.navigate(route);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
