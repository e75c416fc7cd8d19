import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options for zustand's `persist`. A change to the stored shape needs `version` and `migrate`. */
export function createPersistOptions<State>(name: string): PersistOptions<State> {
  return { name: `dvorik.${name}`, version: 1, storage: createJSONStorage(() => AsyncStorage) };
}
