import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, QueryFallback, Screen } from '@/components/common';
import { SpaceWizard } from '@/components/spaceEditor/SpaceWizard';
import { SubmissionResult } from '@/components/spaceEditor/SubmissionResult';
import { useEditableSpace } from '@/hooks/spaceEditor/useOwnedSpaces';
import type { ScreenProps } from '@/navigation/types';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { STEP_NAMES, type StepName } from '@/utils/spaceEditor/steps';

type ExistingSpaceWizardProps = {
  spaceId: string;
  initialStep?: StepName;
  onSubmitted: (space: OwnedSpace) => void;
};

function ExistingSpaceWizard({ spaceId, ...wizardProps }: ExistingSpaceWizardProps) {
  const { t } = useTranslation();
  const query = useEditableSpace(spaceId);

  if (!query.data) {
    return (
      <>
        <AppBar title={t('spaceEditor.editTitle')} leadingAction="close" />
        <QueryFallback query={query} />
      </>
    );
  }
  return <SpaceWizard space={query.data} {...wizardProps} />;
}

export function SpaceEditorScreen({ navigation, route }: ScreenProps<'SpaceEditor'>) {
  const spaceId = route.params?.spaceId;
  // A deep link can carry any text as `step`.
  const step = STEP_NAMES.find((name) => name === route.params?.step);
  const [submittedSpace, setSubmittedSpace] = useState<OwnedSpace | null>(null);

  if (submittedSpace) {
    return (
      <Screen>
        <SubmissionResult space={submittedSpace} onDone={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen>
      {spaceId ? (
        <ExistingSpaceWizard spaceId={spaceId} initialStep={step} onSubmitted={setSubmittedSpace} />
      ) : (
        <SpaceWizard onSubmitted={setSubmittedSpace} />
      )}
    </Screen>
  );
}
