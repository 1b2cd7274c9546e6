export { SafetyNoticeGate } from './components/safety-notice-gate';
export { SafetyNoticeScreen } from './screens/safety-notice-screen';
