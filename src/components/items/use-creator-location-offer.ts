import { useNavigation } from '@react-navigation/native';

import { getCreator } from '@/lib/api/generated';
import { isItem, type FollowTarget } from '@/lib/offline/follow-target';
import { showActionToast } from '@/lib/toast';

import { useSession } from '@/hooks/use-session';

/** Returns a function that asks for an event location if `target` has live dates and none is saved. */
export function useCreatorLocationOffer(target: FollowTarget): () => void {
  const navigation = useNavigation();
  const { client, mutationQueue, services } = useSession();

  async function showOffer(): Promise<void> {
    // The server may refuse the follow.
    await mutationQueue.drain();
    const { data: creator } = await getCreator({
      client,
      path: { id: target.id },
      throwOnError: false,
    });
    if (!creator?.isFollowed || creator.locationNames.length > 0) return;
    if (creator.kind === 'artist' && creator.otherEventCount === 0) return;

    showActionToast('Want dates near you?', 'Choose a place', () =>
      navigation.navigate('CityPicker'),
    );
  }

  return () => {
    if (!isItem(target) && ['artist', 'performer'].includes(target.kind)) {
      showOffer().catch(services.errorReporter.reportError);
    }
  };
}
