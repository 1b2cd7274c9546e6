import type { AudioPlayer } from 'expo-audio';

// SCAFFOLD
export type CreateAudioPlayer = (uri: string) => AudioPlayer;
