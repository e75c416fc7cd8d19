import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import { shadows, useTheme } from '@/theme/theme';
import { playSelectionHaptic } from '@/utils/haptics';

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  isFloating?: boolean;
  className?: string;
};

const STATE_COLORS = {
  default: { content: 'onSurface', container: 'surface', border: 'outlineVariant' },
  selected: { content: 'primary', container: 'primaryContainer', border: 'primary' },
  disabled: { content: 'onSurfaceVariant', container: 'surfaceVariant', border: 'surfaceVariant' },
} as const;

export function Chip(props: ChipProps) {
  const { label, icon, isSelected, isDisabled, isFloating, className = '' } = props;
  const { colors } = useTheme();
  const unselectedState = isDisabled ? 'disabled' : 'default';
  const { content, container, border } = STATE_COLORS[isSelected ? 'selected' : unselectedState];

  function handlePress() {
    playSelectionHaptic();
    props.onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      hitSlop={4}
      onPress={handlePress}
      className={`min-h-9 max-w-full flex-row items-center justify-center gap-1.5 rounded-[23px] border px-3 py-1 ${className}`}
      style={{
        backgroundColor: colors[container],
        borderColor: colors[border],
        boxShadow: isFloating ? shadows.raised : undefined,
      }}>
      {icon && <Icon name={icon} size={16} color={content} scalesWithText />}
      <Text variant="label" color={content} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
