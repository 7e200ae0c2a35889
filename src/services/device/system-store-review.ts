import { isAvailableAsync, requestReview } from 'expo-store-review';

import type { StoreReview } from '../store-review';

export const systemStoreReview: StoreReview = {
  async requestReview() {
    // Without the in-app prompt, the library would leave the app for the store's page.
    if (await isAvailableAsync()) await requestReview();
  },
};
