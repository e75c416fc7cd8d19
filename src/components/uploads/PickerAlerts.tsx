import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button, InlineAlert } from '@/components/common';
import type { Uploads } from '@/hooks/uploads/useUploads';

/** Shows that picked files are being prepared, then why any of them was not added. */
export function PickerAlerts({ uploads }: { uploads: Uploads }) {
  const { t } = useTranslation();

  return (
    <>
      {uploads.isPicking && <ActivityIndicator aria-label={t('common.loading')} />}
      {uploads.isCameraDenied && (
        <InlineAlert
          tone="warning"
          icon="camera"
          message={t('uploads.cameraDenied')}
          action={
            <Button
              label={t('uploads.openSettings')}
              variant="text"
              size="small"
              onPress={() => void Linking.openSettings()}
            />
          }
        />
      )}
      {uploads.pickErrors.length > 0 && (
        <InlineAlert tone="error" message={uploads.pickErrors.join('\n')} />
      )}
    </>
  );
}
