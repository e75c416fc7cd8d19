import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon, type IconName, Text } from '@/components/common';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { formatMoney } from '@/utils/numbers';

type AmountRowProps = {
  icon: IconName;
  title: string;
  caption: string;
  amount: number;
  onPress?: () => void;
};

/** A row of a `ListGroup`. Its caption runs under the amount, so a large one squeezes nothing. */
export function AmountRow({ icon, title, caption, amount, onPress }: AmountRowProps) {
  const isNarrow = useIsNarrowWindow();
  const content = (
    <View accessible={!onPress} className="flex-row items-center gap-3 px-4 py-2.5">
      {!isNarrow && <Icon name={icon} color="onSurfaceVariant" />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="bodyBold">{title}</Text>
          <Text variant="subtitle" color={amount < 0 ? 'error' : 'onSurface'}>
            {formatMoney(amount)}
          </Text>
        </View>
        <View className="flex-row items-center gap-0.5">
          <Text variant="caption" color={onPress && 'primary'} className="shrink">
            {caption}
          </Text>
          {onPress && <Icon name="chevron-forward" size={14} color="primary" />}
        </View>
      </View>
    </View>
  );

  return onPress ? (
    <TouchableRipple role="button" onPress={onPress}>
      {content}
    </TouchableRipple>
  ) : (
    content
  );
}
