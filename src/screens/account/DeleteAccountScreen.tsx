import { useTranslation } from 'react-i18next';

import { BlockingBookingCard } from '@/components/account/BlockingBookingCard';
import { DeletionConfirmation } from '@/components/account/DeletionConfirmation';
import { DeletionConsequences } from '@/components/account/DeletionConsequences';
import { AppBar, QueryFallback, Screen, ScreenScrollView, Text } from '@/components/common';
import { UnpaidEarningsNotice } from '@/components/earnings/UnpaidEarningsNotice';
import { useDeletionPreview } from '@/hooks/account/useAccountDeletion';
import { useProfile } from '@/hooks/profile/useProfile';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const previewQuery = useDeletionPreview();
  const profileQuery = useProfile();
  const preview = previewQuery.data;
  const profile = profileQuery.data;

  return (
    <Screen>
      <AppBar title={t('account.deletion.title')} />
      {preview && profile ? (
        <ScreenScrollView>
          {preview.blockingBooking && <BlockingBookingCard booking={preview.blockingBooking} />}
          <Text role="heading" variant="title" className="mt-2">
            {t('account.deletion.warning')}
          </Text>
          <DeletionConsequences />
          {preview.unpaidEarnings > 0 && <UnpaidEarningsNotice {...preview} />}
          {!preview.blockingBooking && <DeletionConfirmation phone={profile.phone} />}
        </ScreenScrollView>
      ) : (
        <QueryFallback query={preview ? profileQuery : previewQuery} />
      )}
    </Screen>
  );
}
