import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/theme/theme';

/** A card that lies over the map. */
export function FloatingCard({ className = '', ...props }: ViewProps) {
  const { floatingShadow } = useTheme();

  return (
    <View
      className={`rounded-card bg-surface p-3 ${className}`}
      style={{ boxShadow: floatingShadow }}
      {...props}
    />
  );
}
