/** Awaits no timer when `latencyMs` is 0, so a test with fake timers need not advance them. */
export async function simulateLatency(latencyMs: number): Promise<void> {
  if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
}
