import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FloatingCard } from './FloatingCard';

import { Icon, type IconName, Text } from '@/components/common';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';

type MapNoticeProps = {
  icon: IconName;
  title: string;
  message: string;
  trailing?: ReactNode;
  actions: ReactNode;
};

export function MapNotice({ icon, title, message, trailing, actions }: MapNoticeProps) {
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <FloatingCard>
      <View className="flex-row items-start gap-3">
        {!isNarrowWindow && (
          <View className="size-11 items-center justify-center rounded-full bg-primaryContainer">
            <Icon name={icon} color="primary" />
          </View>
        )}
        <View className="flex-1 self-center">
          <Text variant="bodyBold">{title}</Text>
          <Text variant="caption">{message}</Text>
        </View>
        {trailing}
      </View>
      <View className="flex-row flex-wrap gap-2">{actions}</View>
    </FloatingCard>
  );
}
