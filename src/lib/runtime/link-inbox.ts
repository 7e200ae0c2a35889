import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { AppServices } from '@/services/app-services';

export const APP_URL_PREFIX = 'morrow://';

const SIGN_IN_PATH_PATTERN = /^sign-in\/?(?:\?([^#]*))?(?:#.*)?$/;

interface LinkState {
  /** The token of a sign-in link that has been opened and not yet exchanged or dismissed. */
  signInToken: string | null;
  /** The last token exchanged. Android redelivers its link when it restores the app's task. */
  usedSignInToken: string | null;
  /** The path of a link that waits for a signed-in navigator, such as `titles/<id>`. */
  pendingPath: string | null;
}

export interface LinkInbox {
  store: StoreApi<LinkState>;
  dispose(): void;
}

/** Returns what follows the app's scheme or `serverUrl` in `url`; null for any other URL. */
function getLinkPath(url: string, serverUrl: string): string | null {
  const prefix = [APP_URL_PREFIX, `${serverUrl}/`].find((candidate) => url.startsWith(candidate));
  return prefix ? url.slice(prefix.length).replace(/^\/+/, '') : null;
}

/**
 * Holds incoming links until a screen takes them. `pendingPath` is persisted, because the system
 * may end the process while the user fetches the sign-in email.
 */
export function createLinkInbox({ incomingLinks, serverUrl, storage }: AppServices): LinkInbox {
  const store = createStore<LinkState>()(
    persist((): LinkState => ({ signInToken: null, usedSignInToken: null, pendingPath: null }), {
      name: 'links',
      storage: createJSONStorage(() => storage),
      partialize: ({ usedSignInToken, pendingPath }) => ({ usedSignInToken, pendingPath }),
      skipHydration: true,
    }),
  );
  const hydration = store.persist.rehydrate();

  async function receiveUrl(url: string): Promise<void> {
    const path = getLinkPath(url, serverUrl);
    if (!path) return;
    await hydration;
    const signInMatch = SIGN_IN_PATH_PATTERN.exec(path);
    if (signInMatch)
      store.setState({ signInToken: new URLSearchParams(signInMatch[1]).get('token') });
    else store.setState({ pendingPath: path });
  }

  return { store, dispose: incomingLinks.subscribe(receiveUrl) };
}
