import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE = { opacity: 0.6 };

/** react-native-web activates only buttons with the space bar, but checkboxes and radios need it too. */
function getSpaceKeyProps(onPress: () => void) {
  return {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** A pressable area with a role and a pressed state. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps) {
  const needsSpaceKey = Platform.OS === 'web' && role !== 'button' && !props.disabled;
  return (
    <Pressable
      {...props}
      {...(needsSpaceKey && getSpaceKeyProps(onPress))}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
