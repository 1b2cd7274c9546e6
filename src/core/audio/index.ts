export interface AudioPlayerStatus {
  positionMs: number;
  isPlaying: boolean;
  isBuffering: boolean;
}

/** Carries no position or playing flag: a queued event is stale, so listeners call `getStatus`. */
export interface AudioPlayerEvent {
  didJustFinish: boolean;
  error: string | null;
}

export interface AudioPlayer {
  /** Blocks on Android's main thread, so it must not be called per frame. */
  getStatus: () => AudioPlayerStatus;
  /** Plays at full volume. Throws if iOS refuses the audio session, as it does during a call. */
  play: () => void;
  /** Also mutes, so that playback is inaudible if the OS resumes it. */
  pause: () => void;
  seekTo: (positionMs: number) => Promise<void>;
  /**
   * Shows or updates the notification of Android's foreground service, without which background
   * playback stops. The first call must be in the foreground, before `play`. No effect on iOS.
   */
  showNotification: (title: string) => void;
  release: () => void;
}

/** `onEvent` fires four times a second during playback, even while JS timers are stopped. */
export type CreateAudioPlayer = (
  uri: string,
  onEvent: (event: AudioPlayerEvent) => void,
) => Promise<AudioPlayer>;
