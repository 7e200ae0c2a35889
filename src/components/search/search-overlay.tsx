import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { View } from '@tamagui/core';
import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { PopularItemList } from '@/components/items/popular-item-list';
import { Banner } from '@/components/ui/banner';
import { showErrorToast } from '@/lib/toast';

import { SearchResults } from './search-results';

interface SearchOverlayProps {
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

/** Covers its parent with the results for `text`, or with popular items while `text` is blank. */
export function SearchOverlay({ text, onChangeText, onClose }: SearchOverlayProps): ReactElement {
  const trimmedText = text.trim();

  const pasteText = async (): Promise<void> => {
    const clipboardText = await getStringAsync();
    if (clipboardText.trim() === '') showErrorToast('Nothing to paste. Copy a link first.');
    else onChangeText(clipboardText);
  };
  const pasteBanner = (
    <View paddingTop={6}>
      <Banner icon="link" title="Copied a link?" action={{ label: 'Paste', onPress: pasteText }} />
    </View>
  );

  return (
    <View position="absolute" inset={0}>
      {/* The tab bar is hidden, so the lists must clear the bottom inset themselves. */}
      <BottomTabBarHeightContext value={undefined}>
        {trimmedText === '' ? (
          <View flex={1} backgroundColor="background">
            <PopularItemList header={pasteBanner} />
          </View>
        ) : (
          <SearchResults text={trimmedText} onClose={onClose} />
        )}
      </BottomTabBarHeightContext>
    </View>
  );
}
