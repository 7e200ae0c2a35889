export interface StoreReview {
  /** Asks the system to show its rating prompt. The system decides whether it appears. */
  requestReview(): Promise<void>;
}
