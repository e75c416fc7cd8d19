import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MapNotice } from './MapNotice';

import { Button, IconActionButton } from '@/components/common';

type LocationNoticeProps = {
  status: 'denied' | 'unavailable';
  onOpenSettings: () => void;
  onRetry: () => void;
  onClose: () => void;
};

/** Offers the address search when the user's location is unknown. */
export function LocationNotice({ status, onOpenSettings, onRetry, onClose }: LocationNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDenied = status === 'denied';

  return (
    <MapNotice
      icon="location"
      title={t('search.location.title')}
      message={t(`search.location.${status}`)}
      trailing={
        <IconActionButton
          icon="close"
          label={t('common.close')}
          color="onSurfaceVariant"
          onPress={onClose}
        />
      }
      actions={
        <>
          <Button
            label={t('search.location.enterAddress')}
            variant="solid"
            size="small"
            onPress={() => navigation.navigate('AddressSearch')}
            className="shrink grow"
          />
          <Button
            label={t(isDenied ? 'search.location.openSettings' : 'common.tryAgain')}
            variant="tonal"
            size="small"
            onPress={isDenied ? onOpenSettings : onRetry}
            className="shrink grow"
          />
        </>
      }
    />
  );
}
