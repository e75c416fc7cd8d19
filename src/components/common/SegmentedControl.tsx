import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

import { shadows, useTheme } from '@/theme/theme';

type SegmentedControlProps<Value> = {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { colors } = useTheme();

  return (
    <View role="tablist" className="flex-row rounded-full bg-outlineVariant p-[3px]">
      {props.segments.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={3}
            onPress={() => props.onChange(value)}
            className="min-h-[38px] flex-auto items-center justify-center rounded-full px-2"
            style={isSelected && { backgroundColor: colors.surface, boxShadow: shadows.raised }}>
            <Text
              variant="bodyBold"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
