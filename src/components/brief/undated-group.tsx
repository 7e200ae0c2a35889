import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon } from '@/components/icons/icon';
import { Cover } from '@/components/ui/cover';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-layout';
import type { BriefEntry } from '@/lib/api/generated';
import { UNDATED_LABEL } from '@/lib/format/releases';
import { formatCount } from '@/lib/format/text';

const PREVIEW_COUNT = 4;
const PREVIEW_COVER_WIDTH = 32;

interface UndatedGroupProps {
  entries: BriefEntry[];
  /** Includes the entries of pages that are not loaded. */
  totalCount: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** The row that shows or hides the titles without a date. */
export function UndatedGroup({
  entries,
  totalCount,
  isExpanded,
  onChange,
}: UndatedGroupProps): ReactElement {
  const hasPreview = !useHasLargeText() && !isExpanded;
  const hasUnavailable = entries.some(({ availability }) => availability === 'unavailable');

  return (
    <Pressable hasText aria-expanded={isExpanded} onPress={() => onChange(!isExpanded)}>
      <XStack
        minHeight={68}
        alignItems="center"
        gap="xs"
        paddingHorizontal={14}
        paddingVertical={10}
        borderRadius="lg"
        backgroundColor="surface"
      >
        <YStack flex={1} gap={2}>
          <Text variant="rowTitle">{hasUnavailable ? 'No date for you yet' : UNDATED_LABEL}</Text>
          <Text variant="meta">{formatCount(totalCount, 'title')}</Text>
        </YStack>
        {hasPreview &&
          entries
            .slice(0, PREVIEW_COUNT)
            .map(({ itemId, coverUrl, category }) => (
              <Cover key={itemId} url={coverUrl} category={category} width={PREVIEW_COVER_WIDTH} />
            ))}
        <View marginLeft="sm" rotate={isExpanded ? '180deg' : '0deg'}>
          <Icon name="chevronDown" size={16} color="textMuted" />
        </View>
      </XStack>
    </Pressable>
  );
}
