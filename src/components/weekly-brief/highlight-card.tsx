import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { ReleaseLines } from '@/components/items/release-lines';
import { Chip } from '@/components/ui/chip';
import { Cover, THUMBNAIL_WIDTH } from '@/components/ui/cover';
import { Panel } from '@/components/ui/panel';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-clock';
import { useHasLargeText } from '@/hooks/use-layout';
import type { BriefEntry } from '@/lib/api/generated';
import { formatDayDistance, formatImminentDay } from '@/lib/format/dates';

const COVER_WIDTH = 104;

interface HighlightCardProps {
  entry: BriefEntry;
}

export function HighlightCard({ entry }: HighlightCardProps): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const coverWidth = hasLargeText ? THUMBNAIL_WIDTH : COVER_WIDTH;

  return (
    <Pressable hasText onPress={() => navigate('Item', { itemId: entry.itemId })}>
      <Panel flexDirection="row" alignItems="center" gap="lg">
        <Cover url={entry.coverUrl} category={entry.category} width={coverWidth} />
        <YStack flex={1} gap="xs">
          <Text variant="label" color="accent">
            Don’t miss
          </Text>
          <Text variant={hasLargeText ? 'rowTitle' : 'section'} font="extrabold" numberOfLines={3}>
            {entry.title}
          </Text>
          <ReleaseLines item={entry} release={entry} />
          {entry.date ? (
            <XStack paddingTop="xs">
              <Chip
                tone={formatImminentDay(entry.date, today) ? 'amber' : 'neutral'}
                label={formatDayDistance(entry.date, today)}
              />
            </XStack>
          ) : null}
        </YStack>
      </Panel>
    </Pressable>
  );
}
