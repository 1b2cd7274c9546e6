export { PremiumLock } from './components/premium-lock';
export { SubscriptionSection } from './components/subscription-section';
export { SubscriptionSync } from './components/subscription-sync';
export { PaywallScreen } from './screens/paywall-screen';
