import type { CreateAudioPlayer } from '@core/audio';
import { createPhoneAudioPlayer } from '@core/audio/phone-audio-player';

export interface ControlledAudio {
  createAudioPlayer: CreateAudioPlayer;
}

// SCAFFOLD
export function createControlledAudio(): ControlledAudio {
  return { createAudioPlayer: createPhoneAudioPlayer };
}
