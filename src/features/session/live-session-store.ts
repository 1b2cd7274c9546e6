import type { PlaybackState } from '@features/playback/domain';
import { createStore, type StoreApi } from 'zustand';

import type { SessionDisplayState } from './domain/display-state';
import type { SessionSnapshot } from './domain/session-snapshot';

export interface LiveSessionState {
  playback: PlaybackState;
  display: SessionDisplayState;
  hasAudio: boolean;
  /** `null` until the session ends. */
  recordStatus: 'saving' | 'saved' | 'failed' | null;
}

export interface LiveSession {
  snapshot: SessionSnapshot;
  store: StoreApi<LiveSessionState>;
  /** Starts or resumes. */
  play: () => void;
  playWithoutAudio: () => void;
  pause: () => void;
  skipRest: () => void;
  /** Records the session at its current position. After a failed save, it retries. */
  end: () => void;
  /** Frees the player. A session that has not ended stays recoverable. */
  release: () => void;
}

/** Holds the session that the Session route shows. */
export const liveSessionStore = createStore<{ session: LiveSession | null }>(() => ({
  session: null,
}));

export function getLiveSession(): LiveSession {
  const { session } = liveSessionStore.getState();
  if (!session) throw new Error('The Session route was opened with no live session');
  return session;
}

export function closeLiveSession(session: LiveSession): void {
  session.release();
  liveSessionStore.setState({ session: null });
}
