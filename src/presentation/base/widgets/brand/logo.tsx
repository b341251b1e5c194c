import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { drawBasketMark } from './basket-mark';
import { usePalette } from '../../theme/use-palette';

export function Logo({ size }: { size: number }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <SvgXml xml={drawBasketMark({ basket: palette.primary, tomato: palette.accent })} width={size} height={size} />
    </View>
  );
}
