import type { ColorToken } from '@core/theme';
import type { PhaseKind } from '@features/playback/domain';

import type { LiveSession } from '../live-session-store';
import { useSessionState } from './use-session-state';

interface PhaseAppearance {
  label: string;
  color: ColorToken;
  gradientColor?: ColorToken;
}

const APPEARANCES: Record<PhaseKind | 'paused', PhaseAppearance> = {
  ready: { label: 'Get ready', color: 'phaseReady', gradientColor: 'phaseReady' },
  work: { label: 'Work', color: 'accent', gradientColor: 'accent' },
  rest: { label: 'Rest', color: 'phaseRest', gradientColor: 'phaseRest' },
  paused: { label: 'Paused', color: 'textSecondary' },
};

export function usePhaseAppearance(session: LiveSession): PhaseAppearance {
  return useSessionState(
    session,
    ({ playback, display }) =>
      APPEARANCES[playback.status === 'paused' ? 'paused' : display.phase.kind],
  );
}
