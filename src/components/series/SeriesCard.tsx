import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { SeriesCancellationRow } from './SeriesCancellationRow';
import { SeriesDays } from './SeriesDays';

import { ListGroup, ListRow, Text } from '@/components/common';
import type { Booking } from '@/services/bookingService';
import { getCalendarSpacing } from '@/utils/calendarLayout';
import { getNow } from '@/utils/clock';
import { findNextPeriod, formatWeekdays, listWeekdays } from '@/utils/series';
import { formatDate } from '@/utils/time';

/** The days of a paid series, with the actions on the series as a whole. */
export function SeriesCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cardMargin, padding } = getCalendarSpacing(useWindowDimensions().width);
  const { spaceId, seriesDays, seriesCancellation } = booking;
  const { timeZone } = booking.space;
  const [firstDay, lastDay] = [seriesDays[0], seriesDays.at(-1)];
  if (!booking.paymentId || !firstDay || !lastDay) {
    return null;
  }
  const range = `${formatDate(firstDay.start, timeZone)} – ${formatDate(lastDay.start, timeZone)}`;
  const weekdays = listWeekdays(seriesDays, timeZone);
  const period = findNextPeriod(lastDay, weekdays, { timeZone, now: getNow() });

  return (
    <View style={{ marginHorizontal: cardMargin }}>
      <ListGroup>
        <View className="gap-3 py-4">
          <View className="px-4">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text role="heading" variant="bodyBold">
                {t('series.title')}
              </Text>
              <Text>{range}</Text>
            </View>
            <Text variant="caption">{t('series.openDayHint')}</Text>
          </View>
          <View style={{ paddingHorizontal: padding }}>
            <SeriesDays booking={booking} />
          </View>
        </View>
        <ListRow
          icon="repeat"
          title={t('series.continuation.title')}
          subtitle={t('series.continuation.subtitle', {
            weekdays: formatWeekdays(weekdays),
            firstDate: formatDate(period.start, timeZone),
          })}
          onPress={() =>
            navigation.navigate('BookingForm', { spaceId, period, repeatWeekdays: weekdays })
          }
        />
        {seriesCancellation && (
          <SeriesCancellationRow bookingId={booking.id} terms={seriesCancellation} />
        )}
      </ListGroup>
    </View>
  );
}
