// SCAFFOLD
export function VoiceRow(): null {
  return null;
}
