import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

// NetInfo's reachability check requests a third-party host; the connection state is enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Pause queries while offline, and refetch on reconnect and on returning to the foreground. */
export function useQueryLifecycle(): void {
  useEffect(
    () => NetInfo.addEventListener((state) => onlineManager.setOnline(state.isConnected !== false)),
    []
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') {
        // iOS sends no connectivity event to an app in the background.
        void NetInfo.refresh();
      }
    });
    return () => subscription.remove();
  }, []);
}
