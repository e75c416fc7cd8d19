import { BookingListItem } from '@/components/bookings/BookingListItem';
import { ScreenScrollView } from '@/components/common';
import type { Pass } from '@/services/passService';

/** Stands in for a list of bookings that cannot be loaded. */
export function StoredPassList({ passes }: { passes: Pass[] }) {
  return (
    <ScreenScrollView>
      {passes.map((pass) => (
        <BookingListItem key={pass.id} booking={pass} />
      ))}
    </ScreenScrollView>
  );
}
