import { RootStack } from '../RootStack';

import { EarningsScreen } from '@/screens/earnings/EarningsScreen';
import { PayoutAccountScreen } from '@/screens/earnings/PayoutAccountScreen';
import { PayoutsScreen } from '@/screens/earnings/PayoutsScreen';
import { ClosedDatesScreen } from '@/screens/owner/ClosedDatesScreen';
import { OwnedSpaceScreen } from '@/screens/owner/OwnedSpaceScreen';
import { OwnerRequestsScreen } from '@/screens/owner/OwnerRequestsScreen';

export type OwnerParamList = {
  OwnedSpace: { spaceId: string };
  /** Without `spaceId`, the requests and calendar of all the user's spaces. */
  OwnerRequests: { spaceId?: string };
  /** `date` is selected at first. */
  ClosedDates: { spaceId?: string; date?: string };
  Earnings: undefined;
  PayoutAccount: undefined;
  Payouts: undefined;
};

export const ownerRoutes = (
  <>
    <RootStack.Screen
      name="OwnedSpace"
      component={OwnedSpaceScreen}
      getId={({ params }) => params.spaceId}
    />
    <RootStack.Screen name="OwnerRequests" component={OwnerRequestsScreen} />
    <RootStack.Screen name="ClosedDates" component={ClosedDatesScreen} />
    <RootStack.Screen name="Earnings" component={EarningsScreen} />
    <RootStack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
    <RootStack.Screen name="Payouts" component={PayoutsScreen} />
  </>
);
