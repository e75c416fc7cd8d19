import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useConnectedSocket } from './useConnectedSocket';

// The server forgets a presence after 60 s.
const RENEWAL_INTERVAL_MS = 25_000;

/** Join the thread while it is on screen, which suppresses its pushes, and rejoin on reconnect. */
export function useThreadPresence(threadId: string) {
  const socket = useConnectedSocket();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isPresent = socket !== null && isScreenFocused && isAppActive;
  const [serverSequence, setServerSequence] = useState(0);

  useEffect(() => {
    if (!isPresent) {
      return;
    }
    const joinThread = () =>
      socket.emit('join', threadId, (acknowledgement) => {
        if (acknowledgement.ok) {
          setServerSequence(acknowledgement.lastSequence);
        }
      });
    joinThread();
    const timer = setInterval(joinThread, RENEWAL_INTERVAL_MS);

    return () => {
      clearInterval(timer);
      socket.emit('leave');
    };
  }, [socket, isPresent, threadId]);

  return { isPresent, serverSequence };
}
