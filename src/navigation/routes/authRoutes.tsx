import { RootStack } from '../RootStack';

import type { SentCode } from '@/hooks/auth/useSendCode';
import { CodeScreen } from '@/screens/auth/CodeScreen';
import { NameScreen } from '@/screens/auth/NameScreen';
import { PhoneScreen } from '@/screens/auth/PhoneScreen';
import { KeptPassScreen } from '@/screens/parking/KeptPassScreen';

export type AuthParamList = {
  Phone: undefined;
  Code: SentCode;
  Name: { phone: string; code: string };
  KeptPass: { bookingId: string };
};

export const authRoutes = (
  <>
    <RootStack.Screen name="Phone" component={PhoneScreen} />
    <RootStack.Screen name="Code" component={CodeScreen} />
    <RootStack.Screen name="Name" component={NameScreen} />
    <RootStack.Screen name="KeptPass" component={KeptPassScreen} />
  </>
);
