import { setTimeout } from 'node:timers/promises';

export interface Clock {
  /** Returns the current instant in epoch milliseconds. */
  getNow(): number;
}

export const systemClock: Clock = { getNow: () => Date.now() };

/** Measures and awaits durations. Unlike `Clock`, it is monotonic. */
export interface Timer {
  getElapsedMs(): number;
  sleep(durationMs: number): Promise<void>;
}

export const systemTimer: Timer = {
  getElapsedMs: () => performance.now(),
  sleep: (durationMs) => setTimeout(durationMs),
};
