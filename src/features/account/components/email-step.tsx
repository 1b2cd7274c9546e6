import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { Button, ListRow, RowGroup, StackScreen, TextField } from '@shared/components';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { emailFormSchema } from '../domain';
import { useCodeRequest } from '../hooks/use-code-request';
import { AccountErrorNotice } from './account-error-notice';
import { CooldownText } from './cooldown-text';
import { LegalLinks } from './legal-links';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { codeRequest, cooldownSec } = useCodeRequest({ isResend: false });
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const {
    field: { ref: inputRef, value: typedEmail, onChange },
    fieldState,
  } = useController({ control, name: 'email' });

  // A failure or rate limit applies only to the address that was submitted.
  const isSubmittedEmail =
    emailFormSchema.shape.email.safeParse(typedEmail).data === codeRequest.variables;
  const isRateLimited = isSubmittedEmail && codeRequest.isError && cooldownSec > 0;

  const submitEmail = handleSubmit(({ email }) => {
    if (codeRequest.isPending || isRateLimited) return;
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent(email),
      // On a small screen the keyboard would cover the error notice.
      onError: () => Keyboard.dismiss(),
    });
  });

  return (
    <StackScreen
      title="Sign in"
      subtitle="We’ll email you a code. If you’re new, that creates your account."
      footer={
        <>
          {isRateLimited && <CooldownText actionLabel="Try again" remainingSec={cooldownSec} />}
          <Button
            label="Send code"
            disabled={isRateLimited}
            isBusy={codeRequest.isPending}
            onPress={() => void submitEmail()}
          />
        </>
      }
    >
      <TextField
        ref={inputRef}
        label="Email"
        placeholder="name@example.com"
        value={typedEmail}
        error={fieldState.error?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={onChange}
        onSubmitEditing={() => void submitEmail()}
      />
      {isSubmittedEmail && (
        <AccountErrorNotice title="Couldn’t send a code" error={codeRequest.error} />
      )}
      <RowGroup>
        <ListRow
          icon={RefreshCw}
          title="Premium comes with you"
          subtitle="An account restores your subscription on a new phone. You can train without one."
        />
        <ListRow
          icon={Smartphone}
          title="Workouts stay on this phone"
          subtitle="An account doesn’t store or restore workouts and history. Your phone’s own backup may include them."
        />
      </RowGroup>
      <LegalLinks />
    </StackScreen>
  );
}
