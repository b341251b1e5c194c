import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { layout } from '../../theme/layout';
import { minHeight, radius, space } from '../../theme/tokens';
import { createStyleHook } from '../../theme/use-palette';
import { Touchable } from '../buttons/touchable';
import { AppText } from '../text/app-text';
import { Icon, IconTile } from '../text/icon';
import type { IconName } from '../text/icon-set';

export function Card({
  children,
  isPadded,
  style,
}: PropsWithChildren<{ isPadded?: boolean; style?: StyleProp<ViewStyle> }>) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface InfoRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  /** Makes the whole row a button. */
  onPress?(): void;
  accessory?: ReactNode;
}

export function InfoRow({ icon, title, subtitle, isDestructive, onPress, accessory }: InfoRowProps) {
  const style = [layout.row, useStyles().row];
  const content = (
    <>
      <IconTile name={icon} tone={isDestructive ? 'accent' : 'primary'} size={40} />
      <View style={layout.fill}>
        <AppText variant="strong" tone={isDestructive ? 'accent' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {onPress ? <Icon name="next" tone="muted" size={18} /> : accessory}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.surface,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
  padded: { padding: space.lg, gap: space.md },
  row: { minHeight: minHeight.listRow, paddingHorizontal: space.md, paddingVertical: space.sm },
}));
