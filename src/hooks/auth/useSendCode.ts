import { useLanguage } from '@/hooks/app/useLanguage';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { type CodePurpose, sendCode } from '@/services/authService';
import { hasErrorCode } from '@/utils/apiError';
import { getNow } from '@/utils/clock';

/** `phone` is in E.164 form and `resendAvailableAt` in epoch milliseconds. */
export type SentCode = { phone: string; resendAvailableAt: number };

export function getResendTime(delaySeconds: unknown): number {
  return getNow() + Number(delaySeconds) * 1000;
}

/** Call `send`, which asks the server to text a code to `phone`. */
export async function requestCode(
  phone: string,
  send: () => Promise<{ resendAfterSeconds: number }>
): Promise<SentCode> {
  try {
    const { resendAfterSeconds } = await send();
    return { phone, resendAvailableAt: getResendTime(resendAfterSeconds) };
  } catch (error) {
    // The previous code is still the current one, so the user continues with it.
    if (hasErrorCode(error, 'resend_too_soon')) {
      return { phone, resendAvailableAt: getResendTime(error.details.retryAfterSeconds) };
    }
    throw error;
  }
}

/** Send a code to the phone that `mutate()` is given. */
export function useSendCode(purpose: CodePurpose) {
  const language = useLanguage();

  return useApiMutation({
    mutationFn: (phone: string) => requestCode(phone, () => sendCode({ phone, purpose, language })),
  });
}
