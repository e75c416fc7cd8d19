import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThreadAvatar } from './ThreadAvatar';

import { IconActionButton, Text } from '@/components/common';
import { ReportButton } from '@/components/safety/ReportButton';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import type { Thread } from '@/services/chatService';
import { getCounterpartRole, getThreadTitle } from '@/utils/chat';

export function ThreadHeader({ thread }: { thread: Thread | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View className="border-b border-outlineVariant bg-surface" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center gap-1 px-3">
        <IconActionButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        {thread && (
          <>
            <ThreadAvatar thread={thread} size={40} />
            <View className="ml-1 flex-1">
              <Text role="heading" variant="subtitle" numberOfLines={1}>
                {getThreadTitle(thread)}
              </Text>
              <Text variant="caption" numberOfLines={1}>
                {t(`chat.roles.${getCounterpartRole(thread)}`)}
              </Text>
            </View>
          </>
        )}
        {thread?.counterpart && (
          <>
            <ReportButton targetType="thread" targetId={thread.id} />
            <SafetyMenu
              targetType="thread"
              targetId={thread.id}
              user={thread.counterpart}
              isBlocked={thread.readOnlyReason === 'blockedByMe'}
            />
          </>
        )}
      </View>
    </View>
  );
}
