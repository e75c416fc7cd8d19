import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import type { TabParamList } from './types';

import { Icon } from '@/components/common';
import { TabBar } from '@/components/navigation/TabBar';
import { useLinkNavigation } from '@/hooks/app/useLinkNavigation';
import { useBookingUpdates } from '@/hooks/bookings/useBookingUpdates';
import { useChatUpdates } from '@/hooks/chat/useChatUpdates';
import { useUnreadMessageCount } from '@/hooks/chat/useUnreadMessageCount';
import { usePushNotifications } from '@/hooks/notifications/usePushNotifications';
import { useOwnerUpdates } from '@/hooks/owner/useOwnerUpdates';
import { usePendingRequestCount } from '@/hooks/owner/usePendingRequestCount';
import { usePassDownload } from '@/hooks/parking/usePassDownload';
import { useSocketConnection } from '@/hooks/realtime/useSocketConnection';
import { useStoredFileCleanup } from '@/hooks/uploads/useStoredFileCleanup';
import { BookingsScreen } from '@/screens/bookings/BookingsScreen';
import { ChatsScreen } from '@/screens/chat/ChatsScreen';
import { MySpacesScreen } from '@/screens/owner/MySpacesScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { MapScreen } from '@/screens/search/MapScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Map: 'map',
  Bookings: 'ticket',
  MySpaces: 'key',
  Chats: 'chatbubbles',
  Profile: 'person-circle',
} as const;

/** The tabs stay mounted for the whole session, so they own its subscriptions. */
function useSessionSubscriptions(): void {
  useSocketConnection();
  usePushNotifications();
  useLinkNavigation();
  useBookingUpdates();
  usePassDownload();
  useOwnerUpdates();
  useChatUpdates();
  useStoredFileCleanup();
}

export function TabNavigator() {
  const { t } = useTranslation();
  const pendingRequestCount = usePendingRequestCount();
  const unreadMessageCount = useUnreadMessageCount();
  useSessionSubscriptions();

  function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    const icon = TAB_ICONS[name];
    return {
      headerShown: false,
      title: t(`common.tabs.${name}`),
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? icon : `${icon}-outline`}
          color={focused ? 'primary' : 'onSurfaceVariant'}
        />
      ),
    };
  }

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Bookings" component={BookingsScreen} />
      <Tab.Screen
        name="MySpaces"
        component={MySpacesScreen}
        options={{ tabBarBadge: pendingRequestCount }}
      />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={{ tabBarBadge: unreadMessageCount }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
