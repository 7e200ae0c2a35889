export interface BackgroundTask {
  /** Runs `listener` whenever the system wakes the app, at times that the system chooses. */
  subscribe(listener: () => Promise<void>): () => void;
}
