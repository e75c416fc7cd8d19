import { RootStack } from '../RootStack';

import { BookingFormScreen } from '@/screens/bookingForm/BookingFormScreen';
import { FavouritesScreen } from '@/screens/favourites/FavouritesScreen';
import { SpaceReviewsScreen } from '@/screens/reviews/SpaceReviewsScreen';
import { SpaceScreen } from '@/screens/space/SpaceScreen';
import type { IsoPeriod } from '@/utils/bookingPeriods';

export type SpaceParamList = {
  Space: { spaceId: string; period?: IsoPeriod; distanceMeters?: number };
  Favourites: undefined;
  SpaceReviews: { spaceId: string };
  BookingForm: { spaceId: string; period?: IsoPeriod; repeatWeekdays?: number[] };
};

export const spaceRoutes = (
  <>
    <RootStack.Screen name="Space" component={SpaceScreen} getId={({ params }) => params.spaceId} />
    <RootStack.Screen name="Favourites" component={FavouritesScreen} />
    <RootStack.Screen name="SpaceReviews" component={SpaceReviewsScreen} />
    <RootStack.Screen
      name="BookingForm"
      component={BookingFormScreen}
      getId={({ params }) => params.spaceId}
    />
  </>
);
