import { ApiError } from '@core/api';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { Button, Notice, StackScreen, Text } from '@shared/components';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { codeFormSchema, LOGIN_CODE_LENGTH } from '../domain';
import { useVerifyCode } from '../hooks/use-account-mutations';
import { useCodeRequest } from '../hooks/use-code-request';
import { AccountErrorNotice } from './account-error-notice';
import { CodeField } from './code-field';
import { CooldownText } from './cooldown-text';

/** The server invalidates a code after this many wrong attempts, without saying so. */
const MAX_ATTEMPT_COUNT = 3;

function getRejectionMessage(attemptCount: number): string {
  return attemptCount < MAX_ATTEMPT_COUNT
    ? 'That code is wrong or has expired. Try again.'
    : 'Too many wrong tries. Resend the code to get a new one.';
}

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const verification = useVerifyCode();
  const { codeRequest, cooldownSec } = useCodeRequest({ isResend: true });
  const [rejectionCount, setRejectionCount] = useState(0);
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: standardSchemaResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const {
    field: { ref: inputRef, value: typedCode },
    fieldState,
  } = useController({ control, name: 'code' });

  function handleVerificationError(error: Error): void {
    if (error instanceof ApiError && error.code === 'invalid_code') {
      verification.reset();
      reset({ code: '' });
      setError('code', { message: getRejectionMessage(rejectionCount + 1) });
      setRejectionCount(rejectionCount + 1);
    } else {
      Keyboard.dismiss();
    }
  }

  const submitCode = handleSubmit(({ code }) => {
    codeRequest.reset();
    verification.mutate({ email, code }, { onError: handleVerificationError });
  });

  function handleCodeChange(code: string): void {
    if (verification.isPending || code === typedCode) return;
    // Unlike `onChange`, `reset` clears the error without validating a half-typed code.
    reset({ code });
    if (code.length === LOGIN_CODE_LENGTH) void submitCode();
  }

  function resendCode(): void {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess: () => {
        reset({ code: '' });
        setRejectionCount(0);
      },
    });
  }

  return (
    <StackScreen
      title="Enter code"
      footer={
        <Button
          label="Verify code"
          isBusy={verification.isPending}
          onPress={() => void submitCode()}
        />
      }
    >
      <Text color="textSecondary" className="-mt-2">
        We sent it to <Text variant="strong">{email}</Text>
      </Text>
      <CodeField
        ref={inputRef}
        code={typedCode}
        error={fieldState.error?.message}
        onChange={handleCodeChange}
      />
      <AccountErrorNotice title="Couldn’t sign you in" error={verification.error} />
      <AccountErrorNotice title="Couldn’t send a new code" error={codeRequest.error} />
      {codeRequest.isSuccess && (
        <Notice tone="success" title="New code sent" message="Only the newest code works." />
      )}
      <View className="flex-row flex-wrap gap-2">
        <View className="grow basis-32 justify-center">
          {cooldownSec > 0 ? (
            <CooldownText actionLabel="Resend" remainingSec={cooldownSec} />
          ) : (
            <Button
              label="Resend code"
              variant="outline"
              size="small"
              disabled={verification.isPending}
              isBusy={codeRequest.isPending}
              onPress={resendCode}
            />
          )}
        </View>
        <Button
          label="Change email"
          variant="outline"
          size="small"
          className="grow basis-32"
          onPress={onChangeEmail}
        />
      </View>
      <Text variant="secondary" className="text-center">
        A code works for 10 minutes. If it hasn’t arrived, look in your spam folder.
      </Text>
    </StackScreen>
  );
}
