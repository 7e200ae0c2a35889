import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SessionManager } from '@/lib/session/session-manager';
import type { AppServices } from '@/services/app-services';

import { parseAppLink } from './app-link';

export interface SignInLink {
  token: string;
  /** `unconfirmed` means that it would end a current session, so the user decides. */
  status: 'unconfirmed' | 'redeeming' | 'failed';
  error?: unknown;
}

export interface InviteLink {
  token: string;
  /** True if it was opened while signed out, where signing in is the confirmation. */
  isConfirmed: boolean;
  /** Epoch milliseconds. Distinguishes two openings of one link. */
  receivedAt: number;
}

interface LinkState {
  signInLink: SignInLink | null;
  /** The last token redeemed. Android redelivers its link when it restores the app's task. */
  redeemedToken: string | null;
  /** A link that waits for the signed-in navigator, such as `titles/<id>`. */
  pendingPath: string | null;
  /** Kept until it is redeemed or dismissed. */
  inviteLink: InviteLink | null;
}

export interface LinkInbox {
  store: StoreApi<LinkState>;
  /** Opens the screen that `path` names, as soon as a user is signed in. */
  openPath(path: string): Promise<void>;
  redeemSignInLink(token: string): Promise<void>;
  dismissSignInLink(): void;
  openInvite(token: string): Promise<void>;
  dismissInvite(): void;
  dispose(): void;
}

/**
 * Holds incoming links until a screen can take them. `pendingPath` and `inviteLink` are persisted,
 * because the system may end the process while the user fetches the sign-in email.
 */
export function createLinkInbox(
  { clock, incomingLinks, serverUrl, storage }: AppServices,
  sessionManager: SessionManager,
): LinkInbox {
  const store = createStore<LinkState>()(
    persist(
      (): LinkState => ({
        signInLink: null,
        redeemedToken: null,
        pendingPath: null,
        inviteLink: null,
      }),
      {
        name: 'links',
        storage: createJSONStorage(() => storage),
        partialize: ({ signInLink: _signInLink, ...persistedState }) => persistedState,
        skipHydration: true,
      },
    ),
  );
  const hydration = store.persist.rehydrate();

  async function openPath(path: string): Promise<void> {
    await hydration;
    store.setState({ pendingPath: path });
  }

  function storeInvite(token: string, isConfirmed: boolean): void {
    store.setState({ inviteLink: { token, isConfirmed, receivedAt: clock.getNow() } });
  }

  async function openInvite(token: string): Promise<void> {
    await hydration;
    storeInvite(token, (await sessionManager.getSession()) === null);
  }

  async function redeemSignInLink(token: string): Promise<void> {
    store.setState({ signInLink: { token, status: 'redeeming' } });
    // Synchronous, so that the new session's first render does not offer the link again.
    const unsubscribe = sessionManager.store.subscribe(({ session }) => {
      if (session) store.setState({ signInLink: null, redeemedToken: token });
    });
    try {
      await sessionManager.signIn(token);
    } catch (error) {
      store.setState({ signInLink: { token, status: 'failed', error } });
    } finally {
      unsubscribe();
    }
  }

  /** Anyone can request a sign-in link for an address, so an invite in it is never confirmed. */
  function storeReturnLink(returnTo: string): void {
    const link = parseAppLink(serverUrl + returnTo, serverUrl);
    if (link?.kind === 'invite') storeInvite(link.token, false);
    if (link?.kind === 'screen') store.setState({ pendingPath: link.path });
  }

  async function receiveSignInLink(token: string, returnTo?: string): Promise<void> {
    await hydration;
    const session = await sessionManager.getSession();
    const { signInLink, redeemedToken } = store.getState();
    if (signInLink?.status === 'redeeming' || (session && token === redeemedToken)) return;

    if (returnTo) storeReturnLink(returnTo);
    if (session) store.setState({ signInLink: { token, status: 'unconfirmed' } });
    else await redeemSignInLink(token);
  }

  function receiveUrl(url: string): void {
    const link = parseAppLink(url, serverUrl);
    if (link?.kind === 'signIn') void receiveSignInLink(link.token, link.returnTo);
    if (link?.kind === 'invite') void openInvite(link.token);
    if (link?.kind === 'screen') void openPath(link.path);
  }

  return {
    store,
    openPath,
    redeemSignInLink,
    dismissSignInLink: () => store.setState({ signInLink: null }),
    openInvite,
    dismissInvite: () => store.setState({ inviteLink: null }),
    dispose: incomingLinks.subscribe(receiveUrl),
  };
}
