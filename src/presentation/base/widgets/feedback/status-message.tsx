import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import { ScrollBody } from '../layout/stack-screen';
import { AppText } from '../text/app-text';
import { IconTile } from '../text/icon';
import type { IconName } from '../text/icon-set';

interface StatusMessageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  isWarning?: boolean;
}

/** Fills a screen with an icon, a title and one sentence: an empty, error or result state. `children` follow below. */
export function StatusMessage({ icon, title, message, isWarning, children }: StatusMessageProps) {
  return (
    <ScrollBody column="form" isCentered>
      <View style={styles.message}>
        <IconTile name={icon} tone={isWarning ? 'accent' : 'primary'} size={80} />
        <AppText variant="title" role="heading" isCentered style={styles.text}>
          {title}
        </AppText>
        <AppText tone="muted" isCentered style={styles.text}>
          {message}
        </AppText>
      </View>
      {children}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: space.md, paddingHorizontal: space.sm },
  text: { alignSelf: 'stretch' },
});
