import { RootStack } from '../RootStack';

import { ThreadScreen } from '@/screens/chat/ThreadScreen';

export type ChatParamList = { Thread: { threadId: string } };

export const chatRoutes = (
  <RootStack.Screen
    name="Thread"
    component={ThreadScreen}
    getId={({ params }) => params.threadId}
  />
);
