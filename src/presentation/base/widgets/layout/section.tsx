import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import { AppText, SectionTitle } from '../text/app-text';

interface SectionProps extends PropsWithChildren {
  title: string;
  caption?: string;
}

export function Section({ title, caption, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View>
        <SectionTitle>{title}</SectionTitle>
        {caption ? (
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md } });
