import { type AudioMode, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import type { CreateAudioPlayer } from '.';

// Every field is set, because the native defaults differ from the documented ones.
const AUDIO_MODE: AudioMode = {
  interruptionMode: 'duckOthers',
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldRouteThroughEarpiece: false,
};
// `isLiveStream` removes the notification's seek bar.
const LOCK_SCREEN_OPTIONS = { isLiveStream: true, showSeekForward: false, showSeekBackward: false };
const STATUS_INTERVAL_MS = 250;

let isAudioModeSet = false;

/** On Android each call also changes the system audio route, so the mode is set only once. */
async function ensureAudioMode(): Promise<void> {
  if (isAudioModeSet) return;
  await setAudioModeAsync(AUDIO_MODE);
  isAudioModeSet = true;
}

export const createPhoneAudioPlayer: CreateAudioPlayer = async (uri, onEvent) => {
  await ensureAudioMode();
  const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
  const subscription = player.addListener('playbackStatusUpdate', onEvent);
  let hasNotification = false;

  return {
    getStatus: () => ({
      positionMs: Math.round(player.currentTime * 1000),
      isPlaying: player.playing,
      isBuffering: player.isBuffering,
    }),
    play() {
      player.muted = false;
      // An interruption can leave the volume halved.
      player.volume = 1;
      player.play();
    },
    pause() {
      player.muted = true;
      player.pause();
    },
    // The default tolerance on iOS is infinite.
    seekTo: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
    showNotification(title) {
      // On iOS the lock screen controls stay with the athlete's music.
      if (Platform.OS !== 'android') return;
      const metadata = { title, artist: 'Roundcall' };
      // A second `setActiveForLockScreen` call can crash expo-audio 57.
      if (hasNotification) player.updateLockScreenMetadata(metadata);
      else player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
      hasNotification = true;
    },
    release() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      // `remove` only unregisters the player; `release` frees it.
      player.remove();
      player.release();
    },
  };
};
