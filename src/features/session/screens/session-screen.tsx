import { useAppNavigation } from '@core/routes';
import { usePreventRemove } from '@react-navigation/native';
import { Screen } from '@shared/components';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect, useState } from 'react';

import { Countdown } from '../components/live/countdown';
import { EndSessionSheet } from '../components/live/end-session-sheet';
import { SessionBody } from '../components/live/session-body';
import { SessionControls } from '../components/live/session-controls';
import { SessionHeader } from '../components/live/session-header';
import { usePhaseAppearance } from '../hooks/use-phase-appearance';
import { useSessionState } from '../hooks/use-session-state';
import { closeLiveSession, getLiveSession } from '../live-session-store';

export function SessionScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [session] = useState(getLiveSession);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const { gradientColor } = usePhaseAppearance(session);
  const recordStatus = useSessionState(session, (state) => state.recordStatus);

  function requestEnd(): void {
    session.pause();
    setIsConfirmingEnd(true);
  }

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(recordStatus === null, requestEnd);
  useEffect(() => () => closeLiveSession(session), [session]);
  useEffect(() => {
    if (recordStatus === 'saved') navigation.replace('Summary', { sessionId: session.snapshot.id });
  }, [recordStatus, navigation, session]);

  return (
    <>
      <Screen
        isScrollable={false}
        gradientColor={gradientColor}
        header={<SessionHeader session={session} />}
        footer={<SessionControls session={session} onRequestEnd={requestEnd} />}
      >
        <Countdown session={session} />
        <SessionBody session={session} />
      </Screen>
      {isConfirmingEnd && !recordStatus && (
        <EndSessionSheet session={session} onClose={() => setIsConfirmingEnd(false)} />
      )}
    </>
  );
}
