import { RootStack } from '../RootStack';

import { AddressSearchScreen } from '@/screens/search/AddressSearchScreen';

export type SearchParamList = { AddressSearch: undefined };

// A transparent modal keeps the map attached beneath it, so the map can move to the chosen place.
export const searchRoutes = (
  <RootStack.Screen
    name="AddressSearch"
    component={AddressSearchScreen}
    options={{ presentation: 'transparentModal', animation: 'fade' }}
  />
);
