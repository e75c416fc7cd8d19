import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, InlineAlert, RefusalAlert } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useChangeClosedDates } from '@/hooks/owner/useClosedDates';
import type { Closure, SpaceClosedDates } from '@/services/closedDateService';
import { showToast } from '@/stores/toastStore';
import { listDates } from '@/utils/calendarDates';
import { getClosure } from '@/utils/closedDates';
import { playSuccessHaptic } from '@/utils/haptics';

type ClosureActionsProps = { closure: Closure; spaces: SpaceClosedDates[] };

/** Closes or reopens the dates of `closure`, whichever would change `spaces`, and goes back. */
export function ClosureActions({ closure, spaces }: ClosureActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const change = useChangeClosedDates();
  const states = listDates(closure.firstDate, closure.lastDate).map((date) =>
    getClosure(spaces, date)
  );

  function submitChange(isClosed: boolean) {
    function handleSuccess() {
      playSuccessHaptic();
      showToast({ message: t(`owner.closedDates.${isClosed ? 'closed' : 'reopened'}`) });
      navigation.goBack();
    }
    change.mutate({ ...closure, isClosed }, { onSuccess: handleSuccess });
  }

  return (
    <ActionBar>
      <RefusalAlert error={change.refusal} />
      {!isOnline && (
        <InlineAlert tone="neutral" icon="cloud-offline" message={t('owner.closedDates.offline')} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {states.some((state) => state !== null) && (
          <Button
            label={t('owner.closedDates.reopen')}
            variant="tonal"
            isDisabled={!isOnline}
            isBusy={change.isPending}
            onPress={() => submitChange(false)}
            className="flex-auto"
          />
        )}
        {states.some((state) => state !== 'all') && (
          <Button
            label={t('owner.closedDates.close', { count: states.length })}
            isDisabled={!isOnline}
            isBusy={change.isPending}
            onPress={() => submitChange(true)}
            className="flex-auto"
          />
        )}
      </View>
    </ActionBar>
  );
}
