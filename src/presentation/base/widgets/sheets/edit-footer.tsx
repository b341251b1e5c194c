import { View } from 'react-native';

import { useTranslator } from '@presentation/i18n/use-translator';

import { layout } from '../../theme/layout';
import { Button } from '../buttons/button';

interface EditFooterProps {
  removeLabel: string;
  onRemove(): void;
  onSave(): void;
}

export function EditFooter({ removeLabel, onRemove, onSave }: EditFooterProps) {
  const { translate } = useTranslator();
  return (
    <View style={layout.wrap}>
      <Button variant="danger" icon="delete" label={removeLabel} onPress={onRemove} style={layout.grow} />
      <Button label={translate('common.save')} onPress={onSave} style={layout.grow} />
    </View>
  );
}
