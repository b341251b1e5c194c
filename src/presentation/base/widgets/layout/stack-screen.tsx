import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTranslator } from '@presentation/i18n/use-translator';

import { FormScrollView, KeyboardFrame } from './keyboard-views';
import { columns, layout, type ColumnName } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { createStyleHook } from '../../theme/use-palette';
import { IconButton } from '../buttons/button';
import { AppText } from '../text/app-text';

interface StackScreenProps extends PropsWithChildren {
  column: ColumnName;
  /** Without a title, the screen has no header and no Back button. */
  title?: string;
  headerActions?: ReactNode;
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen outside the tabs. It keeps its content clear of the safe areas and the keyboard. */
export function StackScreen({ column, title, headerActions, footer, children }: StackScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { translate } = useTranslator();

  return (
    <KeyboardFrame style={styles.screen}>
      <SafeAreaView style={layout.fill}>
        {title !== undefined && (
          <View style={[columns[column], layout.tightRow, styles.header]}>
            <IconButton variant="raised" icon="back" label={translate('common.back')} onPress={navigation.goBack} />
            <AppText variant="heading" role="heading" numberOfLines={2} style={[layout.fill, styles.title]}>
              {title}
            </AppText>
            {headerActions}
          </View>
        )}
        <View style={layout.fill}>{children}</View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </SafeAreaView>
    </KeyboardFrame>
  );
}

export function ScreenFooter({ children }: PropsWithChildren) {
  return <View style={[columns.form, useStyles().footer]}>{children}</View>;
}

interface ScrollBodyProps extends PropsWithChildren {
  column: ColumnName;
  isCentered?: boolean;
}

export function ScrollBody({ column, isCentered, children }: ScrollBodyProps) {
  const styles = useStyles();
  return (
    <FormScrollView
      // A body without controls must be focusable to be scrolled with a keyboard.
      tabIndex={0}
      contentContainerStyle={[columns[column], styles.body, isCentered && styles.centeredBody]}
    >
      {children}
    </FormScrollView>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { paddingVertical: space.sm },
  title: { paddingLeft: space.xs },
  body: { flexGrow: 1, gap: space.xl, paddingTop: space.sm, paddingBottom: space.xl },
  centeredBody: { justifyContent: 'center' },
  footer: { gap: space.sm, paddingVertical: space.md },
}));
