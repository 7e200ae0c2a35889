import { useCallback, useSyncExternalStore } from 'react';

import type { ThemeName } from '@/lib/api/generated';
import type { Session } from '@/lib/session/session';
import { selectCurrentUser } from '@/lib/session/user-store';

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
