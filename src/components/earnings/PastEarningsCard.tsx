import { View } from 'react-native';

import { EarningsSummary } from './EarningsSummary';

import { ListGroup } from '@/components/common';
import { useEarnings } from '@/hooks/earnings/useEarnings';

/** Keeps earnings reachable for an owner who no longer has a published space. */
export function PastEarningsCard() {
  const earnings = useEarnings().data;

  if (!earnings || (earnings.months.length === 0 && earnings.balance.upcoming === 0)) {
    return null;
  }
  return (
    <View className="pb-3">
      <ListGroup>
        <EarningsSummary />
      </ListGroup>
    </View>
  );
}
