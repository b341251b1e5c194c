import { StyleSheet, View } from 'react-native';

import { layout } from '@presentation/base/theme/layout';
import { radius, space } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/buttons/button';
import { RowGroup } from '@presentation/base/widgets/layout/card';
import { LocalImage } from '@presentation/base/widgets/media/local-image';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { useTranslator } from '@presentation/i18n/use-translator';

interface PageListProps {
  pageUris: string[];
  isLocked: boolean;
  onChange(pageUris: string[]): void;
}

export function PageList({ pageUris, isLocked, onChange }: PageListProps) {
  const { translate } = useTranslator();
  const omitPage = (uri: string) => pageUris.filter((other) => other !== uri);

  function movePage(uri: string, targetIndex: number): void {
    const reorderedUris = omitPage(uri);
    reorderedUris.splice(targetIndex, 0, uri);
    onChange(reorderedUris);
  }

  return (
    <RowGroup>
      {pageUris.map((uri, index) => {
        const number = index + 1;
        const name = translate('scan.page', { number });
        return (
          <View key={uri} style={styles.row}>
            <LocalImage uri={uri} accessibilityLabel={name} contentFit="cover" style={styles.thumbnail} />
            <AppText variant="strong" style={layout.fill}>
              {name}
            </AppText>
            <IconButton
              icon="up"
              label={translate('scan.moveUp', { number })}
              isDisabled={isLocked || index === 0}
              onPress={() => movePage(uri, index - 1)}
            />
            <IconButton
              icon="down"
              label={translate('scan.moveDown', { number })}
              isDisabled={isLocked || number === pageUris.length}
              onPress={() => movePage(uri, index + 1)}
            />
            <IconButton
              icon="delete"
              label={translate('common.removeNamed', { name })}
              isDisabled={isLocked}
              onPress={() => onChange(omitPage(uri))}
            />
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm, paddingVertical: space.sm },
  thumbnail: { width: 60, height: 80, marginRight: space.md, borderRadius: radius.small },
});
