// SCAFFOLD
export function PremiumLock(): null {
  return null;
}
