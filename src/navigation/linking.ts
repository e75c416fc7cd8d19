import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['dvorik://', 'app://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: '',
          Bookings: 'bookings',
          MySpaces: 'my-spaces',
          Chats: 'chats',
          Profile: 'profile',
        },
      },
      Space: 'spaces/:spaceId',
      BookingDetail: 'bookings/:bookingId',
      PaymentReturn: 'payment-return',
      OwnedSpace: 'my-spaces/:spaceId',
      SpaceEditor: 'space-editor',
      Thread: 'chats/:threadId',
    },
  },
};
