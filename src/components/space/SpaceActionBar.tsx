import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, StatusChip, Text } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { Space } from '@/services/spaceService';
import { useSessionStore } from '@/stores/sessionStore';
import { formatMoney } from '@/utils/numbers';

export function SpaceActionBar({ space, onBook }: { space: Space; onBook: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOwnSpace = useSessionStore((state) => state.session?.userId === space.ownerId);

  return (
    <ActionBar>
      <View className="min-h-[52px] flex-row items-center justify-between gap-4">
        <View accessible>
          <Text variant="title">
            {formatMoney(space.pricePerHour)}
            <Text color="onSurfaceVariant">{t('common.pricePerHour', { price: '' })}</Text>
          </Text>
          {space.pricePerDay !== null && (
            <Text variant="caption">
              {t('common.pricePerDay', { price: formatMoney(space.pricePerDay) })}
            </Text>
          )}
        </View>
        {isOwnSpace ? (
          <StatusChip tone="primary" icon="eye" label={t('space.ownerPreview')} />
        ) : (
          <Button
            label={t(isOnline ? 'space.book' : 'space.connectToBook')}
            isDisabled={!isOnline}
            onPress={onBook}
            className="min-w-[50%] shrink"
          />
        )}
      </View>
    </ActionBar>
  );
}
