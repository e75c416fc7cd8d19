import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListRow } from '@/components/common';
import { useNow } from '@/hooks/common/useNow';
import { useRequestSummary } from '@/hooks/owner/useOwnerRequests';
import { tones, useTheme } from '@/theme/theme';
import { formatTimeToAnswer } from '@/utils/ownerRequests';
import { MINUTE_MS } from '@/utils/time';

/** Opens the requests and the calendar, and says how many requests are waiting. */
export function RequestsRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { requestCount, earliestDeadline } = useRequestSummary().data ?? {};
  const tone = earliestDeadline ? tones.warning : tones.primary;
  const text = earliestDeadline
    ? {
        title: t('owner.requests.waiting', { count: requestCount }),
        subtitle: t('owner.requests.answerFirst', {
          duration: formatTimeToAnswer(earliestDeadline, now),
        }),
      }
    : { title: t('owner.requests.open'), subtitle: t('owner.requests.openHint') };

  return (
    <ListRow
      {...text}
      leading={
        <View
          className="my-1 size-9 items-center justify-center rounded-full"
          style={{ backgroundColor: colors[tone.container] }}>
          <Icon
            name={earliestDeadline ? 'notifications' : 'calendar'}
            size={18}
            color={tone.content}
          />
        </View>
      }
      onPress={() => navigation.navigate('OwnerRequests', {})}
    />
  );
}
