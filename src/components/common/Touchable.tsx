import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type TouchableProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
};

/** A button that shows it is pressed. NativeWind drops `Pressable`'s own style callback. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const pressedScale = useReducedMotion() ? 1 : 0.97;

  return (
    <Pressable
      role={role}
      style={[style, isPressed && { opacity: 0.8, transform: [{ scale: pressedScale }] }]}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...props}
    />
  );
}
