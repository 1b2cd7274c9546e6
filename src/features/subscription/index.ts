export { PremiumButton } from './components/premium-button';
export { PremiumLock } from './components/premium-lock';
export { SubscriptionSection } from './components/subscription-section';
export { SubscriptionSync } from './components/subscription-sync';
export { usePremiumGate } from './hooks/use-premium-gate';
export { usePremiumMutation } from './hooks/use-premium-mutation';
export { preloadPremiumStatus } from './hooks/use-premium-status';
export { PaywallScreen } from './screens/paywall-screen';
