export { VoiceRow } from './components/voice-row';
export { VoicePickerScreen } from './screens/voice-picker-screen';
