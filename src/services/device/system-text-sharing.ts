import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { TextSharing } from '../text-sharing';

export const systemTextSharing: TextSharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  // On Android, expo-sharing accepts only files.
  async shareText(text) {
    await Share.share({ message: text });
  },
};
