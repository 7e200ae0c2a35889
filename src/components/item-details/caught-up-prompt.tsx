import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useMarkAiredEpisodes } from '@/hooks/use-mark-episodes';
import type { ItemDetails } from '@/lib/api/generated';

interface CaughtUpPromptProps {
  item: ItemDetails;
}

/** Offered on a followed show that has aired and had no marks when the page opened. */
export function CaughtUpPrompt({ item }: CaughtUpPromptProps): ReactElement | null {
  const markAiredEpisodes = useMarkAiredEpisodes(item);
  const { airedCount, watchedCount } = item.progress;
  // Removing the prompt after a single mark would move the episode list under the user's finger.
  const [wasUnstarted] = useState(watchedCount === 0);
  if (
    !item.isFollowed ||
    !wasUnstarted ||
    watchedCount === airedCount ||
    item.episodes.length === 0
  )
    return null;

  return (
    <Banner
      icon="checkAll"
      title="Seen it all so far?"
      action={{ label: 'I’m caught up', onPress: markAiredEpisodes }}
    />
  );
}
