import { addEventListener, getLinkingURL } from 'expo-linking';

import type { IncomingLinks } from '../incoming-links';

export const systemLinks: IncomingLinks = {
  subscribe(listener) {
    const launchUrl = getLinkingURL();
    if (launchUrl) listener(launchUrl);
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
