export { CreditsScreen } from './screens/credits-screen';
export { MeScreen } from './screens/me-screen';
