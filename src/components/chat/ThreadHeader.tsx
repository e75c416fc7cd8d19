import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThreadAvatar } from './ThreadAvatar';

import { IconActionButton, MAX_BAR_FONT_SCALE, Text } from '@/components/common';
import { ReportButton } from '@/components/safety/ReportButton';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import type { Thread } from '@/services/chatService';
import { getCounterpartRole, getThreadTitle } from '@/utils/chat';

export function ThreadHeader({ thread }: { thread: Thread | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();

  return (
    <View className="border-b border-outlineVariant bg-surface" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center gap-1 px-3 py-1">
        <IconActionButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        {thread && (
          <>
            <ThreadAvatar thread={thread} size={40} />
            <View className="ml-1 flex-1">
              <Text
                role="heading"
                variant="subtitle"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                numberOfLines={1}>
                {getThreadTitle(thread)}
              </Text>
              <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} numberOfLines={1}>
                {t(`chat.roles.${getCounterpartRole(thread)}`)}
              </Text>
            </View>
          </>
        )}
        {thread?.counterpart && (
          <>
            {/* The menu offers the report too. */}
            {!isNarrow && <ReportButton targetType="thread" targetId={thread.id} />}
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
