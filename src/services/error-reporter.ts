export interface ErrorReporter {
  reportError(error: unknown): void;
  setUserId(userId: string | null): void;
}
