import AsyncStorage from '@react-native-async-storage/async-storage';

import type * as SystemWidgets from '@/services/device/widgets/system-widgets';
import type { Widgets } from '@/services/widgets';

/** Returns widgets that send each timeline to `fakeWidgets` and to the phone's own. */
export function loadDeviceWidgets(fakeWidgets: Widgets): Widgets {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo Go lacks the native modules
  const services: typeof SystemWidgets = require('@/services/device/widgets/system-widgets');
  const systemWidgets = services.createSystemWidgets(AsyncStorage);
  return {
    async setTimeline(entries) {
      await fakeWidgets.setTimeline(entries);
      await systemWidgets.setTimeline(entries);
    },
  };
}
