import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { layout } from '../../theme/layout';
import { radius } from '../../theme/tokens';
import { createStyleHook } from '../../theme/use-palette';
import { Card } from '../layout/card';
import { AppText } from '../text/app-text';

export function ProgressTrack({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

/** Shows running work. `fraction` is absent while its length is unknown. */
export function ProgressPanel({ message, fraction }: { message: string; fraction?: number }) {
  return (
    <Card isPadded>
      <View style={layout.row}>
        <ActivityIndicator aria-hidden size={20} />
        <AppText aria-live="polite" style={layout.fill}>
          {message}
        </AppText>
      </View>
      {fraction !== undefined && <ProgressTrack fraction={fraction} label={message} />}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: palette.divider },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: palette.primary },
}));
