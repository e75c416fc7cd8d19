import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** The large title of a tab screen. */
export function PageHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="min-h-16 flex-row items-center justify-between gap-3 px-5">
      <Text role="heading" variant="headline" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
