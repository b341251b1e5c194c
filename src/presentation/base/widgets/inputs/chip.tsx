import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { layout } from '../../theme/layout';
import { minHeight, radius, space } from '../../theme/tokens';
import { createStyleHook } from '../../theme/use-palette';
import { Touchable } from '../buttons/touchable';
import { AppText } from '../text/app-text';
import { Icon } from '../text/icon';
import type { IconName } from '../text/icon-set';

interface ChipProps {
  label: string;
  role: 'button' | 'checkbox' | 'radio';
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, role, onPress, isSelected, icon }: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[layout.tightRow, styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <AppText variant="label" tone={tone} style={layout.shrink}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChoiceGroupProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  getIcon?(value: Value): IconName;
  onSelect(value: NoInfer<Value>): void;
}

/** A labelled set of chips of which exactly one is selected. */
export function ChoiceGroup<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  getIcon,
  onSelect,
}: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <ChipWrap>
        {values.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={getLabel(value)}
            icon={getIcon?.(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipWrap>
    </View>
  );
}

export function ChipWrap({ children }: PropsWithChildren) {
  return <View style={useStyles().wrap}>{children}</View>;
}

const useStyles = createStyleHook((palette) => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { minHeight: minHeight.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 38,
    minWidth: minHeight.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
  selectedChip: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
