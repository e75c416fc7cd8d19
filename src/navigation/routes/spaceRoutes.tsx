import { RootStack } from '../RootStack';

import { SpaceReviewsScreen } from '@/screens/reviews/SpaceReviewsScreen';
import { SpaceScreen } from '@/screens/space/SpaceScreen';

export type SpaceParamList = {
  Space: { spaceId: string; period?: { start: string; end: string }; distanceMeters?: number };
  SpaceReviews: { spaceId: string };
  BookingForm: { spaceId: string; period?: { start: string; end: string } };
};

export const spaceRoutes = (
  <>
    <RootStack.Screen name="Space" component={SpaceScreen} getId={({ params }) => params.spaceId} />
    <RootStack.Screen name="SpaceReviews" component={SpaceReviewsScreen} />
  </>
);
