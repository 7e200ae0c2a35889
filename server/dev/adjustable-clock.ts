import type { Clock } from '../src/lib/clock.js';

/** Runs at real speed from the instant that it was last set to. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  getNow(): number {
    return Date.now() + this.offsetMs;
  }

  setNow(now: number): void {
    this.offsetMs = now - Date.now();
  }
}
