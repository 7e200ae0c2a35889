import type { ReactElement } from 'react';

import { CheckButton } from '@/components/ui/check-button';
import { useMarkEpisodes } from '@/hooks/use-mark-episodes';
import { useMarkItem } from '@/hooks/use-mark-item';
import type { UpNextEntry } from '@/lib/api/generated';
import { FINISHED_LABELS } from '@/lib/format/progress';
import { formatEpisodeCode } from '@/lib/format/releases';
import { countRemaining, findNextEpisode, hasEpisodes } from '@/lib/up-next/progress';

interface EntryCheckProps {
  entry: UpNextEntry;
  variant?: 'row' | 'artwork';
  /** Called before the mark is queued. */
  onMark: () => void;
}

/** Marks the next episode, or the item, for the entry's viewers. Once checked, it unmarks the last. */
export function EntryCheck({ entry, variant, onMark }: EntryCheckProps): ReactElement {
  const { item, viewers } = entry;
  const markEpisodes = useMarkEpisodes(item, viewers);
  const markItem = useMarkItem(item, viewers);
  const isFinished = countRemaining(entry) === 0;
  const episode = isFinished ? entry.episodes.at(-1) : findNextEpisode(entry);
  const subject = episode
    ? `${formatEpisodeCode(episode.season, episode.number)} of ${item.title}`
    : item.title;

  return (
    <CheckButton
      variant={variant}
      accessibilityLabel={`Mark ${subject} as ${FINISHED_LABELS[item.category].toLowerCase()}`}
      isChecked={isFinished}
      isDisabled={hasEpisodes(entry) && !episode}
      onChange={(isDone) => {
        onMark();
        if (episode) markEpisodes([episode], isDone);
        else markItem(isDone);
      }}
    />
  );
}
