import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionBar, Button, Icon, Photo, Text } from '@/components/common';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { radii } from '@/theme/theme';

export function SubmissionResult({ space }: { space: OwnedSpace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-8 py-6">
        <Photo url={space.coverUrl} width={220} height={156} borderRadius={radii.card} />
        <View className="-mt-9 mb-2 rounded-full bg-background p-1">
          <Icon name="checkmark-circle" size={52} color="success" />
        </View>
        <Text role="heading" variant="title" className="text-center">
          {t('spaceEditor.result.submitted')}
        </Text>
        <Text color="onSurfaceVariant" className="text-center">
          {t('spaceEditor.result.explanation')}
        </Text>
      </ScrollView>
      <ActionBar>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </ActionBar>
    </>
  );
}
