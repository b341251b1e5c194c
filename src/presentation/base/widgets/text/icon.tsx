import { memo } from 'react';
import { View } from 'react-native';

import type { Tone } from './app-text';
import { ICONS, type IconName } from './icon-set';
import { radius } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Icons are decorative: the control or text beside them carries the label. */
export const Icon = memo(function Icon({ name, tone = 'text', size = 22 }: IconProps) {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph color={usePalette()[tone]} size={size} />
    </View>
  );
});

/** An icon on a tinted, rounded square. */
export function IconTile({ name, tone = 'primary', size = 44 }: IconProps & { tone?: 'primary' | 'accent' }) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  const borderRadius = size > 64 ? radius.sheet : radius.control;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}
