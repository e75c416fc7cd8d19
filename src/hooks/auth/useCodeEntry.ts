import { useState } from 'react';

import { getResendTime, type SentCode } from './useSendCode';

import type { ApiMutation } from '@/hooks/common/useApiMutation';
import { hasErrorCode } from '@/utils/apiError';

export const CODE_LENGTH = 6;

export type CodeEntryOptions = {
  sentCode: SentCode;
  /** Receives the phone. */
  resend: ApiMutation<SentCode, string>;
  /** Receives the complete code. */
  verification: ApiMutation<unknown, string>;
};

function extractCode(text: string, previousCode: string): string {
  const isAppendedToCompleteCode =
    previousCode.length === CODE_LENGTH && text.startsWith(previousCode);
  // Typing after a refused code starts a new one, without six backspaces.
  const newText = isAppendedToCompleteCode ? text.slice(CODE_LENGTH) : text;
  return newText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function useCodeEntry({ sentCode, resend, verification }: CodeEntryOptions) {
  const [code, setCode] = useState('');
  const [resendAvailableAt, setResendAvailableAt] = useState(sentCode.resendAvailableAt);
  const { refusal } = verification;
  const remainingAttempts = hasErrorCode(refusal, 'invalid_code')
    ? Number(refusal.details.remainingAttempts)
    : null;
  const isLocked = remainingAttempts === 0 || hasErrorCode(refusal, 'code_expired');

  function postponeResend(error: Error) {
    if (hasErrorCode(error, 'invalid_code')) {
      setResendAvailableAt(getResendTime(error.details.retryAfterSeconds));
    }
  }

  function changeCode(text: string) {
    if (verification.isPending) {
      return;
    }
    const newCode = extractCode(text, code);
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      verification.mutate(newCode, { onError: postponeResend });
    } else {
      verification.reset();
    }
  }

  function resendCode() {
    resend.mutate(sentCode.phone, {
      onSuccess: (newSentCode) => {
        setResendAvailableAt(newSentCode.resendAvailableAt);
        setCode('');
        verification.reset();
      },
    });
  }

  return { code, changeCode, remainingAttempts, isLocked, resendAvailableAt, resendCode };
}
