import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { bookingKeys } from '@/hooks/bookings/bookingQueries';
import { cursorPagination } from '@/hooks/common/pagination';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import {
  createExportLink,
  fetchEarnings,
  fetchMonthReport,
  fetchPayouts,
} from '@/services/earningsService';

// Under this prefix, the figures refresh whenever a booking changes.
const EARNINGS_KEY = [...bookingKeys.lists, 'earnings'];

export function useEarnings() {
  return useQuery({ queryKey: EARNINGS_KEY, queryFn: ({ signal }) => fetchEarnings(signal) });
}

export function useMonthReport(month: string) {
  return useQuery({
    queryKey: [...EARNINGS_KEY, 'month', month],
    queryFn: ({ signal }) => fetchMonthReport(month, signal),
  });
}

export function usePayouts() {
  return useInfiniteQuery({
    queryKey: [...EARNINGS_KEY, 'payouts'],
    queryFn: ({ pageParam, signal }) => fetchPayouts(pageParam, signal),
    ...cursorPagination,
  });
}

/** Hand the CSV file to the phone's browser, which saves or shares it. */
export function useEarningsExport() {
  return useApiMutation({ mutationFn: async () => Linking.openURL(await createExportLink()) });
}
