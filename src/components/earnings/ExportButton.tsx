import { useTranslation } from 'react-i18next';

import { Button, RefusalAlert } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useEarningsExport } from '@/hooks/earnings/useEarnings';

export function ExportButton() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const earningsExport = useEarningsExport();

  return (
    <>
      <RefusalAlert error={earningsExport.refusal} />
      <Button
        label={t(isOnline ? 'earnings.export' : 'earnings.connectToExport')}
        icon="download-outline"
        variant="tonal"
        isDisabled={!isOnline}
        isBusy={earningsExport.isPending}
        onPress={earningsExport.mutate}
      />
    </>
  );
}
