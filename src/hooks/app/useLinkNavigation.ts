import { getActionFromState, getStateFromPath, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '@/adapters/Adapters';
import { linking } from '@/navigation/linking';
import { takePendingPath } from '@/stores/pendingLinkStore';

const LINK_SCHEME = 'dvorik://';

/** Opens the link that waited for sign-in, and the link of each tapped notification. */
export function useLinkNavigation(): void {
  const { notifications } = useAdapters();
  const navigation = useNavigation();

  useEffect(() => {
    function openPath(path: string) {
      const state = getStateFromPath(path, linking.config);
      const action = state && getActionFromState(state, linking.config);
      if (action) {
        navigation.dispatch(action);
      }
    }

    const pendingPath = takePendingPath();
    if (pendingPath) {
      openPath(pendingPath);
    }
    return notifications.subscribeToOpenedLinks((link) => openPath(link.replace(LINK_SCHEME, '')));
  }, [navigation, notifications]);
}
