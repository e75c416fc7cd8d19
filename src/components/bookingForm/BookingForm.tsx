import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodEditor } from './PeriodEditor';
import { QuoteSummary } from './QuoteSummary';
import { SubmitBar } from './SubmitBar';
import { VehicleAndNote } from './VehicleAndNote';

import { DiscardSheet, ScreenScrollView } from '@/components/common';
import { NearbyFreeSpaces } from '@/components/search/NearbyFreeSpaces';
import { RepeatEditor } from '@/components/series/RepeatEditor';
import { SeriesQuoteSummary } from '@/components/series/SeriesQuoteSummary';
import { VehicleChoiceSheet } from '@/components/vehicles/VehicleChoiceSheet';
import { type BookingFormSource, useBookingForm } from '@/hooks/bookingForm/useBookingForm';
import { useOpenCreatedBooking } from '@/hooks/bookings/useOpenCreatedBooking';
import { setLastVehicle } from '@/stores/lastVehicleStore';
import { serializePeriod } from '@/utils/bookingPeriods';

export function BookingForm(source: BookingFormSource) {
  const { space, vehicles } = source;
  const { t } = useTranslation();
  const form = useBookingForm(source);
  const [isChoosingVehicle, setIsChoosingVehicle] = useState(false);
  const openCreatedBooking = useOpenCreatedBooking();
  const booking = form.repeat ? form.series : form.single;

  function submitForm(total: number) {
    if (!form.vehicle) {
      setIsChoosingVehicle(true);
    } else {
      setLastVehicle(form.vehicle.id);
      booking.creation.submitDraft(total, openCreatedBooking);
    }
  }

  return (
    <>
      <ScreenScrollView>
        <PeriodEditor
          schedule={form.schedule}
          period={form.period}
          problem={booking.problem}
          onChange={form.setPeriod}
        />
        <RepeatEditor
          repeat={form.repeat}
          series={form.series}
          start={form.period.start}
          timeZone={space.timeZone}
          onChange={form.setRepeat}
        />
        <VehicleAndNote
          vehicle={form.vehicle}
          maxHeightCm={space.maxHeightCm}
          note={form.note}
          onChooseVehicle={() => setIsChoosingVehicle(true)}
          onNoteChange={form.setNote}
        />
        {form.repeat ? (
          <SeriesQuoteSummary series={form.series} />
        ) : (
          <QuoteSummary
            booking={form.single}
            period={form.period}
            timeZone={space.timeZone}
            onPeriodChange={form.setPeriod}
          />
        )}
        {booking.problem?.code === 'time_unavailable' && (
          <NearbyFreeSpaces
            center={space}
            period={serializePeriod(form.period)}
            timeZone={space.timeZone}
            excludedSpaceId={space.id}
          />
        )}
      </ScreenScrollView>
      <SubmitBar
        booking={booking}
        isInstant={space.instantBooking}
        lostDate={form.series.lostDate}
        onSubmit={submitForm}
      />
      {isChoosingVehicle && (
        <VehicleChoiceSheet
          vehicles={vehicles}
          selectedVehicle={form.vehicle}
          onSelect={({ id }) => setLastVehicle(id)}
          onClose={() => setIsChoosingVehicle(false)}
        />
      )}
      <DiscardSheet
        hasChanges={form.note.trim() !== ''}
        texts={t('bookingForm.discard', { returnObjects: true })}
      />
    </>
  );
}
