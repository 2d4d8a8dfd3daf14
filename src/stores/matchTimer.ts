// A stopwatch for a match's activeMs.
import type { Clock } from '@/services/services';

export interface MatchTimer {
  getActiveMs(): number;
  start(): void;
  stop(): void;
  /** Stops the timer and sets it to `activeMs`. */
  reset(activeMs: number): void;
}

export function createMatchTimer(clock: Clock): MatchTimer {
  let accumulatedMs = 0;
  let startedAtMs: number | null = null;

  function getActiveMs(): number {
    const runningMs = startedAtMs === null ? 0 : clock.getMonotonicMs() - startedAtMs;
    return Math.round(accumulatedMs + runningMs);
  }

  function reset(activeMs: number): void {
    accumulatedMs = activeMs;
    startedAtMs = null;
  }

  return {
    getActiveMs,
    reset,
    start() {
      startedAtMs ??= clock.getMonotonicMs();
    },
    stop: () => reset(getActiveMs()),
  };
}
