// SCAFFOLD
export function SubscriptionSync(): null {
  return null;
}
