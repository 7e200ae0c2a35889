import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, REGULAR_MIN_WIDTH } from '@/lib/theme/metrics';

import { IconButton } from './icon-button';
import { Text } from './text';

// A longer title, such as a friend's or household's name, would be cut off at the large size.
const MAX_LARGE_TITLE_LENGTH = 22;
const NARROW_MAX_LARGE_TITLE_LENGTH = 14;

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="back" accessibilityLabel="Back" onPress={() => navigation.goBack()} />;
}

interface ScreenHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  /** False on the tab screens. */
  hasBackButton?: boolean;
  /** Buttons after the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  hasBackButton = true,
  children,
}: ScreenHeaderProps): ReactElement {
  const isNarrow = useWindowDimensions().width < REGULAR_MIN_WIDTH;
  const maxLargeLength = isNarrow ? NARROW_MAX_LARGE_TITLE_LENGTH : MAX_LARGE_TITLE_LENGTH;

  return (
    <XStack
      minHeight={60}
      alignItems="center"
      gap="md"
      paddingHorizontal="lg"
      paddingTop="sm"
      paddingBottom="md"
    >
      {hasBackButton && <BackButton />}
      <YStack flex={1}>
        {overline ? (
          <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {overline}
          </Text>
        ) : null}
        <Text
          variant={title.length > maxLargeLength ? 'section' : 'title'}
          role="heading"
          numberOfLines={2}
          // A scaled title would wrap inside a word.
          allowFontScaling={!children || !isNarrow}
        >
          {title}
        </Text>
      </YStack>
      {children ? (
        <XStack alignItems="center" gap="sm">
          {children}
        </XStack>
      ) : null}
    </XStack>
  );
}
