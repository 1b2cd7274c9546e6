// SCAFFOLD
export function SessionRecovery(): null {
  return null;
}
