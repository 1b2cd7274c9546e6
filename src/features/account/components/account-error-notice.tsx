import { ApiError } from '@core/api';
import { Notice } from '@shared/components';
import type { ReactNode } from 'react';

const MESSAGES_BY_ERROR_CODE: Partial<Record<ApiError['code'], string>> = {
  timeout: 'Roundcall took too long to answer. Check your connection and try again.',
  unreachable: 'Roundcall can’t be reached. Check your connection and try again.',
  rate_limited: 'Too many tries. Wait a little, then try again.',
  invalid_request: 'Check your email address and try again.',
  not_authenticated: 'Your sign-in has ended. Sign in, then try again.',
};

function getAccountErrorMessage(error: Error): string {
  if (!(error instanceof ApiError)) return 'Something went wrong on this phone. Try again.';
  return (
    MESSAGES_BY_ERROR_CODE[error.code] ?? 'Something went wrong on our side. Try again in a minute.'
  );
}

interface AccountErrorNoticeProps {
  /** Names the action that failed. */
  title: string;
  error: Error | null;
}

export function AccountErrorNotice({ title, error }: AccountErrorNoticeProps): ReactNode {
  return error && <Notice tone="error" title={title} message={getAccountErrorMessage(error)} />;
}
