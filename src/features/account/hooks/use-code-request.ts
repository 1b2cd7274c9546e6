import { ApiError, readResponse, useApiClient } from '@core/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useCooldown } from './use-cooldown';

/** Keeps resends under the server's limit of three codes a minute. */
const RESEND_COOLDOWN_SEC = 30;

interface CodeRequest {
  /** Takes the email address. */
  codeRequest: UseMutationResult<unknown, Error, string>;
  /** The time until the same address can request another code. */
  cooldownSec: number;
}

export function useCodeRequest({ isResend }: { isResend: boolean }): CodeRequest {
  const api = useApiClient();
  const { remainingSec, startCooldown } = useCooldown(isResend ? RESEND_COOLDOWN_SEC : 0);

  const codeRequest = useMutation({
    mutationFn: (email: string) =>
      readResponse(api.POST('/auth/request-code', { body: { email } })),
    onSuccess: () => startCooldown(RESEND_COOLDOWN_SEC),
    onError: (error) => startCooldown(error instanceof ApiError ? (error.retryAfterSec ?? 0) : 0),
    meta: { errorCategory: null },
  });

  return { codeRequest, cooldownSec: remainingSec };
}
