import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { CACHE_LIFETIME_MS, queryClient } from './queryClient';

// Android cannot read an AsyncStorage entry near 2 MB. At up to 3 bytes each, this stays under 1 MB.
export const MAX_PERSISTED_CHARACTERS = 300_000;

/** Serialize the most recently updated queries that fit in `MAX_PERSISTED_CHARACTERS`. */
export function serializeWithinLimit(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
  const queries = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength <= MAX_PERSISTED_CHARACTERS) {
      queries.push(query);
      characterCount += queryLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'dvorik.queries',
    serialize: serializeWithinLimit,
  }),
  maxAge: CACHE_LIFETIME_MS,
  // Change this when a screen cannot render a response that an earlier release saved.
  buster: '1',
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.meta?.isPersisted === true && query.state.data !== undefined,
  },
};

/** Saving is throttled, so even a recent saved response can predate the user's last write. */
export function invalidateRestoredQueries(): void {
  void queryClient.invalidateQueries();
}
