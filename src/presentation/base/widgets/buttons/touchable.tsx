import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE = { opacity: 0.6 };

/** react-native-web does not handle the space bar on a checkbox or radio, nor Enter on a link without an href. */
function getKeyboardProps(activationKey: string, onPress: () => void) {
  return {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (event.key !== activationKey) return;
      event.preventDefault();
      onPress();
    },
  };
}

/** A pressable area with a role and a pressed state. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps) {
  const needsKeyHandler = Platform.OS === 'web' && role !== 'button' && !props.disabled;
  return (
    <Pressable
      {...props}
      {...(needsKeyHandler && getKeyboardProps(role === 'link' ? 'Enter' : ' ', onPress))}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
