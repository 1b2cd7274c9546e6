import { createAudioPlayer } from 'expo-audio';

import type { CreateAudioPlayer } from '.';

// SCAFFOLD
export const createPhoneAudioPlayer: CreateAudioPlayer = (uri) => createAudioPlayer({ uri });
