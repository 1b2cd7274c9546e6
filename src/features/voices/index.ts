export { EncouragementRow } from './components/encouragement-row';
export { VoiceFallbackNotice } from './components/voice-fallback-notice';
export { VoiceRow } from './components/voice-row';
export { useActiveVoice } from './hooks/use-active-voice';
export { VoicePickerScreen } from './screens/voice-picker-screen';
export { fetchVoice } from './voice-queries';
