import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, Icon, Photo, Text } from '@/components/common';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { radii } from '@/theme/theme';

function getOutcome(space: OwnedSpace) {
  if (space.status === 'pending') {
    return 'submitted';
  }
  return space.revision ? 'revised' : 'saved';
}

export function SubmissionResult({ space, onDone }: { space: OwnedSpace; onDone: () => void }) {
  const { t } = useTranslation();
  const outcome = getOutcome(space);

  return (
    <>
      <View className="flex-1 items-center justify-center gap-2 px-8">
        <Photo url={space.coverUrl} width={220} height={156} borderRadius={radii.card} />
        <View className="-mt-9 mb-2 rounded-full bg-background p-1">
          <Icon name="checkmark-circle" size={52} color="success" />
        </View>
        <Text role="heading" variant="title" className="text-center">
          {t(`spaceEditor.result.${outcome}.title`)}
        </Text>
        <Text color="onSurfaceVariant" className="text-center">
          {t(`spaceEditor.result.${outcome}.message`)}
        </Text>
      </View>
      <ActionBar>
        <Button label={t('common.done')} onPress={onDone} />
      </ActionBar>
    </>
  );
}
