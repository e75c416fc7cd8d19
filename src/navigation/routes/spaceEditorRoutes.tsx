import { RootStack } from '../RootStack';

import { SpaceEditorScreen } from '@/screens/spaceEditor/SpaceEditorScreen';
import type { StepName } from '@/utils/spaceEditor/steps';

export type SpaceEditorParamList = { SpaceEditor: { spaceId?: string; step?: StepName } };

export const spaceEditorRoutes = (
  <RootStack.Screen
    name="SpaceEditor"
    component={SpaceEditorScreen}
    // A swipe back would compete with panning the map.
    options={{ gestureEnabled: false }}
  />
);
