import {
  hashKey,
  type MutateOptions,
  useMutation,
  type UseMutationOptions,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { hideToast, showToast, type ToastContent, useToastStore } from '@/stores/toastStore';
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

/**
 * `useMutation` that answers a network or server failure with the retry toast.
 *
 * It ignores a repeat of the running call: a double tap arrives before `isPending` is rendered.
 */
export function useApiMutation<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>
): ApiMutation<Result, Variables> {
  const mutation = useMutation(options);
  const runningCallKey = useRef<string | null>(null);
  const retryToast = useRef<ToastContent | null>(null);

  function reportFailure(error: unknown, onRetry: () => void) {
    playErrorHaptic();
    if (isTransientError(error)) {
      retryToast.current = { message: getErrorMessage(error), onRetry };
      showToast(retryToast.current);
    }
  }

  function mutate(variables: Variables, callbacks?: MutateOptions<Result, Error, Variables>) {
    const callKey = hashKey([variables]);
    if (callKey === runningCallKey.current) {
      return;
    }
    runningCallKey.current = callKey;
    // The toast of the previous call would repeat a write that this call supersedes.
    if (useToastStore.getState().toast === retryToast.current) {
      hideToast();
    }
    void mutation
      .mutateAsync(variables, callbacks)
      .catch((error: unknown) => reportFailure(error, () => mutate(variables, callbacks)))
      .finally(() => {
        if (callKey === runningCallKey.current) {
          runningCallKey.current = null;
        }
      });
  }

  const { reset, isPending, data, variables, error } = mutation;
  const refusal = isTransientError(error) ? null : error;
  return { mutate, reset, isPending, data, variables, refusal };
}
