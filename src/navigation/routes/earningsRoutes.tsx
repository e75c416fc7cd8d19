import { RootStack } from '../RootStack';

import { EarningsScreen } from '@/screens/earnings/EarningsScreen';
import { PayoutAccountScreen } from '@/screens/earnings/PayoutAccountScreen';
import { PayoutsScreen } from '@/screens/earnings/PayoutsScreen';

export type EarningsParamList = {
  Earnings: undefined;
  PayoutAccount: undefined;
  Payouts: undefined;
};

export const earningsRoutes = (
  <>
    <RootStack.Screen name="Earnings" component={EarningsScreen} />
    <RootStack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
    <RootStack.Screen name="Payouts" component={PayoutsScreen} />
  </>
);
