import { useTranslation } from 'react-i18next';

import { Button, RefusalAlert } from '@/components/common';
import { useEarningsExport } from '@/hooks/earnings/useEarnings';

export function ExportButton() {
  const { t } = useTranslation();
  const earningsExport = useEarningsExport();

  return (
    <>
      <RefusalAlert error={earningsExport.refusal} />
      <Button
        label={t('earnings.export')}
        offlineLabel={t('earnings.connectToExport')}
        icon="download-outline"
        variant="tonal"
        isBusy={earningsExport.isPending}
        onPress={earningsExport.mutate}
      />
    </>
  );
}
