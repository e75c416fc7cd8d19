import { View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/common';

type PlaceMessageProps = { icon: IconName; title: string; message: string };

/** Stands in for the suggestions. Unlike `EmptyView`, it fits above the keyboard. */
export function PlaceMessage({ icon, title, message }: PlaceMessageProps) {
  return (
    <View aria-live="polite" className="items-center gap-1 p-4">
      <View className="mb-2 size-14 items-center justify-center rounded-full bg-primaryContainer">
        <Icon name={icon} size={26} color="primary" />
      </View>
      <Text variant="subtitle" className="text-center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" className="text-center">
        {message}
      </Text>
    </View>
  );
}
