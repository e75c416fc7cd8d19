import { type MutateOptions, useMutation, type UseMutationOptions } from '@tanstack/react-query';

import { showToast } from '@/stores/toastStore';
import { getErrorMessage, isTransientError } from '@/utils/apiError';
import { playErrorHaptic } from '@/utils/haptics';

export type ApiMutation<Result, Variables> = {
  mutate: (variables: Variables, callbacks?: MutateOptions<Result, Error, Variables>) => void;
  reset: () => void;
  isPending: boolean;
  data: Result | undefined;
  variables: Variables | undefined;
  /** The server's refusal of the last call. The screen shows it beside its cause. */
  refusal: Error | null;
};

/** `useMutation` that answers a network or server failure with the retry toast. */
export function useApiMutation<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>
): ApiMutation<Result, Variables> {
  const mutation = useMutation(options);

  function mutate(variables: Variables, callbacks?: MutateOptions<Result, Error, Variables>) {
    mutation.mutateAsync(variables, callbacks).catch((error: unknown) => {
      playErrorHaptic();
      if (isTransientError(error)) {
        showToast({ message: getErrorMessage(error), onRetry: () => mutate(variables, callbacks) });
      }
    });
  }

  const { reset, isPending, data, variables, error } = mutation;
  const refusal = isTransientError(error) ? null : error;
  return { mutate, reset, isPending, data, variables, refusal };
}
