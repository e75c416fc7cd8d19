import { useApiMutation } from '@/hooks/common/useApiMutation';
import { createReport } from '@/services/safetyService';
import { playSuccessHaptic } from '@/utils/haptics';

export function useCreateReport() {
  return useApiMutation({ mutationFn: createReport, onSuccess: playSuccessHaptic });
}
