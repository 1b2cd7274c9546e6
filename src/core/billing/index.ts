export type {
  BillingService,
  Entitlement,
  PurchaseOutcome,
  PurchaseProof,
} from './billing-service';
export {
  type BillingPeriod,
  createPlan,
  formatBillingInterval,
  formatPhaseDuration,
  getPeriodDays,
  type Plan,
} from './plan';
