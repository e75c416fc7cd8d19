import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { type ColorName, shadows, useTheme } from '@/theme/theme';

type ButtonColors = { content: ColorName; container?: ColorName };

const VARIANT_COLORS = {
  gradient: { content: 'onGradient' },
  solid: { content: 'onPrimary', container: 'primary' },
  tonal: { content: 'primary', container: 'primaryContainer' },
  neutral: { content: 'onSurface', container: 'surfaceVariant' },
  text: { content: 'primary' },
  danger: { content: 'onPrimary', container: 'error' },
  dangerText: { content: 'error' },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

// Half the regular height: a pill on one line, and corners that clear a label of several lines.
const BORDER_RADIUS = 26;

function getDisabledColors(variant: ButtonVariant): ButtonColors {
  const isFilled = variant !== 'text' && variant !== 'dangerText';
  return { content: 'onSurfaceVariant', container: isFilled ? 'surfaceVariant' : undefined };
}

export type ButtonProps = {
  label: string;
  onPress: () => void;
  /** `gradient` marks the one primary action of a screen. */
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For a write: while offline, the button is disabled and shows this instead of `label`. */
  offlineLabel?: string;
  accessibilityLabel?: string;
  className?: string;
};

export function Button(props: ButtonProps) {
  const { variant = 'gradient', size, isBusy, className = '' } = props;
  const { colors } = useTheme();
  const offlineLabel = useIsOnline() ? undefined : props.offlineLabel;
  const label = offlineLabel ?? props.label;
  const icon = offlineLabel ? 'cloud-offline-outline' : props.icon;
  const isDisabled = props.isDisabled || offlineLabel !== undefined;
  const { content, container }: ButtonColors = isDisabled
    ? getDisabledColors(variant)
    : VARIANT_COLORS[variant];
  const hasGradient = variant === 'gradient' && !isDisabled;
  const isLargeText = useIsLargeText();
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={offlineLabel ?? props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => props.onPress()}
      className={`max-w-full items-center justify-center py-2 ${isSmall ? 'min-h-11 px-4' : 'min-h-[52px] px-5'} ${className}`}
      style={{
        borderRadius: BORDER_RADIUS,
        backgroundColor: container && colors[container],
        boxShadow: hasGradient ? shadows.primaryButton : undefined,
      }}>
      {hasGradient && <BrandGradient borderRadius={BORDER_RADIUS} />}
      <View className="max-w-full flex-row items-center gap-2" style={{ opacity: isBusy ? 0 : 1 }}>
        {icon && !isLargeText && <Icon name={icon} size={isSmall ? 18 : 20} color={content} />}
        <Text
          variant={isSmall ? 'bodyBold' : 'subtitle'}
          color={content}
          className="shrink text-center">
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator size={22} color={colors[content]} style={{ position: 'absolute' }} />
      )}
    </Touchable>
  );
}
