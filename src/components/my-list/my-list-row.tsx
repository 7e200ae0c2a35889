import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { CreatorRow } from '@/components/items/creator-row';
import { DayCount } from '@/components/items/day-count';
import { ItemRow } from '@/components/items/item-row';
import { Chip } from '@/components/ui/chip';
import { MetaLine } from '@/components/ui/meta-line';
import { Text } from '@/components/ui/text';
import { useListEntry } from '@/hooks/queries/use-my-list';
import { useDateContext } from '@/hooks/use-clock';
import type { MyListCreatorEntry, MyListEntry, MyListItemEntry } from '@/lib/api/generated';
import { formatItemStatus } from '@/lib/format/item-status';
import { formatEpisodeCode, formatReleaseNameAndTime } from '@/lib/format/releases';
import { getCurrentRelease } from '@/lib/format/item';

import { formatAnnouncement } from './announcement';
import { EntryChips } from './entry-chips';
import { MarkNextButton } from './mark-next-button';

interface EntryRowProps<Entry> {
  entry: Entry;
}

function ScheduleLines({
  entry: { item, progress },
}: EntryRowProps<MyListItemEntry>): ReactElement {
  const dateContext = useDateContext();
  const { airedCount, watchedCount, nextEpisode } = progress;
  const upNextText =
    nextEpisode && `Up next: ${formatEpisodeCode(nextEpisode.season, nextEpisode.number)}`;
  const release = getCurrentRelease(item, dateContext.today);
  const isNextEpisodeToday =
    release?.date === dateContext.today &&
    release.season === nextEpisode?.season &&
    release.episodeNumber === nextEpisode.number;

  if (isNextEpisodeToday) {
    // An episode can be marked before it airs, when the show still counts as caught up.
    const isCaughtUp = watchedCount === airedCount;
    const text = isCaughtUp ? formatReleaseNameAndTime(release, dateContext) : upNextText;
    return <MetaLine chip={<Chip tone="amber" label="Today" />} text={text} />;
  }
  return (
    <>
      {item.hasSchedule && <MetaLine text={formatItemStatus(item, dateContext)} />}
      {upNextText ? (
        <Text variant="meta" font="semibold" color="text">
          {upNextText}
        </Text>
      ) : null}
    </>
  );
}

function ItemEntryRow({ entry }: EntryRowProps<MyListItemEntry>): ReactElement {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const { item, progress } = entry;
  const hasUnwatchedEpisodes =
    progress.nextEpisode !== null || progress.watchedCount < progress.airedCount;

  return (
    <ItemRow
      item={item}
      accessory={
        !hasUnwatchedEpisodes && <DayCount release={getCurrentRelease(item, dateContext.today)} />
      }
      control={hasUnwatchedEpisodes && <MarkNextButton entry={entry} />}
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
    >
      {item.category !== 'tv' && item.subtitle ? <MetaLine text={item.subtitle} /> : null}
      <ScheduleLines entry={entry} />
      <EntryChips entry={entry} />
    </ItemRow>
  );
}

function CreatorEntryRow({ entry }: EntryRowProps<MyListCreatorEntry>): ReactElement {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const { creator, nextItem } = entry;

  return (
    <CreatorRow
      creator={creator}
      hasBadge={false}
      accessory={nextItem && <DayCount release={nextItem.nextRelease} />}
      onPress={() => navigation.navigate('Creator', { creatorId: creator.id })}
    >
      <MetaLine text={formatAnnouncement(entry, dateContext)} />
      <EntryChips entry={entry} />
    </CreatorRow>
  );
}

export const MyListRow = memo(function MyListRow(props: EntryRowProps<MyListEntry>): ReactElement {
  const entry = useListEntry(props.entry);
  return entry.targetType === 'item' ? (
    <ItemEntryRow entry={entry} />
  ) : (
    <CreatorEntryRow entry={entry} />
  );
});
