import { useState } from 'react';

import { DiscardNoteSheet } from './DiscardNoteSheet';
import { PeriodEditor } from './PeriodEditor';
import { QuoteSummary } from './QuoteSummary';
import { SubmitBar } from './SubmitBar';
import { VehicleAndNote } from './VehicleAndNote';
import { VehicleChoiceSheet } from './VehicleChoiceSheet';

import { ScreenScrollView } from '@/components/common';
import { type BookingFormSource, useBookingForm } from '@/hooks/bookingForm/useBookingForm';
import type { Booking } from '@/services/bookingService';
import { setLastVehicle } from '@/stores/lastVehicleStore';

type BookingFormProps = BookingFormSource & { onCreated: (booking: Booking) => void };

export function BookingForm({ onCreated, ...source }: BookingFormProps) {
  const { space, vehicles } = source;
  const form = useBookingForm(source);
  const [isChoosingVehicle, setIsChoosingVehicle] = useState(false);

  function submitForm() {
    if (!form.vehicle) {
      setIsChoosingVehicle(true);
    } else if (form.quote) {
      setLastVehicle(form.vehicle.id);
      form.creation.submitDraft(form.quote.total, onCreated);
    }
  }

  return (
    <>
      <ScreenScrollView>
        <PeriodEditor
          schedule={form.schedule}
          period={form.period}
          problem={form.problem}
          onChange={form.setPeriod}
        />
        <VehicleAndNote
          vehicle={form.vehicle}
          maxHeightCm={space.maxHeightCm}
          note={form.note}
          onChooseVehicle={() => setIsChoosingVehicle(true)}
          onNoteChange={form.setNote}
        />
        <QuoteSummary form={form} />
      </ScreenScrollView>
      <SubmitBar form={form} isInstant={space.instantBooking} onSubmit={submitForm} />
      {isChoosingVehicle && (
        <VehicleChoiceSheet
          vehicles={vehicles}
          selectedVehicle={form.vehicle}
          onClose={() => setIsChoosingVehicle(false)}
        />
      )}
      <DiscardNoteSheet hasNote={form.note.trim() !== ''} />
    </>
  );
}
