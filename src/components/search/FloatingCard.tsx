import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { useTheme } from '@/theme/theme';

/** A card that lies over the map. It scrolls when large text makes it taller than its share. */
export function FloatingCard({ children }: PropsWithChildren) {
  const { floatingShadow } = useTheme();

  return (
    <View
      aria-live="polite"
      className="shrink rounded-card bg-surface"
      style={{ boxShadow: floatingShadow }}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 p-3">
        {children}
      </ScrollView>
    </View>
  );
}
