import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

import { type ColorName, useTheme } from '@/theme/theme';

const MIN_TARGET_SIZE = 44;

type IconActionButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` sits over a map or a photo. */
  variant?: 'plain' | 'filled' | 'floating';
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
};

export function IconActionButton(props: IconActionButtonProps) {
  const { icon, label, variant = 'plain', color, size = MIN_TARGET_SIZE, isDisabled } = props;
  const { colors, floatingShadow } = useTheme();
  const variantStyles = {
    plain: null,
    filled: { backgroundColor: colors.surfaceVariant },
    floating: { backgroundColor: colors.surface, boxShadow: floatingShadow },
  };

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, (MIN_TARGET_SIZE - size) / 2)}
      onPress={() => props.onPress()}
      className="items-center justify-center rounded-full"
      style={[{ width: size, height: size }, variantStyles[variant]]}>
      <Icon name={icon} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}
