import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { RootStackParamList } from './types';

import { savePendingPath } from '@/stores/pendingLinkStore';
import { useSessionStore } from '@/stores/sessionStore';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['dvorik://', 'app://'],
  // The default gives up after 150 ms, which loses the link during a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  getStateFromPath(path, config) {
    if (useSessionStore.getState().session) {
      return getStateFromPath(path, config);
    }
    savePendingPath(path);
    return undefined;
  },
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
      Earnings: 'earnings',
      Thread: 'chats/:threadId',
    },
  },
};
