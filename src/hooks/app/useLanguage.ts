import { useLocales } from 'expo-localization';
import i18next from 'i18next';
import { useLayoutEffect } from 'react';

import type { Language } from '@/locales/i18n';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** The language chosen in Profile, otherwise the phone's. */
export function useLanguage(): Language {
  const chosenLanguage = usePreferencesStore((state) => state.language);
  const [phoneLocale] = useLocales();
  return chosenLanguage ?? (phoneLocale.languageCode === 'ru' ? 'ru' : 'en');
}

export function useLanguageSync(): void {
  const language = useLanguage();
  useLayoutEffect(() => {
    void i18next.changeLanguage(language);
  }, [language]);
}
