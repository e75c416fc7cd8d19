import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** The large title of a tab screen. */
export function PageHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-5 py-1">
      <Text role="heading" variant="headline" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
