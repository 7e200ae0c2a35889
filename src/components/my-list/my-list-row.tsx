import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { CreatorRow } from '@/components/items/creator-row';
import { DayCount } from '@/components/items/day-count';
import { ItemRow } from '@/components/items/item-row';
import { Chip } from '@/components/ui/chip';
import { MetaLine } from '@/components/ui/meta-line';
import { useDateContext } from '@/hooks/use-date-context';
import { useListEntry } from '@/hooks/use-my-list';
import type { MyListCreatorEntry, MyListEntry, MyListItemEntry } from '@/lib/api/generated';
import {
  formatEpisodeCode,
  formatItemStatus,
  formatReleaseDate,
  formatReleaseNameAndTime,
} from '@/lib/format/releases';
import { joinDetails } from '@/lib/format/text';
import { getCurrentRelease } from '@/lib/format/title';

import { EntryChips } from './entry-chips';
import { MarkNextButton } from './mark-next-button';

interface EntryRowProps<Entry> {
  entry: Entry;
}

function NextEpisodeLine({ entry }: EntryRowProps<MyListItemEntry>): ReactElement | null {
  const dateContext = useDateContext();
  const { airedCount, watchedCount, nextEpisode } = entry.progress;
  if (!nextEpisode) return null;

  const { today } = dateContext;
  const { season, number } = nextEpisode;
  const release = getCurrentRelease(entry.item, today);
  const isToday =
    release?.date === today && release.season === season && release.episodeNumber === number;
  // An episode can be marked before it airs, when the show still counts as caught up.
  const text =
    isToday && watchedCount === airedCount
      ? formatReleaseNameAndTime(release, dateContext)
      : `Up next: ${formatEpisodeCode(season, number)}`;
  return <MetaLine chip={isToday && <Chip tone="amber" label="Today" />} text={text} />;
}

function ItemEntryRow({ entry }: EntryRowProps<MyListItemEntry>): ReactElement {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const { item, progress } = entry;
  const { nextEpisode } = progress;
  const hasUnwatchedEpisodes = nextEpisode !== null || progress.watchedCount < progress.airedCount;
  // In mid-season, the status would name a second next episode beside the one to watch.
  const hasStatusLine = item.hasSchedule && !(nextEpisode && item.status === 'out_now');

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
      <NextEpisodeLine entry={entry} />
      {hasStatusLine && <MetaLine text={formatItemStatus(item, dateContext)} />}
      <EntryChips entry={entry} />
    </ItemRow>
  );
}

function CreatorEntryRow({ entry }: EntryRowProps<MyListCreatorEntry>): ReactElement {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const { creator, nextItem } = entry;
  const announcement = nextItem?.nextRelease
    ? joinDetails(formatReleaseDate(nextItem.nextRelease, dateContext), nextItem.title)
    : 'Nothing announced';

  return (
    <CreatorRow
      creator={creator}
      onPress={() => navigation.navigate('Creator', { creatorId: creator.id })}
    >
      <MetaLine text={announcement} />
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
