import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { memo, type ReactElement } from 'react';

import { Icon } from '@/components/icons/icon';
import { PosterTile } from '@/components/items/poster-tile';
import { TileTitle } from '@/components/items/tile-title';
import { PeopleAvatars } from '@/components/people/people-avatars';
import { Avatar } from '@/components/ui/avatar';
import { Chip } from '@/components/ui/chip';
import { LabeledGraphic } from '@/components/ui/labeled-graphic';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useListEntry } from '@/hooks/queries/use-my-list';
import { useDateContext } from '@/hooks/use-clock';
import type {
  ItemSummary,
  MyListCreatorEntry,
  MyListEntry,
  MyListItemEntry,
} from '@/lib/api/generated';
import { formatImminentDay } from '@/lib/format/dates';
import { getCurrentRelease } from '@/lib/format/item';
import { formatItemStatus } from '@/lib/format/item-status';
import { formatProgress } from '@/lib/format/progress';
import { formatReleaseDate, getExactDate } from '@/lib/format/releases';
import { formatNames } from '@/lib/format/viewing-groups';

import { formatAnnouncement } from './announcement';

const MAX_AVATAR_COUNT = 3;
const CREATOR_AVATAR_MAX_SIZE = 88;

interface EntryTileProps<Entry> {
  entry: Entry;
  width: number;
}

function ReleaseLabel({ item }: { item: ItemSummary }): ReactElement | null {
  const dateContext = useDateContext();
  if (!item.hasSchedule) return null;

  const release = getCurrentRelease(item, dateContext.today);
  const date = getExactDate(release);
  const imminentDay = date && !release?.foreignRegion && formatImminentDay(date, dateContext.today);
  if (imminentDay) return <Chip tone="amber" label={imminentDay} />;
  return (
    <Text variant="meta" numberOfLines={2} flexShrink={1}>
      {release?.date
        ? formatReleaseDate(release, dateContext, 'weekdayShort')
        : formatItemStatus(item, dateContext)}
    </Text>
  );
}

function ItemTile({ entry, width }: EntryTileProps<MyListItemEntry>): ReactElement {
  const navigation = useNavigation();
  const { item, progress, coViewers } = entry;
  const doneLabel = progress.isFinished ? formatProgress(item.category, progress) : null;

  return (
    <PosterTile
      item={item}
      width={width}
      coverHeight={item.category === 'music' ? width : undefined}
      progress={progress}
      doneLabel={doneLabel ?? undefined}
      badge={
        coViewers.length > 0 && (
          <LabeledGraphic label={`With ${formatNames(coViewers)}`}>
            <PeopleAvatars people={coViewers.slice(0, MAX_AVATAR_COUNT)} size={22} />
          </LabeledGraphic>
        )
      }
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
    >
      <XStack alignItems="center" gap={5}>
        <ReleaseLabel item={item} />
        {entry.isPrivate && (
          <LabeledGraphic label="Private">
            <Icon name="eyeOff" size={14} color="textMuted" />
          </LabeledGraphic>
        )}
      </XStack>
    </PosterTile>
  );
}

function CreatorTile({ entry, width }: EntryTileProps<MyListCreatorEntry>): ReactElement {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const { id, name, imageUrl } = entry.creator;

  return (
    <Pressable
      hasText
      style={{ width, gap: 2 }}
      onPress={() => navigation.navigate('Creator', { creatorId: id })}
    >
      <View alignItems="center" paddingBottom="xs">
        <Avatar
          name={name}
          imageUrl={imageUrl}
          initialCount={2}
          size={Math.min(width, CREATOR_AVATAR_MAX_SIZE)}
        />
      </View>
      <TileTitle tileWidth={width} textAlign="center" numberOfLines={3}>
        {name}
      </TileTitle>
      <Text variant="meta" textAlign="center" numberOfLines={3}>
        {formatAnnouncement(entry, dateContext)}
      </Text>
    </Pressable>
  );
}

export const MyListTile = memo(function MyListTile(
  props: EntryTileProps<MyListEntry>,
): ReactElement {
  const entry = useListEntry(props.entry);
  return entry.targetType === 'item' ? (
    <ItemTile entry={entry} width={props.width} />
  ) : (
    <CreatorTile entry={entry} width={props.width} />
  );
});
