import { useServices } from '@core/services';
import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

interface Cooldown {
  remainingSec: number;
  startCooldown: (durationSec: number) => void;
}

/** Counts down to a deadline, because timers stop while the athlete is in the mail app. */
export function useCooldown(initialDurationSec: number): Cooldown {
  const { clock } = useServices();
  const [deadlineMs, setDeadlineMs] = useState(
    () => clock.getMonotonicMs() + initialDurationSec * 1000,
  );
  const [remainingSec, setRemainingSec] = useState(initialDurationSec);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(
      () => setRemainingSec(Math.max(0, Math.ceil((deadlineMs - clock.getMonotonicMs()) / 1000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [clock, deadlineMs, isRunning]);

  function startCooldown(durationSec: number): void {
    setDeadlineMs(clock.getMonotonicMs() + durationSec * 1000);
    setRemainingSec(durationSec);
  }

  return { remainingSec, startCooldown };
}
