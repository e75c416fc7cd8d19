import { useTranslation } from 'react-i18next';

import { MapNotice } from './MapNotice';

import { Button } from '@/components/common';
import { getErrorMessage } from '@/utils/apiError';

type LoadErrorNoticeProps = { title: string; error: Error; onRetry: () => void };

export function LoadErrorNotice({ title, error, onRetry }: LoadErrorNoticeProps) {
  const { t } = useTranslation();

  return (
    <MapNotice
      icon="alert-circle"
      title={title}
      message={getErrorMessage(error)}
      actions={
        <Button
          label={t('common.retry')}
          variant="tonal"
          size="small"
          className="grow"
          onPress={onRetry}
        />
      }
    />
  );
}
