import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { PeopleAvatars } from '@/components/people/people-avatars';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useDateContext } from '@/hooks/use-clock';
import type { UpNextEntry } from '@/lib/api/generated';
import { formatEntryFacts, formatNextStep, listPeopleNotes } from '@/lib/format/up-next';
import { countRemaining, hasEpisodes, hasNewEpisode } from '@/lib/up-next/progress';

const AVATAR_SIZE = 18;
/** More people are only named. */
const MAX_AVATAR_COUNT = 2;

interface EntryProps {
  entry: UpNextEntry;
}

/** The lines below a row's title. */
export function EntryDetails({ entry }: EntryProps): ReactElement {
  const facts = formatEntryFacts(entry, useDateContext());

  return (
    <>
      <Text variant="meta" numberOfLines={2}>
        {formatNextStep(entry)}
      </Text>
      {facts ? (
        <Text variant="meta">
          {hasNewEpisode(entry) && (
            <Text variant="meta" font="semibold" color="accent">
              {'New · '}
            </Text>
          )}
          {facts}
        </Text>
      ) : null}
      {listPeopleNotes(entry).map(({ text, people }) => (
        <XStack key={text} alignItems="center" gap={6}>
          <Text variant="meta" flexShrink={1}>
            {text}
          </Text>
          {people.length <= MAX_AVATAR_COUNT && (
            <PeopleAvatars people={people} size={AVATAR_SIZE} />
          )}
        </XStack>
      ))}
    </>
  );
}

/** Renders nothing unless every viewer has started the show. */
export function EntryProgress({ entry }: EntryProps): ReactElement | null {
  const { releasedCount } = entry;
  const watchedCount = releasedCount - countRemaining(entry);
  if (!hasEpisodes(entry) || watchedCount === 0) return null;
  return (
    <ProgressBar
      value={watchedCount}
      max={releasedCount}
      accessibilityLabel={`Seen ${watchedCount} of ${releasedCount}`}
    />
  );
}
