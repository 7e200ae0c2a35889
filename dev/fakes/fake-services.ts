import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTokenStore } from '@/services/token-store';

import { AdjustableClock } from './adjustable-clock';
import { FakeBackgroundTask } from './fake-background-task';
import { FakeBillingGateway } from './fake-billing-gateway';
import { FakeCalendar } from './fake-calendar';
import { FakeCamera } from './fake-camera';
import { fakeDatePicker } from './fake-date-picker';
import { FakeExactAlarms } from './fake-exact-alarms';
import { FakeFilePicker } from './fake-file-picker';
import { FakeFileSharing } from './fake-file-sharing';
import { FakeGeolocation } from './fake-geolocation';
import { FakeIncomingLinks } from './fake-incoming-links';
import { FakeNetwork } from './fake-network';
import { FakePushGateway } from './fake-push-gateway';
import { FakeScreenReader } from './fake-screen-reader';
import { FakeStoreReview } from './fake-store-review';
import { FakeTextSharing } from './fake-text-sharing';
import { FakeWidgets } from './fake-widgets';

/** The stand-ins that the dev entry and the tests share, under their names in AppServices. */
export class FakeServices {
  readonly backgroundTask = new FakeBackgroundTask();
  readonly camera = new FakeCamera();
  readonly clock = new AdjustableClock();
  readonly billingGateway = new FakeBillingGateway(this.clock, AsyncStorage);
  readonly connectivity = new FakeNetwork();
  readonly datePicker = fakeDatePicker;
  readonly deviceCalendar = new FakeCalendar();
  readonly exactAlarms = new FakeExactAlarms();
  readonly filePicker = new FakeFilePicker();
  readonly fileSharing = new FakeFileSharing();
  readonly geolocation = new FakeGeolocation();
  readonly incomingLinks = new FakeIncomingLinks();
  readonly pushGateway = new FakePushGateway(this.clock, AsyncStorage);
  readonly screenReader = new FakeScreenReader();
  readonly storeReview = new FakeStoreReview();
  readonly textSharing = new FakeTextSharing();
  /** Unencrypted, for where there is no keychain. */
  readonly tokenStore = createTokenStore(AsyncStorage);
  readonly widgets = new FakeWidgets();
}
