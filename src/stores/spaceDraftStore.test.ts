import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSpaceDraftStore } from './spaceDraftStore';

test('a draft of version 1 is kept and gains empty edits', async () => {
  const state = { draft: { step: 'prices', values: { title: 'Yard' } }, expiredUserId: null };
  await AsyncStorage.setItem('dvorik.spaceDraft', JSON.stringify({ state, version: 1 }));

  await useSpaceDraftStore.persist.rehydrate();

  expect(useSpaceDraftStore.getState()).toEqual({ ...state, edits: {} });
});
