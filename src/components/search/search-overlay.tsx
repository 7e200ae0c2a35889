import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { View } from 'tamagui';

import { Banner } from '@/components/ui/banner';
import { useColors } from '@/hooks/use-colors';
import { showErrorToast } from '@/lib/toast';

import { SearchResults } from './search-results';

const BACKDROP_OPACITY = 0.85;

interface SearchOverlayProps {
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

/** Covers its parent, whose content stays dimly visible until there is an answer. */
export function SearchOverlay({ text, onChangeText, onClose }: SearchOverlayProps): ReactElement {
  const colors = useColors();
  const trimmedText = text.trim();

  const pasteText = async (): Promise<void> => {
    const clipboardText = await getStringAsync();
    if (clipboardText.trim() === '') showErrorToast('Nothing to paste. Copy a link first.');
    else onChangeText(clipboardText);
  };

  return (
    <View position="absolute" inset={0}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.background, opacity: BACKDROP_OPACITY },
        ]}
      />
      {trimmedText === '' ? (
        <View paddingHorizontal="lg" paddingTop={6} paddingBottom="md" backgroundColor="background">
          <Banner
            icon="link"
            title="Copied a link?"
            action={{ label: 'Paste', onPress: pasteText }}
          />
        </View>
      ) : (
        // The tab bar is hidden, so the list must clear the bottom inset itself.
        <BottomTabBarHeightContext value={undefined}>
          <SearchResults text={trimmedText} />
        </BottomTabBarHeightContext>
      )}
    </View>
  );
}
