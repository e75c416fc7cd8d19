import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SpaceSummaryRow } from './SpaceSummaryRow';

import { Card } from '@/components/common';
import { usePreviewUrl } from '@/hooks/uploads/usePreviewUrl';
import type { SpaceDraft } from '@/stores/spaceDraftStore';
import { formatStepProgress } from '@/utils/spaceEditor/steps';

export function DraftCard({ draft: { step, values } }: { draft: SpaceDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coverUrl = usePreviewUrl(values.photos[0]);

  return (
    <Card padding="compact">
      <SpaceSummaryRow
        status="draft"
        title={values.title.trim() || values.address.trim() || t('spaceEditor.newTitle')}
        caption={`${formatStepProgress(step)} · ${t(`spaceEditor.steps.${step}.name`)}`}
        coverUrl={coverUrl}
        onPress={() => navigation.navigate('SpaceEditor', {})}
      />
    </Card>
  );
}
