import { StyleSheet, View } from 'react-native';

import type { Share, ShareSource } from '@domain/shopping/share';
import { layout } from '@presentation/base/theme/layout';
import { space } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/buttons/button';
import { TextField } from '@presentation/base/widgets/inputs/text-field';
import { Card, InfoRow } from '@presentation/base/widgets/layout/card';
import { joinParts } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

interface ShareCardProps {
  share: Share;
  amountText: string;
  isAmountInvalid: boolean;
  onAmountChange(text: string): void;
  onSubmit(): void;
  onOpenRecipe(source: ShareSource): void;
  onRemoveRecipe(source: ShareSource): void;
}

export function ShareCard({
  share,
  amountText,
  isAmountInvalid,
  onAmountChange,
  onSubmit,
  onOpenRecipe,
  onRemoveRecipe,
}: ShareCardProps) {
  const { translate } = useTranslator();
  const { source } = share;
  const name = source?.recipe_title ?? translate('list.typedItem');

  return (
    <Card>
      <InfoRow
        icon={source ? 'recipes' : 'edit'}
        title={name}
        subtitle={joinParts([source && translate('common.servingCount', { count: source.servings }), share.note])}
        onPress={source ? () => onOpenRecipe(source) : undefined}
      />
      <View style={[layout.tightRow, styles.controls]}>
        <TextField
          isLabelHidden
          label={translate('list.amountFor', { name })}
          placeholder={translate('common.amount')}
          value={amountText}
          onChangeText={onAmountChange}
          onSubmitEditing={onSubmit}
          autoCapitalize="none"
          error={isAmountInvalid && translate('common.amountError')}
          style={layout.fill}
        />
        {source && (
          <Button
            variant="text"
            label={translate('list.removeRecipe')}
            onPress={() => onRemoveRecipe(source)}
            style={styles.removeButton}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-start', padding: space.md, paddingTop: 0 },
  removeButton: { flex: 1.8, paddingHorizontal: 0 },
});
