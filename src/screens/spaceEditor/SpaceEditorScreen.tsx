import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, QueryFallback, Screen } from '@/components/common';
import { SpaceWizard } from '@/components/spaceEditor/SpaceWizard';
import { SubmissionResult } from '@/components/spaceEditor/SubmissionResult';
import { useOwnedSpace } from '@/hooks/spaceEditor/useOwnedSpaces';
import type { ScreenProps } from '@/navigation/types';
import type { OwnedSpace } from '@/services/ownedSpaceService';

type ExistingSpaceWizardProps = { spaceId: string; onSubmitted: (space: OwnedSpace) => void };

function ExistingSpaceWizard({ spaceId, onSubmitted }: ExistingSpaceWizardProps) {
  const { t } = useTranslation();
  const query = useOwnedSpace(spaceId);

  // An edit replaces the whole listing, so a cached copy could undo a later change.
  if (!query.data || !query.isFetchedAfterMount) {
    return (
      <>
        <AppBar title={t('spaceEditor.editTitle')} leadingAction="close" />
        <QueryFallback query={query} />
      </>
    );
  }
  return <SpaceWizard space={query.data} onSubmitted={onSubmitted} />;
}

export function SpaceEditorScreen({ navigation, route }: ScreenProps<'SpaceEditor'>) {
  const spaceId = route.params?.spaceId;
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
        <ExistingSpaceWizard spaceId={spaceId} onSubmitted={setSubmittedSpace} />
      ) : (
        <SpaceWizard onSubmitted={setSubmittedSpace} />
      )}
    </Screen>
  );
}
