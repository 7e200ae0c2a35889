import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/icons/icon';
import { Chip } from '@/components/ui/chip';
import { IconCircle } from '@/components/ui/icon-circle';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-clock';
import { useHasLargeText } from '@/hooks/use-layout';
import { countDaysUntil, formatImminentDay } from '@/lib/format/dates';
import type { TimelineEntry } from '@/lib/format/timeline';

const ICONS: Record<TimelineEntry['type'], IconName> = {
  episode: 'tv',
  special: 'tv',
  season: 'tv',
  premiere: 'calendar',
  theatrical: 'movie',
  digital: 'shop',
  streaming: 'tv',
  television: 'tv',
  publication: 'book',
  album: 'music',
  early_access: 'clock',
  game: 'game',
  event: 'microphone',
  sale: 'event',
};

const PAST_LABELS: Partial<Record<TimelineEntry['type'], string>> = { sale: 'Open', event: 'Over' };

interface TimelineStatusProps {
  entry: TimelineEntry;
}

function TimelineStatus({
  entry: { type, state, date },
}: TimelineStatusProps): ReactElement | null {
  const today = useToday();
  const hasLargeText = useHasLargeText();
  if (state === 'past') return <Text variant="meta">{PAST_LABELS[type] ?? 'Out'}</Text>;
  if (state === 'withdrawn' || date === null) return null;

  const imminentDay = formatImminentDay(date, today);
  if (imminentDay) return <Chip tone="amber" label={imminentDay} />;
  const dayCount = countDaysUntil(date, today);
  if (hasLargeText) return <Chip label={`${dayCount} days`} />;
  return (
    <YStack alignItems="flex-end">
      <Text variant="title">{dayCount}</Text>
      <Text variant="meta">days</Text>
    </YStack>
  );
}

interface ReleaseTimelineProps {
  entries: TimelineEntry[];
}

/** The dates of an item, with the next one in the accent color. */
export function ReleaseTimeline({ entries }: ReleaseTimelineProps): ReactElement | null {
  const hasLargeText = useHasLargeText();
  if (entries.length === 0) return null;

  const nextEntry = entries.find(({ state }) => state === 'awaited');
  return (
    <Panel gap="lg" padding={14}>
      {entries.map((entry, index) => (
        <View key={index} accessible>
          <XStack alignItems={hasLargeText ? 'flex-start' : 'center'} gap="md">
            <IconCircle
              icon={ICONS[entry.type]}
              {...(entry === nextEntry && { color: 'onAccent', fill: 'accent' })}
            />
            <YStack flex={1} gap={2}>
              <Text variant="rowTitle">{entry.label}</Text>
              <Text variant="meta">{entry.detail}</Text>
              {hasLargeText && (
                <XStack>
                  <TimelineStatus entry={entry} />
                </XStack>
              )}
            </YStack>
            {!hasLargeText && <TimelineStatus entry={entry} />}
          </XStack>
        </View>
      ))}
    </Panel>
  );
}
