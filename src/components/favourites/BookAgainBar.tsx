import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Text } from '@/components/common';
import { useAvailability } from '@/hooks/bookingForm/useAvailability';
import { useNow } from '@/hooks/common/useNow';
import type { Booking } from '@/services/bookingService';
import { parsePeriod, serializePeriod } from '@/utils/bookingPeriods';
import { findRepeatPeriod } from '@/utils/repeatPeriod';
import { formatInlinePeriod, MINUTE_MS } from '@/utils/time';

/** Opens the form with the next free period like that of `booking`, while its space is listed. */
export function BookAgainBar({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { data: intervals } = useAvailability(booking.spaceId);
  const { spaceId, combinedStart: start, combinedEnd: end } = booking;
  const { timeZone } = booking.space;
  const period = useMemo(
    () => intervals && findRepeatPeriod(parsePeriod({ start, end }), { intervals, timeZone, now }),
    [intervals, start, end, timeZone, now]
  );

  if (!period) {
    return null;
  }
  return (
    <ActionBar>
      <Text variant="caption" className="text-center">
        {t('favourites.nextFreePeriod', { period: formatInlinePeriod(period, timeZone) })}
      </Text>
      <Button
        label={t('favourites.bookAgain')}
        offlineLabel={t('space.connectToBook')}
        icon="repeat"
        onPress={() =>
          navigation.navigate('BookingForm', { spaceId, period: serializePeriod(period) })
        }
      />
    </ActionBar>
  );
}
