import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';
import { linking } from './linking';
import { authRoutes } from './routes/authRoutes';
import { bookingRoutes } from './routes/bookingRoutes';
import { chatRoutes } from './routes/chatRoutes';
import { disputeRoutes } from './routes/disputeRoutes';
import { ownerRoutes } from './routes/ownerRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { searchRoutes } from './routes/searchRoutes';
import { spaceEditorRoutes } from './routes/spaceEditorRoutes';
import { spaceRoutes } from './routes/spaceRoutes';
import { useStackOptions } from './useStackOptions';

import { SheetHost } from '@/components/common';
import { useAppearanceSync } from '@/hooks/app/useAppearanceSync';
import { usePassLifecycle } from '@/hooks/parking/usePassLifecycle';
import { useSessionStore } from '@/stores/sessionStore';
import { createNavigationTheme } from '@/theme/libraryThemes';
import { useTheme } from '@/theme/theme';

export function AppNavigation({ initialState }: { initialState?: InitialState }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const stackOptions = useStackOptions();
  useAppearanceSync();
  usePassLifecycle();

  return (
    <NavigationContainer theme={navigationTheme} linking={linking} initialState={initialState}>
      {/* The host is inside the container, so that a sheet's content can navigate. */}
      <SheetHost>
        <RootStack.Navigator screenOptions={stackOptions}>
          {isSignedIn ? (
            <>
              <RootStack.Screen name="Tabs" component={TabNavigator} />
              {searchRoutes}
              {spaceRoutes}
              {bookingRoutes}
              {ownerRoutes}
              {spaceEditorRoutes}
              {chatRoutes}
              {disputeRoutes}
              {profileRoutes}
            </>
          ) : (
            authRoutes
          )}
        </RootStack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
