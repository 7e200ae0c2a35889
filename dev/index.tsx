import { registerRootComponent } from 'expo';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

import { App } from '@/app';
import { APP_URL_PREFIX } from '@/lib/runtime/app-link';
import { createAppRuntime } from '@/lib/runtime/app-runtime';
import { nativeLinks } from '@/services/device/native-links';
import { systemLinks } from '@/services/device/system-links';

import { addClickTimestamps } from './browser-events';
import { simulateFontScale } from './browser-font-scale';
import { addBrowserStyles } from './browser-styles';
import { DevControls } from './dev-controls';
import { createDevServices, isDevelopmentBuild } from './dev-services';
import { FakeServices } from './fakes/fake-services';
import { DevMenu } from './menu/dev-menu';

const CLOCK_POLL_INTERVAL_MS = 5000;

if (Platform.OS === 'web') {
  const storedFontScale = localStorage.getItem('fontScale');
  if (storedFontScale) simulateFontScale(Number(storedFontScale));
  addBrowserStyles();
  addClickTimestamps();
}

const fakes = new FakeServices();
const runtime = createAppRuntime(createDevServices(fakes));
const devControls = new DevControls(runtime, fakes);

const deviceLinks = isDevelopmentBuild ? nativeLinks : systemLinks;
// Expo Go and the browser put their own address where an installed app has its scheme.
deviceLinks.subscribe((url) =>
  fakes.incomingLinks.openUrl(url.replace(createURL('/'), APP_URL_PREFIX)),
);

function pollServerClock(): void {
  devControls.synchronizeClock().catch((error) => console.info(`GET /dev/clock failed: ${error}`));
}
pollServerClock();
setInterval(pollServerClock, CLOCK_POLL_INTERVAL_MS);

// For the browser tests and the debugger's console.
Object.assign(globalThis, { devControls });

registerRootComponent(() => (
  <DevMenu controls={devControls}>
    <App runtime={runtime} />
  </DevMenu>
));
