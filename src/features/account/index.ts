export { AccountSection } from './components/account-section';
export { LegalLinks } from './components/legal-links';
export type { Account } from './domain';
export { useAccount } from './hooks/use-account';
export { useAccountRequest } from './hooks/use-account-request';
export { SignInScreen } from './screens/sign-in-screen';
