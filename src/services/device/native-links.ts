import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState } from 'react-native';

import { APP_URL_PREFIX } from '@/lib/runtime/app-link';

import type { IncomingLinks } from '../incoming-links';
import { systemLinks } from './system-links';

/** expo-sharing opens the app with this URL after it has stored a share. */
const SHARE_URL = `${APP_URL_PREFIX}expo-sharing`;

/** Returns the Quick Add link for what another app has shared, once per share. */
function takeShareLink(): string | null {
  const payloads = getSharedPayloads();
  const payload = payloads.find(({ shareType }) => shareType === 'url') ?? payloads[0];
  if (!payload) return null;
  clearSharedPayloads();
  return `${APP_URL_PREFIX}brief?query=${encodeURIComponent(payload.value)}`;
}

/** The links of an installed app: `systemLinks`, and each share as a link to Quick Add. */
export const nativeLinks: IncomingLinks = {
  subscribe(listener) {
    function deliverLinks(url: string | null): void {
      clearInitialURL();
      if (url && url !== SHARE_URL) listener(url);
      const shareLink = takeShareLink();
      if (shareLink) listener(shareLink);
    }

    const unsubscribe = systemLinks.subscribe(deliverLinks);
    // A share that launches the app on Android has no launch URL.
    deliverLinks(null);
    // If a widget or background task started the process, the link that opens its first screen
    // emits no `url` event.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') deliverLinks(getLinkingURL());
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  },
};
