// SCAFFOLD: replaces expo-audio in every iOS and Android Jest test.
export function createAudioPlayer(): never {
  throw new Error('createAudioPlayer is not implemented');
}
