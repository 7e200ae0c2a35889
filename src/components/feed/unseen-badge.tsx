import type { ReactElement, ReactNode } from 'react';
import { View } from 'tamagui';

import { Text } from '@/components/ui/text';

// A wider badge would cover the icon of its button.
const MAX_DISPLAYED_COUNT = 9;
const BADGE_SIZE = 18;

function formatUnseenCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** Returns the accessibility label of a button inside an `UnseenBadge`. */
export function formatBadgeLabel(label: string, count: number): string {
  return count > 0 ? `${label}, ${formatUnseenCount(count)} new` : label;
}

interface UnseenBadgeProps {
  count: number;
  children: ReactNode;
}

/** Draws a positive `count` over the top right corner of `children`. */
export function UnseenBadge({ count, children }: UnseenBadgeProps): ReactElement {
  return (
    <View position="relative">
      {children}
      {count > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          position="absolute"
          top={-4}
          right={-4}
          minWidth={BADGE_SIZE}
          height={BADGE_SIZE}
          alignItems="center"
          justifyContent="center"
          paddingHorizontal={5}
          borderRadius="full"
          backgroundColor="accent"
        >
          <Text variant="chip" color="onAccent" allowFontScaling={false}>
            {formatUnseenCount(count)}
          </Text>
        </View>
      )}
    </View>
  );
}
