import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { Browser } from '../browser';

export const systemBrowser: Browser = {
  async openUrl(url) {
    await openBrowserAsync(url);
  },
  async openExternalUrl(url) {
    await Linking.openURL(url);
  },
};
