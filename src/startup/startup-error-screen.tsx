import { NewerSchemaError } from '@core/database';
import { Button, EmptyState, Screen } from '@shared/components';
import type { ReactNode } from 'react';

interface StartupErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactNode {
  if (error instanceof NewerSchemaError) {
    return (
      <Screen>
        <EmptyState
          title="Update Roundcall"
          message="Your training was saved by a newer version. Update the app from your store to open it. Nothing has been changed."
        />
      </Screen>
    );
  }

  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState
        pose="cover_up"
        title="Couldn’t open your training"
        message="Your phone may be low on storage. Free some space and try again. Nothing has been changed."
      />
    </Screen>
  );
}
