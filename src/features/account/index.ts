export { AccountSection } from './components/account-section';
export { SignInScreen } from './screens/sign-in-screen';
