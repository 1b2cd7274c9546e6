// SCAFFOLD
export interface BillingService {
  getEntitlement: () => Promise<{ premium: boolean }>;
}
