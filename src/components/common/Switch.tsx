import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs, useTheme } from '@/theme/theme';
import { playSelectionHaptic } from '@/utils/haptics';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

type SwitchProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function Switch({ label, value, onChange, isDisabled }: SwitchProps) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.selection }) },
    ],
  }));

  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      hitSlop={8}
      onPress={toggleValue}
      className="h-7 w-12 rounded-full p-[3px]"
      style={{
        backgroundColor: value ? colors.primary : colors.outline,
        opacity: isDisabled ? 0.5 : 1,
      }}>
      <Animated.View
        style={[
          {
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            borderRadius: THUMB_SIZE,
            backgroundColor: colors.surface,
          },
          thumbPosition,
        ]}
      />
    </Pressable>
  );
}
