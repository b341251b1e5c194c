import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTranslator } from '@presentation/i18n/use-translator';

import { columns, layout, type ColumnName } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { IconButton } from '../buttons/button';
import { SyncBanner } from '../sync/sync-banner';
import { AppText } from '../text/app-text';

/** The title is already large, and at a higher scale a single German word no longer fits a phone. */
const MAX_TITLE_SCALE = 1.2;

interface TabScreenProps extends PropsWithChildren {
  title: string;
  column: ColumnName;
  headerAction?: ReactNode;
  /** Controls that stay above the scrolling content. */
  toolbar?: ReactNode;
}

export function TabScreen({ title, column, headerAction, toolbar, children }: TabScreenProps) {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={layout.fill}>
      <SyncBanner column={column} />
      <View style={[columns[column], styles.header]}>
        <View style={layout.tightRow}>
          <AppText variant="display" role="heading" maxFontSizeMultiplier={MAX_TITLE_SCALE} style={layout.fill}>
            {title}
          </AppText>
          <IconButton
            variant="raised"
            icon="settings"
            label={translate('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          {headerAction}
        </View>
        {toolbar}
      </View>
      <View style={layout.fill}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, paddingTop: space.xs, paddingBottom: space.sm } });
