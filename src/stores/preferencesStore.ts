import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';

import type { Language } from '@/locales/i18n';

type Appearance = 'system' | 'light' | 'dark';

type Preferences = {
  /** `null` follows the phone's language. */
  language: Language | null;
  appearance: Appearance;
};

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({ language: null, appearance: 'system' }),
    createPersistOptions('preferences')
  )
);

export function setLanguage(language: Language): void {
  usePreferencesStore.setState({ language });
}

export function setAppearance(appearance: Appearance): void {
  usePreferencesStore.setState({ appearance });
}
