import type { AxiosAdapter } from 'axios';

import type { BackgroundTask } from './background-task';
import type { BillingGateway } from './billing-gateway';
import type { Browser } from './browser';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DatePicker } from './date-picker';
import type { DeviceCalendar } from './device-calendar';
import type { DeviceLocale } from './device-locale';
import type { ErrorReporter } from './error-reporter';
import type { ExactAlarms } from './exact-alarms';
import type { FilePicker } from './file-picker';
import type { FileSharing } from './file-sharing';
import type { Geolocation } from './geolocation';
import type { IncomingLinks } from './incoming-links';
import type { KeyValueStorage } from './key-value-storage';
import type { PushGateway } from './push-gateway';
import type { ScreenReader } from './screen-reader';
import type { SheetTextInput } from './sheet-text-input';
import type { StoreReview } from './store-review';
import type { SystemTheme } from './system-theme';
import type { TextSharing } from './text-sharing';
import type { TokenStore } from './token-store';
import type { Widgets } from './widgets';

/** Everything that the app needs from outside itself. Each entry point hands in its own. */
export interface AppServices {
  /** The origin of the API and the website, without a trailing slash. */
  serverUrl: string;
  appVersion: string;
  backgroundTask: BackgroundTask;
  billingGateway: BillingGateway;
  browser: Browser;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  datePicker: DatePicker;
  deviceCalendar: DeviceCalendar;
  deviceLocale: DeviceLocale;
  errorReporter: ErrorReporter;
  exactAlarms: ExactAlarms;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  geolocation: Geolocation;
  httpAdapter: AxiosAdapter;
  incomingLinks: IncomingLinks;
  pushGateway: PushGateway;
  screenReader: ScreenReader;
  SheetTextInput: SheetTextInput;
  storage: KeyValueStorage;
  storeReview: StoreReview;
  systemTheme: SystemTheme;
  textSharing: TextSharing;
  tokenStore: TokenStore;
  widgets: Widgets;
}
