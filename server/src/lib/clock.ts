export interface Clock {
  /** Returns the current instant in epoch milliseconds. */
  getNow(): number;
}

export const systemClock: Clock = { getNow: () => Date.now() };
