import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { type Tone, tones, useTheme } from '@/theme/theme';

type StatusStyle = { tone: Tone; icon: IconName };

export const BOOKING_STATUS_STYLES = {
  requested: { tone: 'tertiary', icon: 'hourglass' },
  awaitingPayment: { tone: 'warning', icon: 'card' },
  paid: { tone: 'primary', icon: 'checkmark-circle' },
  active: { tone: 'success', icon: 'car' },
  completed: { tone: 'neutral', icon: 'checkmark-done' },
  declined: { tone: 'error', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'ban' },
  expired: { tone: 'neutral', icon: 'timer' },
} satisfies Record<string, StatusStyle>;

const LISTING_STATUS_STYLES = {
  draft: { tone: 'neutral', icon: 'create' },
  pending: { tone: 'tertiary', icon: 'hourglass' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'error', icon: 'alert-circle' },
  paused: { tone: 'warning', icon: 'pause-circle' },
  removed: { tone: 'neutral', icon: 'trash' },
} satisfies Record<string, StatusStyle>;

export function StatusChip({ tone, icon, label }: StatusStyle & { label: string }) {
  const { colors } = useTheme();
  const { content, container } = tones[tone];
  const isLargeText = useIsLargeText();

  return (
    <View className="max-w-full shrink flex-row">
      <View
        className="min-h-6 shrink flex-row items-center gap-1 rounded-card pl-2 pr-2.5"
        style={{ backgroundColor: colors[container] }}>
        <Icon name={icon} size={14} color={content} scalesWithText />
        <Text
          variant="label"
          color={content}
          numberOfLines={isLargeText ? 2 : 1}
          className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

export function BookingStatusChip({ status }: { status: keyof typeof BOOKING_STATUS_STYLES }) {
  const { t } = useTranslation();
  return (
    <StatusChip {...BOOKING_STATUS_STYLES[status]} label={t(`common.bookingStatuses.${status}`)} />
  );
}

export function ListingStatusChip({ status }: { status: keyof typeof LISTING_STATUS_STYLES }) {
  const { t } = useTranslation();
  return (
    <StatusChip {...LISTING_STATUS_STYLES[status]} label={t(`common.listingStatuses.${status}`)} />
  );
}
