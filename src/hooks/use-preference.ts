import { useStore } from 'zustand';

import type { Preferences } from '@/lib/session/preference-store';

import { useSession } from './use-session';

/** Like `useState`, but the device keeps the value until sign-out. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferenceStore } = useSession();
  const value = useStore(preferenceStore, (preferences) => preferences[name]);
  return [value, (newValue) => preferenceStore.setState({ [name]: newValue })];
}
