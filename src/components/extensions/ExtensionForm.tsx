import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DurationChips } from '@/components/bookingForm/DurationChips';
import { PeriodField } from '@/components/bookingForm/PeriodField';
import { QuoteSummary } from '@/components/bookingForm/QuoteSummary';
import { SubmitBar } from '@/components/bookingForm/SubmitBar';
import { BookingPeriod } from '@/components/bookings/BookingPeriod';
import { Card, InlineAlert, ScreenScrollView, Text } from '@/components/common';
import { useQuotedBooking } from '@/hooks/bookingForm/useQuotedBooking';
import { useSchedule } from '@/hooks/bookingForm/useSchedule';
import { useOpenCreatedBooking } from '@/hooks/bookings/useOpenCreatedBooking';
import type { Booking } from '@/services/bookingService';
import {
  getDuration,
  type Interval,
  MAX_DURATION_MS,
  MIN_DURATION_MS,
  type Period,
  serializePeriod,
} from '@/utils/bookingPeriods';
import { formatDayAndTime, formatDuration } from '@/utils/time';

type ExtensionFormProps = {
  booking: Booking;
  intervals: Interval[];
  /** The free time that follows the booking. It lasts at least the minimum duration. */
  freePeriod: Period;
  isInstant: boolean;
};

function FreeTimeAlert({ freePeriod, timeZone }: { freePeriod: Period; timeZone: string }) {
  const { t } = useTranslation();
  const duration = getDuration(freePeriod);
  const message =
    duration >= MAX_DURATION_MS
      ? t('extensions.freeForLong')
      : t('extensions.freeUntil', {
          duration: formatDuration(duration),
          time: formatDayAndTime(freePeriod.end, timeZone),
        });
  return <InlineAlert tone="primary" icon="time" message={message} />;
}

export function ExtensionForm({ booking, intervals, freePeriod, isInstant }: ExtensionFormProps) {
  const { t } = useTranslation();
  const { timeZone } = booking.space;
  const { start } = freePeriod;
  const openCreatedBooking = useOpenCreatedBooking();
  const schedule = useSchedule(intervals, timeZone);
  const [end, setEnd] = useState(start + MIN_DURATION_MS);
  const period = { start, end };
  const latestEnd = Math.min(freePeriod.end, start + MAX_DURATION_MS);
  const details = {
    spaceId: booking.spaceId,
    plate: booking.plate,
    originalBookingId: booking.originalBookingId ?? booking.id,
  };
  const extension = useQuotedBooking({ schedule, period, details });
  const { problem, creation } = extension;
  const selectPeriod = (newPeriod: Period) => setEnd(newPeriod.end);

  return (
    <>
      <ScreenScrollView>
        <Card className="gap-2">
          <Text variant="label" color="onSurfaceVariant">
            {t('extensions.combinedPeriod')}
          </Text>
          <BookingPeriod
            period={serializePeriod({ start: Date.parse(booking.combinedStart), end })}
            timeZone={timeZone}
          />
        </Card>
        <FreeTimeAlert freePeriod={freePeriod} timeZone={timeZone} />
        <Text role="heading" variant="subtitle" className="mt-1">
          {t('extensions.addTime')}
        </Text>
        <DurationChips
          period={period}
          intervals={intervals}
          latestEnd={latestEnd}
          onChange={selectPeriod}
        />
        <View className="flex-row">
          <PeriodField
            edge="end"
            value={end}
            allowedRange={{ start: start + MIN_DURATION_MS, end: latestEnd }}
            timeZone={timeZone}
            isInvalid={problem !== null}
            onChange={setEnd}
          />
        </View>
        {problem && <InlineAlert tone="error" message={t(`bookingForm.errors.${problem.code}`)} />}
        <QuoteSummary
          booking={extension}
          period={period}
          timeZone={timeZone}
          onPeriodChange={selectPeriod}
        />
      </ScreenScrollView>
      <SubmitBar
        booking={extension}
        isInstant={isInstant}
        onSubmit={(total) => creation.submitDraft(total, openCreatedBooking)}
      />
    </>
  );
}
