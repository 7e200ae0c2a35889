import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useBackHandler } from '@/hooks/use-back-handler';
import { useTabBarStyle } from '@/hooks/use-tab-bar-style';
import { MAX_SEARCH_QUERY_LENGTH } from '@/lib/api/generated/constants.gen';

interface SearchInput {
  text: string;
  isOpen: boolean;
  /** Also opens the search. */
  setText: (text: string) => void;
  closeSearch: () => void;
}

/** Holds Quick Add's text. Each new `routeParams` object with a `query` opens the search with it. */
export function useSearchInput(routeParams: { query?: string } | undefined): SearchInput {
  const [text, setText] = useState<string | null>(null);
  const [appliedParams, setAppliedParams] = useState<typeof routeParams>();
  const isFocused = useIsFocused();
  const isOpen = text !== null;

  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    if (routeParams?.query !== undefined) setText(routeParams.query);
  }

  const closeSearch = (): void => {
    Keyboard.dismiss();
    setText(null);
  };
  useBackHandler(isOpen && isFocused, closeSearch);

  const navigation = useNavigation();
  const tabBarStyle = useTabBarStyle(isOpen);
  useLayoutEffect(() => navigation.setOptions({ tabBarStyle }), [navigation, tabBarStyle]);

  // Shared and pasted text bypasses a text field's maxLength.
  return { text: text?.slice(0, MAX_SEARCH_QUERY_LENGTH) ?? '', isOpen, setText, closeSearch };
}
