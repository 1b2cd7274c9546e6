import { getTotalDurationSec } from '@features/playback/domain';
import { useSettings } from '@features/settings';
import { LockableButton } from '@features/subscription';
import { TotalFooter } from '@features/workouts';
import { formatCount } from '@shared/format';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { type SessionRequest, useStartSession } from '../../hooks/use-start-session';
import { useWorkoutAccess } from '../../hooks/use-workout-access';

interface StartFooterProps {
  request: SessionRequest;
  isDisabled: boolean;
}

export function StartFooter({ request, isDisabled }: StartFooterProps): ReactNode {
  const { workout } = request;
  const { getReadySec } = useSettings();
  const { isLocked } = useWorkoutAccess();
  const { startSession, isStarting } = useStartSession(request);

  return (
    <TotalFooter
      totalSec={getTotalDurationSec(workout, getReadySec)}
      caption={formatCount(workout.rounds, 'round')}
    >
      <LockableButton
        label="Start"
        icon={Play}
        isLocked={isLocked(workout)}
        disabled={isDisabled}
        isBusy={isStarting}
        onPress={startSession}
      />
    </TotalFooter>
  );
}
