export { AccountSection } from './components/account-section';
export { LegalLinks } from './components/legal-links';
export { SignInScreen } from './screens/sign-in-screen';
