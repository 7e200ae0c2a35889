export interface Connectivity {
  /** Calls `listener` with the current state, then with each change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
