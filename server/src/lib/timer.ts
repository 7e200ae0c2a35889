import { setTimeout } from 'node:timers/promises';

/** Measures and awaits durations. Unlike `Clock`, it is monotonic. */
export interface Timer {
  getElapsedMs(): number;
  sleep(durationMs: number): Promise<void>;
}

export const systemTimer: Timer = {
  getElapsedMs: () => performance.now(),
  sleep: (durationMs) => setTimeout(durationMs),
};
