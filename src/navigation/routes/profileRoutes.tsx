import { RootStack } from '../RootStack';

import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';

export type ProfileParamList = { EditProfile: undefined };

export const profileRoutes = (
  <>
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
  </>
);
