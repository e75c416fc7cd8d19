import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

import { useIsLargeText } from '@/hooks/common/useIsLargeText';

export type ListRowProps = {
  /** A text, or an element that lays itself out. */
  title: string | ReactElement;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron. Pass `null` for a row that acts without opening anything. */
  trailing?: ReactNode;
  color?: 'primary' | 'error';
  /** Makes the row one option of a single choice. */
  isChecked?: boolean;
  onPress?: () => void;
};

function RowIndicator({ trailing, isChecked, color, onPress }: ListRowProps) {
  if (isChecked !== undefined) {
    return (
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        color={isChecked ? 'primary' : 'outline'}
      />
    );
  }
  if (trailing === undefined && onPress && !color) {
    return <Icon name="chevron-forward" size={18} color="outline" />;
  }
  return null;
}

/** With large text, the row drops its icon and wraps whatever does not fit beside the title. */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, icon, leading, trailing, color, isChecked, onPress } = props;
  const isLargeText = useIsLargeText();
  const content = (
    <View
      className={`min-h-[52px] flex-row items-center px-4 py-2 ${isLargeText ? 'gap-1' : 'gap-3'}`}>
      {icon && !isLargeText && <Icon name={icon} color={color ?? 'onSurfaceVariant'} />}
      <View
        className={`flex-1 flex-row items-center gap-x-3 gap-y-1 ${isLargeText ? 'flex-wrap' : ''}`}>
        {leading}
        <View className={isLargeText ? 'shrink grow basis-3/4' : 'flex-1'}>
          {typeof title === 'string' ? (
            <Text variant={color === 'primary' || subtitle ? 'bodyBold' : 'body'} color={color}>
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {value ? (
          <Text
            color="onSurfaceVariant"
            className={isLargeText ? 'shrink' : 'max-w-[60%] text-right'}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
      <RowIndicator {...props} />
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card padding="none" className="overflow-hidden">
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider className="mx-4" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
