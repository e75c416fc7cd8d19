import { useTranslation } from 'react-i18next';

import { InlineAlert } from '@/components/common';

export function SeriesTerms() {
  const { t } = useTranslation();
  return <InlineAlert tone="success" icon="shield-checkmark" message={t('series.terms')} />;
}
