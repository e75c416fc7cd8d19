import { Platform } from 'react-native';

import { RootStack } from '../RootStack';

import { ThreadScreen } from '@/screens/chat/ThreadScreen';

export type ChatParamList = { Thread: { threadId: string } };

export const chatRoutes = (
  <RootStack.Screen
    name="Thread"
    component={ThreadScreen}
    getId={({ params }) => params.threadId}
    // KeyboardAvoidingView measures its position during the transition. Before Android 14, the
    // default one moves the screen vertically, which would leave a gap above the keyboard.
    options={{ animation: Platform.select({ android: 'slide_from_right' }) }}
  />
);
