import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LiveSession, LiveSessionState } from '../live-session-store';

/** Renders the caller only when the selected values change, not on every clock update. */
export function useSessionState<Selection>(
  session: LiveSession,
  selector: (state: LiveSessionState) => Selection,
): Selection {
  return useStore(session.store, useShallow(selector));
}
