import { useAppNavigation } from '@core/routes';
import { Button } from '@shared/components';
import { useDoubleTapGuard } from '@shared/hooks';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSessionState } from '../../hooks/use-session-state';
import type { LiveSession } from '../../live-session-store';

interface SessionControlsProps {
  session: LiveSession;
  onRequestEnd: () => void;
}

export function SessionControls({ session, onRequestEnd }: SessionControlsProps): ReactNode {
  const navigation = useAppNavigation();
  const { pauseReason, hasSaveFailed } = useSessionState(session, ({ playback, recordStatus }) => ({
    pauseReason: playback.pauseReason,
    hasSaveFailed: recordStatus === 'failed',
  }));
  const isPaused = pauseReason !== null;
  // Pause appears where Start was, unless the session was recovered at launch.
  const runOnSingleTap = useDoubleTapGuard({ isMountedByTap: pauseReason !== 'notStarted' });

  if (hasSaveFailed) {
    return (
      <View className="flex-row gap-2.5">
        <Button
          label="Leave"
          variant="secondary"
          size="glove"
          onPress={() => navigation.goBack()}
        />
        <Button label="Try again" size="glove" className="flex-1" onPress={session.end} />
      </View>
    );
  }

  return (
    <View className="flex-row gap-2.5">
      <Button label="End" icon={Square} variant="secondary" size="glove" onPress={onRequestEnd} />
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? Play : Pause}
        variant={isPaused ? 'primary' : 'inverse'}
        size="glove"
        className="flex-1"
        onPress={() => runOnSingleTap(isPaused ? session.play : session.pause)}
      />
    </View>
  );
}
