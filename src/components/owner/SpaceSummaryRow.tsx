import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, ListingStatusChip, Photo, Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';

type SpaceSummaryRowProps = {
  status: ComponentProps<typeof ListingStatusChip>['status'];
  title: string;
  caption: string;
  coverUrl: string | null;
  /** A control that replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
};

/** With large text, the row drops its photo to leave the title room. */
export function SpaceSummaryRow(props: SpaceSummaryRowProps) {
  const isLargeText = useIsLargeText();
  const photoSize = useIsNarrowWindow() ? 44 : 68;

  return (
    <View className="flex-row items-center gap-2">
      <Touchable onPress={props.onPress} className="flex-1 flex-row items-center gap-3">
        {!isLargeText && <Photo url={props.coverUrl} width={photoSize} height={photoSize} />}
        <View className="flex-1 gap-0.5">
          <ListingStatusChip status={props.status} />
          <Text variant="bodyBold" numberOfLines={2}>
            {props.title}
          </Text>
          <Text variant="caption" numberOfLines={isLargeText ? 2 : 1}>
            {props.caption}
          </Text>
        </View>
        {!props.trailing && <Icon name="chevron-forward" size={18} color="outline" />}
      </Touchable>
      {props.trailing}
    </View>
  );
}
