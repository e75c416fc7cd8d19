import { useEffect } from 'react';

import { StoredPass } from '@/components/parking/StoredPass';
import type { ScreenProps } from '@/navigation/types';
import { usePassStore } from '@/stores/passStore';
import { findPass } from '@/utils/passes';

/** The pass of a suspended driver, who has no session. */
export function KeptPassScreen({ navigation, route }: ScreenProps<'KeptPass'>) {
  const pass = usePassStore(({ passes }) => findPass(passes, route.params.bookingId));

  useEffect(() => {
    if (!pass) {
      navigation.goBack();
    }
  }, [pass, navigation]);

  return pass && <StoredPass pass={pass} />;
}
