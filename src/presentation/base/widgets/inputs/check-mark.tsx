import { View } from 'react-native';

import { radius } from '../../theme/tokens';
import { createStyleHook } from '../../theme/use-palette';
import { Icon } from '../text/icon';

/** The visible box of a checkbox. The row around it is the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon name="check" tone="onPrimary" size={18} />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.outline,
    borderRadius: radius.small,
  },
  checkedBox: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
