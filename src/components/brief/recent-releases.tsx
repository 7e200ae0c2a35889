import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { PosterRail } from '@/components/items/poster-rail';
import { PosterTile } from '@/components/items/poster-tile';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-clock';
import { useColumnWidth, useHasLargeText } from '@/hooks/use-layout';
import { useNextPageRequest, type Paging } from '@/hooks/use-next-page-request';
import type { BriefRelease } from '@/lib/api/generated';
import { isReleaseDone } from '@/lib/brief/releases';
import { formatTileDetail } from '@/lib/format/brief';
import { FINISHED_LABELS } from '@/lib/format/progress';
import { SPACE } from '@/lib/theme/metrics';

import { ReleaseCard } from './release-card';
import { ReleaseCheck } from './release-check';
import { useEntryHandlers } from './use-entry-handlers';

const CARD_HEIGHT_RATIO = 0.58;
const CARD_MAX_HEIGHT = 220;
const NEXT_CARD_VISIBLE_WIDTH = 20;
const TILE_WIDTH = 88;

interface EntryProps {
  entry: BriefRelease;
}

const TodayCard = memo(function TodayCard({
  entry,
  width,
}: EntryProps & { width: number }): ReactElement {
  // A catalog show is marked through its episodes, which a season announcement does not have.
  const isMarkable =
    entry.category !== 'tv' || entry.type === 'premiere' || entry.episodes.length > 0;

  return (
    <View width={width} flexGrow={1}>
      <ReleaseCard
        entry={entry}
        control={isMarkable && <ReleaseCheck entry={entry} />}
        minHeight={Math.min(Math.round(width * CARD_HEIGHT_RATIO), CARD_MAX_HEIGHT)}
      />
    </View>
  );
});

const ReleaseTile = memo(function ReleaseTile({ entry }: EntryProps): ReactElement {
  const { item, openItem } = useEntryHandlers(entry);
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();

  return (
    <PosterTile
      item={item}
      width={hasLargeText ? undefined : TILE_WIDTH * Math.max(1, fontScale)}
      doneLabel={isReleaseDone(entry) ? FINISHED_LABELS[entry.category] : undefined}
      onPress={openItem}
    >
      <Text variant="meta" numberOfLines={hasLargeText ? 2 : 1}>
        {formatTileDetail(entry)}
      </Text>
    </PosterTile>
  );
});

function getEntryKey(entry: BriefRelease): string {
  return entry.itemId;
}

interface RecentReleasesProps {
  /** Newest first. */
  entries: BriefRelease[];
  paging: Paging;
}

/** Today's releases as backdrop cards, above a rail of the earlier ones. */
export function RecentReleases({ entries, paging }: RecentReleasesProps): ReactElement {
  const today = useToday();
  const requestNextPage = useNextPageRequest(paging);
  const todayEntries = entries.filter(({ date }) => date === today);
  const earlierEntries = entries.filter(({ date }) => date !== today);
  const cardWidth =
    useColumnWidth() - 2 * SPACE.lg - (todayEntries.length > 1 ? NEXT_CARD_VISIBLE_WIDTH : 0);

  return (
    <YStack gap="md">
      {todayEntries.length > 0 && (
        <PosterRail
          items={todayEntries}
          getKey={getEntryKey}
          renderItem={(entry) => <TodayCard entry={entry} width={cardWidth} />}
          snapWidth={cardWidth}
          onEndReached={earlierEntries.length === 0 ? requestNextPage : undefined}
        />
      )}
      {earlierEntries.length > 0 && (
        <PosterRail
          items={earlierEntries}
          getKey={getEntryKey}
          renderItem={(entry) => <ReleaseTile entry={entry} />}
          onEndReached={requestNextPage}
        />
      )}
    </YStack>
  );
}
