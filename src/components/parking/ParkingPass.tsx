import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { ParkingPassHeader } from './ParkingPassHeader';
import { PassPhotos } from './PassPhotos';

import { AccessInstruction } from '@/components/bookings/AccessInstruction';
import { BookedSpaceRow } from '@/components/bookings/BookedSpaceRow';
import { LicensePlate } from '@/components/common';
import { usePassPhotos } from '@/hooks/parking/usePassPhotos';
import type { Booking, BookingSummary } from '@/services/bookingService';
import { useTheme } from '@/theme/theme';

const RUSSIAN_PLATE_LENGTH = 9;
const NOTCH_CLASSES = 'size-6 rounded-full border border-outlineVariant bg-background';

/** The ticket's tear line. Each notch is a circle whose outer half is clipped. */
function Perforation() {
  const { colors } = useTheme();

  return (
    <View className="-mx-px flex-row items-center gap-2 overflow-hidden">
      <View className={`-ml-3 ${NOTCH_CLASSES}`} />
      {/* iOS draws a dashed border only when all four sides have it. */}
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.outlineVariant}
            strokeWidth={2}
            strokeDasharray={[6, 5]}
          />
        </Svg>
      </View>
      <View className={`-mr-3 ${NOTCH_CLASSES}`} />
    </View>
  );
}

type ParkingPassProps = { booking: BookingSummary & Pick<Booking, 'accessInfo'> };

export function ParkingPass({ booking }: ParkingPassProps) {
  const photos = usePassPhotos(booking.spaceId);
  const coverThumbnailUrl = photos[0]?.thumbnailUrl ?? booking.space.coverThumbnailUrl;
  // A longer, foreign plate would not fit the pass on a small phone at the full scale.
  const plateScale = booking.plate.length > RUSSIAN_PLATE_LENGTH ? 1.4 : 1.9;

  return (
    <View>
      <ParkingPassHeader booking={booking} />
      <View className="rounded-b-sheet border border-t-0 border-outlineVariant bg-surface">
        <View className="items-center pb-1 pt-5">
          <LicensePlate plate={booking.plate} scale={plateScale} />
        </View>
        <Perforation />
        <View className="gap-4 px-5 pb-5 pt-1">
          <BookedSpaceRow space={{ ...booking.space, coverThumbnailUrl }} />
          {booking.accessInfo !== null && <AccessInstruction text={booking.accessInfo} />}
          <PassPhotos photos={photos} />
        </View>
      </View>
    </View>
  );
}
