import { useTranslation } from 'react-i18next';

import { AppBar, QueryFallback, Screen } from '@/components/common';
import { DraftWizard } from '@/components/spaceEditor/DraftWizard';
import { EditWizard } from '@/components/spaceEditor/EditWizard';
import { useEditableSpace } from '@/hooks/spaceEditor/useOwnedSpaces';
import type { ScreenProps } from '@/navigation/types';
import { STEP_NAMES, type StepName } from '@/utils/spaceEditor/steps';

function ExistingSpace({ spaceId, initialStep }: { spaceId: string; initialStep: StepName }) {
  const { t } = useTranslation();
  const query = useEditableSpace(spaceId);

  if (!query.data) {
    return (
      <>
        <AppBar title={t('spaceEditor.editTitle')} leadingAction="close" />
        <QueryFallback query={query} errorTitle={t('owner.space.loadFailed')} />
      </>
    );
  }
  return <EditWizard space={query.data} initialStep={initialStep} />;
}

export function SpaceEditorScreen({ route }: ScreenProps<'SpaceEditor'>) {
  const spaceId = route.params?.spaceId;
  // A deep link can carry any text as `step`.
  const step = STEP_NAMES.find((name) => name === route.params?.step) ?? 'review';

  return (
    <Screen>
      {spaceId ? <ExistingSpace spaceId={spaceId} initialStep={step} /> : <DraftWizard />}
    </Screen>
  );
}
