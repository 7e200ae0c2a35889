export interface IncomingLinks {
  /** Calls `listener` with the URL that launched the app, if any, then with each later one. */
  subscribe(listener: (url: string) => void): () => void;
}
