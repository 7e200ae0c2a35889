import type { StoreReview } from '@/services/store-review';

export class FakeStoreReview implements StoreReview {
  requestCount = 0;

  async requestReview(): Promise<void> {
    this.requestCount += 1;
  }
}
