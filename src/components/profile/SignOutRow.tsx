import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, ListRow } from '@/components/common';
import { useSignOut } from '@/hooks/auth/useSignOut';

export function SignOutRow() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('profile.signOut')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.signOut')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
