import { Card } from '@shared/components';
import { Fragment, type ReactNode, useState } from 'react';

import { CAMP_PHASES, type CampSessionProgress } from '../domain';
import { CampPhaseHeader } from './camp-phase-header';
import { CampSessionRow } from './camp-session-row';
import { CampSessionSheet } from './camp-session-sheet';

/** The sessions of a camp by phase. Each one opens its details, even while it is locked. */
export function CampPlan({ sessions }: { sessions: readonly CampSessionProgress[] }): ReactNode {
  const [selectedSession, setSelectedSession] = useState<CampSessionProgress | null>(null);

  return (
    <>
      {CAMP_PHASES.map((phase) => {
        const phaseSessions = sessions.filter((session) => session.phase === phase);
        return (
          <Fragment key={phase}>
            <CampPhaseHeader
              phase={phase}
              isCompleted={phaseSessions.every((session) => session.status === 'completed')}
            />
            <Card className="gap-0 px-3 py-1.5">
              {phaseSessions.map((session) => (
                <CampSessionRow
                  key={session.id}
                  session={session}
                  onPress={() => setSelectedSession(session)}
                />
              ))}
            </Card>
          </Fragment>
        );
      })}
      {selectedSession && (
        <CampSessionSheet session={selectedSession} onDismissed={() => setSelectedSession(null)} />
      )}
    </>
  );
}
