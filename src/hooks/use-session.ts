import { createContext, use, useCallback, useSyncExternalStore } from 'react';

import type { ApiClient } from '@/lib/api/api-client';
import type { ThemeName } from '@/lib/api/generated';
import type { Session } from '@/lib/session/session';
import { selectCurrentUser } from '@/lib/session/user-store';

export const CurrentSessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(CurrentSessionContext);
  if (!session) throw new Error('useSession was called outside CurrentSessionContext');
  return session;
}

export function useApiClient(): ApiClient {
  return useSession().client;
}

/** Returns the Appearance setting of the user of `session`; dark when nobody is signed in. */
export function useSessionTheme(session: Session | null): ThemeName {
  const subscribe = useCallback(
    (listener: () => void) => session?.userStore.subscribe(listener) ?? (() => undefined),
    [session],
  );
  return useSyncExternalStore(subscribe, () =>
    session ? selectCurrentUser(session.userStore.getState()).theme : 'dark',
  );
}
