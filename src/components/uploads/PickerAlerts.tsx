import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button, InlineAlert } from '@/components/common';
import type { Uploads } from '@/hooks/uploads/useUploads';

/** Says why the last pick added no file, or fewer files than the user chose. */
export function PickerAlerts({ uploads }: { uploads: Uploads }) {
  const { t } = useTranslation();

  return (
    <>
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
