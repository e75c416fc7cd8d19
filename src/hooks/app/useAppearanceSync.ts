import { useEffect } from 'react';

import { useAdapters } from '@/adapters/Adapters';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Keep the system's pickers and dialogs in the appearance that the user chose for the app. */
export function useAppearanceSync(): void {
  const { appearance } = useAdapters();
  const scheme = usePreferencesStore((state) => state.appearance);

  useEffect(() => appearance.setColorScheme(scheme), [appearance, scheme]);
}
