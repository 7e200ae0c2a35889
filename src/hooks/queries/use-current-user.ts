import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  type CurrentUser,
  type Person,
  updateCurrentUser,
  type UserUpdate,
} from '@/lib/api/generated';
import { selectCurrentUser, updatePreferences } from '@/lib/session/user-store';
import { setServerUser } from '@/lib/session/user-sync';

import { useSession } from '@/hooks/use-session';

/** Returns the signed-in user, with the preference changes that are still pending applied. */
export function useCurrentUser(): CurrentUser {
  const state = useStore(useSession().userStore);
  return useMemo(() => selectCurrentUser(state), [state]);
}

/** Like `useCurrentUser`, but re-renders only when the result of `selector` changes, compared shallowly. */
export function useUserSelection<Selection>(selector: (user: CurrentUser) => Selection): Selection {
  return useStore(
    useSession().userStore,
    useShallow((state) => selector(selectCurrentUser(state))),
  );
}

/** Returns the signed-in user as lists of people show them. Their email stands in for a missing name. */
export function useCurrentPerson(): Person {
  return useUserSelection(({ id, displayName, email }) => ({
    id,
    displayName: displayName ?? email,
  }));
}

/** Returns a function that changes preferences at once, also offline. */
export function useUpdatePreferences(): (update: Omit<UserUpdate, 'displayName'>) => void {
  const { userStore } = useSession();
  return (update) => updatePreferences(userStore, update);
}

export function useSaveDisplayName(): UseMutationResult<CurrentUser, Error, string> {
  const session = useSession();
  const { client } = session;
  return useMutation({
    mutationFn: async (displayName) =>
      (await updateCurrentUser({ client, body: { displayName } })).data,
    onSuccess: (user) => setServerUser(session, user),
  });
}
