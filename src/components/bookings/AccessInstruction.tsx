import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/common';
import type { Booking } from '@/services/bookingService';

const CODE_PATTERN = /([#*]?\d{3,}[#*]?)/;

/** The owner's instruction, with gate codes in bold. */
export function AccessInstruction({ text }: { text: string }) {
  const { t } = useTranslation();

  return (
    <View className="gap-1.5 rounded-field bg-surfaceVariant p-3.5">
      <View className="flex-row items-center gap-1.5">
        <Icon name="key" size={15} color="primary" scalesWithText />
        <Text variant="label" color="primary">
          {t('bookings.access.title')}
        </Text>
      </View>
      <Text selectable>
        {text.split(CODE_PATTERN).map((part, index) => (
          <Text key={index} variant={CODE_PATTERN.test(part) ? 'bodyBold' : 'body'}>
            {part}
          </Text>
        ))}
      </Text>
    </View>
  );
}

/** Outside the pass: a lock before payment, and the instruction for an hour after the end. */
export function AccessInstructionCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();

  if (booking.accessInfo !== null) {
    return (
      <Card padding="compact">
        <AccessInstruction text={booking.accessInfo} />
      </Card>
    );
  }
  if (booking.status !== 'requested' && booking.status !== 'awaitingPayment') {
    return null;
  }
  return (
    <Card padding="compact" className="flex-row items-center gap-3">
      <View className="size-10 items-center justify-center rounded-full bg-surfaceVariant">
        <Icon name="lock-closed" size={18} color="onSurfaceVariant" />
      </View>
      <View className="flex-1">
        <Text variant="bodyBold">{t('bookings.access.lockedTitle')}</Text>
        <Text variant="caption">{t('bookings.access.lockedMessage')}</Text>
      </View>
    </Card>
  );
}
