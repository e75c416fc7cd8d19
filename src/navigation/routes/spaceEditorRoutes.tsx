import { RootStack } from '../RootStack';

import { SpaceEditorScreen } from '@/screens/spaceEditor/SpaceEditorScreen';

export type SpaceEditorParamList = { SpaceEditor: { spaceId?: string } };

export const spaceEditorRoutes = (
  <RootStack.Screen
    name="SpaceEditor"
    component={SpaceEditorScreen}
    // A swipe back would compete with panning the map.
    options={{ gestureEnabled: false }}
  />
);
