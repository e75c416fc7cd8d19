import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandGradient, Icon, Text, Touchable } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useNow } from '@/hooks/common/useNow';
import { usePassStore } from '@/stores/passStore';
import { radii, useTheme } from '@/theme/theme';
import { listUnfinishedPasses } from '@/utils/passes';
import { formatDuration, HOUR_MS } from '@/utils/time';

const CLOCK_INTERVAL_MS = 10_000;
const IMMINENT_START_MS = 3 * HOUR_MS;

/** Opens the current or imminent pass from the Map. Offline, it opens the next one at any time. */
export const PassShortcut = memo(function PassShortcut() {
  const { t } = useTranslation();
  const { floatingShadow } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useNow(CLOCK_INTERVAL_MS);
  const passes = usePassStore((state) => state.passes);
  // After the end, the driver may still need the instruction to leave.
  const pass = [...listUnfinishedPasses(passes, now), ...passes].find(
    ({ combinedStart }) => Date.parse(combinedStart) - now <= IMMINENT_START_MS
  );
  const shownPass = pass ?? (isOnline ? undefined : passes[0]);

  if (!shownPass) {
    return null;
  }
  const [start, end] = [Date.parse(shownPass.combinedStart), Date.parse(shownPass.combinedEnd)];

  function formatTitle(): string {
    if (now < start) {
      return t('parking.shortcut.startsIn', { duration: formatDuration(start - now) });
    }
    if (now < end) {
      return t('parking.shortcut.timeLeft', { duration: formatDuration(end - now) });
    }
    return t('parking.shortcut.ended');
  }

  return (
    <Touchable
      onPress={() => navigation.navigate('BookingDetail', { bookingId: shownPass.id })}
      className="flex-row items-center gap-3 rounded-card px-4 py-3"
      style={{ boxShadow: floatingShadow }}>
      <BrandGradient borderRadius={radii.card} />
      <View>
        <Icon name="ticket" size={26} color="onGradient" />
      </View>
      <View className="flex-1">
        <Text variant="bodyBold" color="onGradient">
          {formatTitle()}
        </Text>
        <Text variant="caption" color="onGradient" numberOfLines={1}>
          {shownPass.space.address}
        </Text>
      </View>
      <View>
        <Icon name="chevron-forward" size={18} color="onGradient" />
      </View>
    </Touchable>
  );
});
