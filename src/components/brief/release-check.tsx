import type { ReactElement } from 'react';

import { CheckButton } from '@/components/ui/check-button';
import { useMarkEpisodes } from '@/hooks/use-mark-episodes';
import { useMarkItem } from '@/hooks/use-mark-item';
import type { BriefRelease } from '@/lib/api/generated';
import { isReleaseDone } from '@/lib/brief/releases';
import { FINISHED_LABELS } from '@/lib/format/progress';
import { formatEpisodeCode } from '@/lib/format/releases';

interface ReleaseCheckProps {
  entry: BriefRelease;
}

/** Marks the release. Several episodes of one day are marked one press at a time. */
export function ReleaseCheck({ entry }: ReleaseCheckProps): ReactElement {
  const { itemId: id, category, title, episodes } = entry;
  const markEpisodes = useMarkEpisodes({ id, title });
  const markItem = useMarkItem({ id, title, category });
  const episode = episodes.find(({ isDone }) => !isDone) ?? episodes.at(-1);
  const subject = episode ? `${title} ${formatEpisodeCode(episode.season, episode.number)}` : title;

  return (
    <CheckButton
      variant="artwork"
      accessibilityLabel={`${FINISHED_LABELS[category]}: ${subject}`}
      isChecked={isReleaseDone(entry)}
      onChange={(isDone) => (episode ? markEpisodes([episode], isDone) : markItem(isDone))}
    />
  );
}
