import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TogetherSection } from '@/navigation/types';

/** Returns a function that shows `section` of the Together tab, from any screen. */
export function useOpenTogether(): (section: TogetherSection) => void {
  const navigation = useNavigation();
  return useCallback(
    (section) =>
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Together', params: { section } })),
    [navigation],
  );
}
