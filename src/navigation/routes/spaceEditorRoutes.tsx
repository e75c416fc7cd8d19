import { RootStack } from '../RootStack';

import { SpaceEditorScreen } from '@/screens/spaceEditor/SpaceEditorScreen';
import type { StepName } from '@/utils/spaceEditor/steps';

/** Without `spaceId`, the draft of a new space. An existing one opens at `step` or the review. */
export type SpaceEditorParamList = { SpaceEditor: { spaceId?: string; step?: StepName } };

export const spaceEditorRoutes = (
  <RootStack.Screen
    name="SpaceEditor"
    component={SpaceEditorScreen}
    // A link to another space opens a second editor and leaves this one's input in place.
    getId={({ params }) => params?.spaceId ?? 'draft'}
    // A swipe back would compete with panning the map.
    options={{ gestureEnabled: false }}
  />
);
