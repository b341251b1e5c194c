import { View } from 'react-native';

import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { createStyleHook } from '../../theme/use-palette';
import { AppText } from '../text/app-text';
import { Icon } from '../text/icon';
import type { IconName } from '../text/icon-set';

/** The heading of a list section. It has its own background, so that it can stick above the rows. */
export function ListHeading({ icon, title }: { icon: IconName; title: string }) {
  return (
    <View style={[layout.tightRow, useStyles().heading]}>
      <Icon name={icon} tone="primary" size={20} />
      <AppText variant="heading" tone="primary" role="heading" style={layout.fill}>
        {title}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  heading: { paddingTop: space.md, paddingBottom: space.sm, backgroundColor: palette.background },
}));
