import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { chatKeys } from './chatKeys';

import { useApiMutation } from '@/hooks/common/useApiMutation';
import { openThread, type Thread, type ThreadSubject } from '@/services/chatService';
import { showToast } from '@/stores/toastStore';
import { getErrorMessage, isTransientError } from '@/utils/apiError';

/** `open()` shows the thread of a space, of a booking, or with support. */
export function useOpenThread(subject: ThreadSubject) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useApiMutation({
    mutationFn: () => openThread(subject),
    onError: (error) => {
      if (!isTransientError(error)) {
        showToast({ message: getErrorMessage(error) });
      }
    },
  });

  function showThread(thread: Thread) {
    queryClient.setQueryData(chatKeys.detail(thread.id), thread);
    navigation.navigate('Thread', { threadId: thread.id });
  }

  return { open: () => mutate(undefined, { onSuccess: showThread }), isPending };
}
