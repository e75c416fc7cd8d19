import { ScrollView, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

import { shadows, useTheme } from '@/theme/theme';
import { playSelectionHaptic } from '@/utils/haptics';

type SegmentedControlProps<Value> = {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Scrolls sideways when its labels do not fit, so that none is truncated. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { colors } = useTheme();

  function selectSegment(value: Value) {
    playSelectionHaptic();
    props.onChange(value);
  }

  return (
    <View role="tablist" className="overflow-hidden rounded-full bg-outlineVariant">
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow p-[3px]">
        {props.segments.map(({ value, label }) => {
          const isSelected = value === props.value;
          return (
            <Touchable
              key={value}
              role="tab"
              aria-selected={isSelected}
              hitSlop={3}
              onPress={() => selectSegment(value)}
              className="min-h-[38px] grow items-center justify-center rounded-full px-2"
              style={isSelected && { backgroundColor: colors.surface, boxShadow: shadows.raised }}>
              <Text variant="bodyBold" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
