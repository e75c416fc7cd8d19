import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Payment } from './usePayment';

import type { ScreenProps } from '@/navigation/types';

type DetailProps = ScreenProps<'BookingDetail'>;

/** Acts once on the route's `startsPayment` or `checksPayment`, and clears it. */
export function usePaymentParams(payment: Payment): void {
  const navigation = useNavigation<DetailProps['navigation']>();
  const { startsPayment, checksPayment } = useRoute<DetailProps['route']>().params;
  const openCheckout = useEffectEvent(payment.openCheckout);
  const checkPayment = useEffectEvent(payment.checkPayment);

  useEffect(() => {
    if (startsPayment) {
      navigation.setParams({ startsPayment: undefined });
      openCheckout();
    }
  }, [navigation, startsPayment]);

  useEffect(() => {
    if (checksPayment) {
      navigation.setParams({ checksPayment: undefined });
      checkPayment();
    }
  }, [navigation, checksPayment]);
}
