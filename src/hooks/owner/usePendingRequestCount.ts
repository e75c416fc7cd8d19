import { useRequestSummary } from './useOwnerRequests';

export function usePendingRequestCount(): number {
  return useRequestSummary().data?.requestCount ?? 0;
}
