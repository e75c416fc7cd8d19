import { RootStack } from '../RootStack';

import { PhoneScreen } from '@/screens/auth/PhoneScreen';


export type AuthParamList = { Phone: undefined };

export const authRoutes = (
  <>
    <RootStack.Screen name="Phone" component={PhoneScreen} />
  </>
);
