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

function RowTexts({ title, subtitle, color }: ListRowProps) {
  return (
    <>
      {typeof title === 'string' ? (
        <Text variant={color === 'primary' || subtitle ? 'bodyBold' : 'body'} color={color}>
          {title}
        </Text>
      ) : (
        title
      )}
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </>
  );
}

// `wrapped` moves a value under its title only when the two do not fit on one line.
const LAYOUT_CLASSES = {
  inline: { body: '', texts: 'flex-1', value: 'max-w-[60%] text-right' },
  wrapped: { body: 'flex-wrap', texts: 'shrink grow', value: 'shrink' },
  stacked: { body: 'flex-wrap', texts: 'shrink grow basis-3/4', value: 'shrink' },
};

/** With large text, the row drops its icon and wraps whatever does not fit beside the title. */
export function ListRow(props: ListRowProps) {
  const { subtitle, value, icon, leading, trailing, color, isChecked, onPress } = props;
  const isLargeText = useIsLargeText();
  const regularLayout = value && !subtitle && !leading && !trailing ? 'wrapped' : 'inline';
  const classes = LAYOUT_CLASSES[isLargeText ? 'stacked' : regularLayout];
  const content = (
    <View
      className={`min-h-[52px] flex-row items-center px-4 py-2.5 ${isLargeText ? 'gap-1' : 'gap-3'}`}>
      {icon && !isLargeText && <Icon name={icon} color={color ?? 'onSurfaceVariant'} />}
      <View className={`flex-1 flex-row items-center gap-x-3 gap-y-0.5 ${classes.body}`}>
        {leading}
        <View className={classes.texts}>
          <RowTexts {...props} />
        </View>
        {value ? (
          <Text color="onSurfaceVariant" className={classes.value}>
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
