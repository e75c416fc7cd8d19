import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useClockStore } from '@/stores/clockStore';
import { usePassStore } from '@/stores/passStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useSpaceDraftStore } from '@/stores/spaceDraftStore';

void SplashScreen.preventAutoHideAsync();

/** Keep the splash screen until the fonts and the stores that the first screen reads have loaded. */
export function useAppReadiness(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    Nunito_600SemiBold,
    Nunito_700Bold,
    Nunito_800ExtraBold,
    ...Ionicons.font,
  });
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.all([
      useSessionStore.persist.rehydrate(),
      useClockStore.persist.rehydrate(),
      usePassStore.persist.rehydrate(),
      usePreferencesStore.persist.rehydrate(),
      useSpaceDraftStore.persist.rehydrate(),
    ]).then(() => setAreStoresLoaded(true));
  }, []);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady;
}
