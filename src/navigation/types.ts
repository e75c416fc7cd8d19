import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { AuthParamList } from './routes/authRoutes';
import type { BookingParamList } from './routes/bookingRoutes';
import type { ChatParamList } from './routes/chatRoutes';
import type { DisputeParamList } from './routes/disputeRoutes';
import type { OwnerParamList } from './routes/ownerRoutes';
import type { ProfileParamList } from './routes/profileRoutes';
import type { SearchParamList } from './routes/searchRoutes';
import type { SpaceEditorParamList } from './routes/spaceEditorRoutes';
import type { SpaceParamList } from './routes/spaceRoutes';

export type TabParamList = {
  Map: undefined;
  Bookings: undefined;
  MySpaces: undefined;
  Chats: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  BookingParamList &
  ChatParamList &
  DisputeParamList &
  OwnerParamList &
  ProfileParamList &
  SearchParamList &
  SpaceEditorParamList &
  SpaceParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
