import { ConfirmSheet } from '@shared/components';
import { formatCount } from '@shared/format';
import type { ReactNode } from 'react';

import { useSessionState } from '../../hooks/use-session-state';
import type { LiveSession } from '../../live-session-store';

interface EndSessionSheetProps {
  session: LiveSession;
  onClose: () => void;
}

export function EndSessionSheet({ session, onClose }: EndSessionSheetProps): ReactNode {
  const roundsFinished = useSessionState(session, ({ display }) => display.roundsFinished);
  const plannedRounds = formatCount(session.snapshot.workout.rounds, 'round');

  return (
    <ConfirmSheet
      title="End this workout?"
      message={`You’ve finished ${roundsFinished} of ${plannedRounds}. What you did goes into your history, and you can’t resume the rest.`}
      confirmLabel="End workout"
      cancelLabel="Not yet"
      onConfirm={session.end}
      onClose={onClose}
    />
  );
}
