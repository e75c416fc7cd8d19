import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Switch, Text } from '@/components/common';

export function SwitchRow({ icon, ...props }: ComponentProps<typeof Switch> & { icon: IconName }) {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <Icon name={icon} color="onSurfaceVariant" />
      <Text variant="bodyBold" className="flex-1">
        {props.label}
      </Text>
      <Switch {...props} />
    </View>
  );
}
