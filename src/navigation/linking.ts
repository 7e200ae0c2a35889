import {
  getStateFromPath,
  type NavigationContainerRef,
  type PathConfigMap,
  StackActions,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { useRuntime } from '@/hooks/use-runtime';

import type { RootStackParamList } from './types';

/** The path of each screen that a link can open, under `morrow://` or the server's URL. */
const SCREEN_PATHS: PathConfigMap<RootStackParamList> = {
  Tabs: {
    screens: {
      Brief: 'brief',
      UpNext: 'up-next',
      Suggestions: 'for-you',
      CatalogChanges: 'news',
      Together: ':section(household|friends|feed|reading)',
    },
  },
  Calendar: 'calendar',
  Creator: 'creators/:creatorId',
  Item: 'titles/:itemId',
  ReleasePreferences: 'settings/services',
  Settings: 'settings',
  WeeklyBrief: 'weekly-brief',
};

type Navigation = NavigationContainerRef<ReactNavigation.RootParamList>;

/** Ignores a `path` that names no screen. */
function navigateToPath(navigation: Navigation, path: string): void {
  const route = getStateFromPath(path, { screens: SCREEN_PATHS })?.routes[0];
  if (!route) return;

  const currentRoute = navigation.getCurrentRoute();
  if (route.name === 'Tabs') {
    const tab = route.state?.routes[0];
    navigation.dispatch(StackActions.popTo('Tabs', { screen: tab?.name, params: tab?.params }));
  } else if (route.name !== currentRoute?.name || !shallow(route.params, currentRoute.params)) {
    navigation.dispatch(StackActions.push(route.name, route.params));
  }
}

/** Opens each link that reaches the link inbox. `navigation` is null until its navigator is ready. */
export function usePendingLink(navigation: Navigation | null): void {
  const { store } = useRuntime().linkInbox;
  const pendingPath = useStore(store, (state) => state.pendingPath);

  useEffect(() => {
    if (!navigation || pendingPath === null) return;
    store.setState({ pendingPath: null });
    navigateToPath(navigation, pendingPath);
  }, [navigation, pendingPath, store]);
}
