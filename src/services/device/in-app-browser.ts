import { openBrowserAsync } from 'expo-web-browser';

import type { Browser } from '../browser';

export const inAppBrowser: Browser = {
  async openUrl(url) {
    await openBrowserAsync(url);
  },
};
