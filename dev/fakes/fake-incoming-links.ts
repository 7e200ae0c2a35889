import type { IncomingLinks } from '@/services/incoming-links';

/** Delivers URLs on request. One that is opened before the app subscribes is its launch URL. */
export class FakeIncomingLinks implements IncomingLinks {
  private listener: ((url: string) => void) | null = null;
  private launchUrl: string | null = null;

  openUrl(url: string): void {
    if (this.listener) this.listener(url);
    else this.launchUrl = url;
  }

  subscribe(listener: (url: string) => void): () => void {
    this.listener = listener;
    if (this.launchUrl) listener(this.launchUrl);
    this.launchUrl = null;
    return () => {
      this.listener = null;
    };
  }
}
