import { useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '@presentation/i18n/use-translator';

import { layout } from '../../theme/layout';
import { contentWidth, radius, space } from '../../theme/tokens';
import { createStyleHook, useIsWideLayout } from '../../theme/use-palette';
import { IconButton } from '../buttons/button';
import { FormScrollView, KeyboardFrame } from '../layout/keyboard-views';
import { AppText } from '../text/app-text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** For content that brings its own list. The sheet then takes its full height and does not scroll. */
  hasOwnScrolling?: boolean;
}

/** A bottom sheet on phones and a centred dialog on wide screens. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, hasOwnScrolling, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDialog = useIsWideLayout();
  const { translate } = useTranslator();
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardFrame style={[styles.frame, isDialog && styles.dialogFrame, { paddingTop: insets.top + space.xl }]}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isDialog && styles.dialog,
            hasOwnScrolling && layout.fill,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={[layout.tightRow, styles.header]}>
            <AppText variant="title" role="heading" numberOfLines={3} style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={translate('common.close')} onPress={onClose} />
          </View>
          {hasOwnScrolling ? (
            <View style={[layout.fill, styles.content]}>{children}</View>
          ) : (
            <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardFrame>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  backdrop: { backgroundColor: palette.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  dialogFrame: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: contentWidth.list,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.background,
    boxShadow: `0 0 0 1px ${palette.divider}`,
  },
  dialog: { maxWidth: contentWidth.form, marginBottom: space.xl, borderRadius: radius.sheet },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
