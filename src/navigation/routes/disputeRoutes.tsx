import { RootStack } from '../RootStack';

import { CannotParkScreen } from '@/screens/disputes/CannotParkScreen';
import { DisputeScreen } from '@/screens/disputes/DisputeScreen';
import type { Booking } from '@/services/bookingService';

export type DisputeParamList = {
  Dispute: { bookingId: string; viewerRole: Booking['viewerRole'] };
  CannotPark: { bookingId: string };
};

export const disputeRoutes = (
  <>
    <RootStack.Screen name="Dispute" component={DisputeScreen} />
    <RootStack.Screen name="CannotPark" component={CannotParkScreen} />
  </>
);
