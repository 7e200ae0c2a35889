import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { Browser } from '../browser';

export const inAppBrowser: Browser = {
  async openUrl(url) {
    await openBrowserAsync(url);
  },
  async openExternalUrl(url) {
    await openURL(url);
  },
};
