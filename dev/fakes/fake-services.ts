import AsyncStorage from '@react-native-async-storage/async-storage';

import { AdjustableClock } from './adjustable-clock';
import { FakeIncomingLinks } from './fake-incoming-links';
import { FakeNetwork } from './fake-network';
import { FakeStoreReview } from './fake-store-review';
import { createFakeTokenStore } from './fake-token-store';

/** The stand-ins that the dev entry and the tests share, under their names in AppServices. */
export class FakeServices {
  readonly clock = new AdjustableClock();
  readonly connectivity = new FakeNetwork();
  readonly incomingLinks = new FakeIncomingLinks();
  readonly storeReview = new FakeStoreReview();
  readonly tokenStore = createFakeTokenStore(AsyncStorage);
}
