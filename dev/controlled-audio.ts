import type { AudioPlayer, AudioPlayerStatus, CreateAudioPlayer } from '@core/audio';
import { createPhoneAudioPlayer } from '@core/audio/phone-audio-player';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { simulateLatency } from './simulate-latency';

/** The real player, with controls that act on it without the app's knowledge, as the OS does. */
interface ControlledAudio {
  /** Creating a player rejects while `isFailing` is true, and takes `latencyMs`. */
  state: StoreApi<{ isFailing: boolean; latencyMs: number }>;
  createAudioPlayer: CreateAudioPlayer;
  /** Returns `undefined` when no player exists. */
  getStatus: () => AudioPlayerStatus | undefined;
  raiseInterruption: () => void;
  /** Resumes the player, as the OS does when a call ends. */
  endInterruption: () => void;
  /** Takes effect only during playback: Resume returns to the saved position. */
  seekForward: (durationMs: number) => Promise<void>;
}

export function createControlledAudio(): ControlledAudio {
  const state = createStore(() => ({ isFailing: false, latencyMs: 0 }));
  let activePlayer: AudioPlayer | undefined;

  return {
    state,
    async createAudioPlayer(uri, onEvent) {
      const { isFailing, latencyMs } = state.getState();
      await simulateLatency(latencyMs);
      if (isFailing) throw new Error('Simulated audio player failure');
      const player = await createPhoneAudioPlayer(uri, onEvent);
      activePlayer = player;
      return {
        ...player,
        release() {
          if (activePlayer === player) activePlayer = undefined;
          player.release();
        },
      };
    },
    getStatus: () => activePlayer?.getStatus(),
    raiseInterruption: () => activePlayer?.pause(),
    endInterruption: () => activePlayer?.play(),
    async seekForward(durationMs) {
      await activePlayer?.seekTo(activePlayer.getStatus().positionMs + durationMs);
    },
  };
}
