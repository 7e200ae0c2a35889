import { createStore } from 'zustand';

import type { Clock } from '@/services/clock';

/** Runs at real speed from the instant that it was last set to. */
export class AdjustableClock implements Clock {
  private readonly store = createStore(() => ({ offsetMs: 0 }));

  subscribe = this.store.subscribe;

  getNow(): number {
    return Date.now() + this.store.getState().offsetMs;
  }

  setNow(now: number): void {
    this.store.setState({ offsetMs: now - Date.now() });
  }
}
