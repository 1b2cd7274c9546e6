const getTimerNowMs = performance.now.bind(performance);
let stalledMs = 0;

/** Moves both clocks, and so the fake player, while no timer or listener runs. */
export function stallJs(durationMs: number) {
  stalledMs += Math.round(durationMs);
  performance.now = () => getTimerNowMs() + stalledMs;
  jest.setSystemTime(Date.now() + Math.round(durationMs));
}
