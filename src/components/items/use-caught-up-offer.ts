import { type FollowTarget, getTargetName, isItem } from '@/lib/offline/follow-target';
import { getItemQuery } from '@/lib/offline/queries';
import { getCurrentItem } from '@/lib/progress/current-item';
import {
  filterUnwatchedSeasons,
  getLocalTime,
  getUnwatchedAiredEpisodes,
  isCaughtUpOfferAvailable,
} from '@/lib/progress/episodes';
import { showActionToast } from '@/lib/toast';

import { useMarkEpisodes } from '@/hooks/use-mark-episodes';
import { useSession } from '@/hooks/use-session';

/** Returns a function that offers "I’m caught up" if `target` is an aired show without marks. */
export function useCaughtUpOffer(target: FollowTarget): () => void {
  const session = useSession();
  const { client, mutationQueue, queryClient, services } = session;
  const markEpisodes = useMarkEpisodes({ id: target.id, title: getTargetName(target) });

  async function showOffer(): Promise<void> {
    // By default a query pauses while offline, which would show the offer at the next connection.
    await queryClient.prefetchQuery({ ...getItemQuery(client, target.id), networkMode: 'always' });
    // The server may refuse the follow.
    await mutationQueue.drain();
    const show = getCurrentItem(session, target.id);
    if (!show || !isCaughtUpOfferAvailable(show)) return;

    const episodes = getUnwatchedAiredEpisodes(
      show.episodes,
      getLocalTime(services.clock.getNow()),
    );
    showActionToast(`Seen all of ${show.title}?`, 'I’m caught up', () =>
      markEpisodes(episodes, true, filterUnwatchedSeasons(show.omittedSeasons)),
    );
  }

  return () => {
    if (isItem(target) && target.category === 'tv')
      showOffer().catch(services.errorReporter.reportError);
  };
}
