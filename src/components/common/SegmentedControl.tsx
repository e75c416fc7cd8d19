import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { shadows, useTheme } from '@/theme/theme';
import { playSelectionHaptic } from '@/utils/haptics';

type SegmentedControlProps<Value> = {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Wraps onto more lines when its labels do not fit, so that none is truncated. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const paddingClass = useIsLargeText() ? 'px-3' : 'px-1';

  function selectSegment(value: Value) {
    playSelectionHaptic();
    props.onChange(value);
  }

  return (
    <View role="tablist" className="flex-row flex-wrap rounded-[26px] bg-outlineVariant p-[3px]">
      {props.segments.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={3}
            onPress={() => selectSegment(value)}
            className={`min-h-[38px] max-w-full grow items-center justify-center rounded-[23px] py-0.5 ${paddingClass}`}
            style={isSelected && { backgroundColor: colors.surface, boxShadow: shadows.raised }}>
            <Text variant="bodyBold" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
