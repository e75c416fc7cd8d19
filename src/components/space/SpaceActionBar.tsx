import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, StatusChip, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { SpaceCard } from '@/services/searchService';
import type { Space } from '@/services/spaceService';
import type { IsoPeriod } from '@/utils/bookingPeriods';
import { formatMoney } from '@/utils/numbers';

type SpaceActionBarProps = PropsWithChildren<{
  space: Space | SpaceCard;
  period?: IsoPeriod;
  isOwnSpace?: boolean;
}>;

/** The prices and the Book button, with `children` above them. */
export function SpaceActionBar({ space, period, isOwnSpace, children }: SpaceActionBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <ActionBar>
      {children}
      <View className="min-h-[52px] flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <View
          accessible
          className={`grow ${isLargeText ? 'basis-full flex-row flex-wrap items-baseline justify-between gap-x-3' : ''}`}>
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
            label={t('space.book')}
            offlineLabel={t('space.connectToBook')}
            onPress={() => navigation.navigate('BookingForm', { spaceId: space.id, period })}
            className="min-w-[45%] shrink grow"
          />
        )}
      </View>
    </ActionBar>
  );
}
