import { useServices } from '@core/services';
import { Button, EmptyState, Screen } from '@shared/components';
import * as SplashScreen from 'expo-splash-screen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen
      gradientColor="accent"
      footer={
        <Button label="Back to training" icon={RotateCw} onPress={() => resetErrorBoundary()} />
      }
    >
      <EmptyState
        pose="cover_up"
        title="Roundcall took a hit"
        message="Something went wrong in the app. Your saved workouts and history are safe on this phone."
      />
    </Screen>
  );
}

/** Reports a render error, and offers to mount the app again from its first screen. */
export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  const { crashReporter } = useServices();

  function handleError(error: unknown): void {
    crashReporter.recordError('render', error);
    // After an error in the first render, the splash screen would cover the recovery screen.
    SplashScreen.hide();
  }

  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
