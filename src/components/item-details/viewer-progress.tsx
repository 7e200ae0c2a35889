import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { PersonAvatar } from '@/components/people/person-avatar';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useCurrentPerson } from '@/hooks/queries/use-current-user';
import { useColumnWidth } from '@/hooks/use-layout';
import type { ItemDetails } from '@/lib/api/generated';
import { formatShortName } from '@/lib/format/friends';
import { formatProgress } from '@/lib/format/progress';

// At font scale 1, it fits two people with a short name and "12 of 14" each.
const TWO_PEOPLE_MIN_COLUMN_WIDTH = 320;

interface ViewerProgressProps {
  show: ItemDetails;
}

/** The user's progress through the aired episodes, and that of each co-viewer. */
export function ViewerProgress({ show }: ViewerProgressProps): ReactElement | null {
  const currentPerson = useCurrentPerson();
  const { fontScale } = useWindowDimensions();
  const hasTwoColumns = useColumnWidth() / fontScale >= TWO_PEOPLE_MIN_COLUMN_WIDTH;
  const { airedCount, watchedCount } = show.progress;
  if (airedCount === 0) return null;

  if (show.coViewers.length === 0) {
    return (
      <YStack gap={6} paddingBottom="sm">
        <Text variant="meta" font="semibold" color="text" numberOfLines={1}>
          {formatProgress(show.category, show.progress)}
        </Text>
        <ProgressBar value={watchedCount} max={airedCount} accessibilityLabel="Episodes watched" />
      </YStack>
    );
  }

  const viewers = [
    { person: currentPerson, name: 'You', count: watchedCount },
    ...show.coViewers.map((person) => ({
      person,
      name: formatShortName(person),
      count: show.coViewerWatchedCounts[person.id] ?? 0,
    })),
  ];
  return (
    <XStack flexWrap="wrap" justifyContent="space-between" rowGap="sm" paddingBottom="sm">
      {viewers.map(({ person, name, count }) => (
        <XStack key={person.id} width={hasTwoColumns ? '48%' : '100%'} alignItems="center" gap="sm">
          <PersonAvatar person={person} size={28} />
          <YStack flex={1} gap="xs">
            <XStack gap={5}>
              <Text variant="meta" font="semibold" color="text" numberOfLines={1} flexShrink={1}>
                {name}
              </Text>
              <Text variant="meta" flexShrink={0}>{`${count} of ${airedCount}`}</Text>
            </XStack>
            <ProgressBar
              value={count}
              max={airedCount}
              accessibilityLabel={`Episodes watched: ${name}`}
            />
          </YStack>
        </XStack>
      ))}
    </XStack>
  );
}
