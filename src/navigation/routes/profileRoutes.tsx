import { RootStack } from '../RootStack';

import type { SentCode } from '@/hooks/auth/useSendCode';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { DeletionCodeScreen } from '@/screens/account/DeletionCodeScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { BlockedUsersScreen } from '@/screens/safety/BlockedUsersScreen';

export type ProfileParamList = {
  EditProfile: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  DeletionCode: SentCode;
};

export const profileRoutes = (
  <>
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <RootStack.Screen name="DeletionCode" component={DeletionCodeScreen} />
  </>
);
