import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useEffect, useState, type ReactElement } from 'react';

import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';

const SLOW_SEARCH_DELAY_MS = 1000;
const SLOW_BACKDROP_OPACITY = 0.8;

/** A spinner. The screen behind shows through once the search is slow, so a fast one does not flash it. */
export function PendingSearch(): ReactElement {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_SEARCH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <>
      <XStack
        alignItems="center"
        justifyContent="center"
        gap="md"
        padding="lg"
        backgroundColor="background"
      >
        <Spinner accessibilityLabel="Searching" />
        <Text aria-hidden color="textMuted" flexShrink={1}>
          {isSlow ? 'Still searching…' : 'Searching…'}
        </Text>
      </XStack>
      <View flex={1} backgroundColor="background" opacity={isSlow ? SLOW_BACKDROP_OPACITY : 1} />
    </>
  );
}
