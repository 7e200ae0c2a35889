import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { ScrollingHeader, type ScrollingHeaderState } from '@/components/ui/scrolling-header';
import { useRuntime } from '@/hooks/use-runtime';
import type { TabParamList } from '@/navigation/types';
import type { TextInputHandle } from '@/services/sheet-text-input';

import { SearchField } from './search-field';
import { SearchOverlay } from './search-overlay';
import { useSearchInput } from './use-search-input';

interface QuickAddLayoutProps {
  routeParams: TabParamList['Brief'];
  /** Focuses the field, without covering `children` until the user types. */
  hasNoFollows: boolean;
  scrollingHeader: ScrollingHeaderState;
  /** Rendered above the field while the search is closed. */
  header: ReactNode;
  children: ReactNode;
}

/** The search field and its results above `children`, which a keystroke does not render again. */
export function QuickAddLayout({
  routeParams,
  hasNoFollows,
  scrollingHeader,
  header,
  children,
}: QuickAddLayoutProps): ReactElement {
  const navigation = useNavigation();
  const search = useSearchInput(routeParams);
  const fieldRef = useRef<TextInputHandle>(null);
  const { linkInbox } = useRuntime();
  // The keyboard would cover the sheet of the invite that brought a new user here.
  const [hasInvite] = useState(() => linkInbox.store.getState().inviteLink !== null);

  useEffect(() => {
    if (hasNoFollows && !hasInvite && navigation.isFocused()) fieldRef.current?.focus();
  }, [hasInvite, hasNoFollows, navigation]);

  const handleFieldFocus = (): void => {
    if (!hasNoFollows) search.setText(search.text);
  };

  return (
    <View flex={1} overflow="hidden">
      <ScrollingHeader state={scrollingHeader} isPinned={search.isOpen}>
        {search.isOpen ? <View height={8} /> : header}
        <SearchField
          ref={fieldRef}
          text={search.text}
          isOpen={search.isOpen}
          onChangeText={search.setText}
          onFocus={handleFieldFocus}
          onClose={search.closeSearch}
        />
      </ScrollingHeader>
      <View flex={1}>
        <View flex={1} aria-hidden={search.isOpen}>
          {children}
        </View>
        {search.isOpen && (
          <SearchOverlay
            text={search.text}
            onChangeText={search.setText}
            onClose={search.closeSearch}
          />
        )}
      </View>
    </View>
  );
}
