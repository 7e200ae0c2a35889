export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Calls `listener` when the time may have jumped past a pending timer. */
  subscribe(listener: () => void): () => void;
}
