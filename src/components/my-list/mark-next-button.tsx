import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useMarkEpisodes } from '@/hooks/use-mark-episodes';
import { useSession } from '@/hooks/use-session';
import type { MyListItemEntry } from '@/lib/api/generated';
import { formatEpisodeCode } from '@/lib/format/releases';
import { getItemQuery } from '@/lib/offline/queries';

interface MarkNextButtonProps {
  entry: MyListItemEntry;
}

/** Disabled while the next episode is unknown, which follows a mark on a show that is not cached. */
export function MarkNextButton({ entry: { item, progress } }: MarkNextButtonProps): ReactElement {
  const { client, queryClient } = useSession();
  const markEpisodes = useMarkEpisodes(item);
  const { nextEpisode } = progress;
  const episodeName = nextEpisode
    ? formatEpisodeCode(nextEpisode.season, nextEpisode.number)
    : 'the next episode';

  const markNextEpisode = (): void => {
    if (nextEpisode) markEpisodes([nextEpisode], true);
    // A cached show is refreshed once its row differs, so only a missing one is fetched here.
    void queryClient.prefetchQuery({ ...getItemQuery(client, item.id), staleTime: 'static' });
  };

  return (
    <IconButton
      icon="check"
      size={34}
      color="textMuted"
      accessibilityLabel={`Mark ${episodeName} of ${item.title} as watched`}
      isDisabled={!nextEpisode}
      onPress={markNextEpisode}
    />
  );
}
