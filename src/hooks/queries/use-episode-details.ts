import { skipToken, useQuery } from '@tanstack/react-query';

import { listEpisodeDetails, type EpisodeDetails } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import type { SeasonKey } from '@/lib/progress/seasons';

import { useSession } from '@/hooks/use-session';

type EpisodeDetailsById = Partial<Record<string, EpisodeDetails>>;

/** Returns the stills, runtimes and summaries of one season. It is empty until they have loaded. */
export function useEpisodeDetails(itemId: string, seasonKey: SeasonKey | null): EpisodeDetailsById {
  const { client } = useSession();

  async function fetchDetails({ signal }: { signal: AbortSignal }): Promise<EpisodeDetailsById> {
    const { data } = await listEpisodeDetails({
      client,
      signal,
      path: { id: itemId },
      query: { season: typeof seasonKey === 'number' ? seasonKey : undefined },
    });
    return Object.fromEntries(data.episodes.map((details) => [details.id, details]));
  }

  const { data = {} } = useQuery({
    queryKey: [...QUERY_KEYS.episodeDetails, itemId, seasonKey],
    queryFn: seasonKey === null ? skipToken : fetchDetails,
    // They would displace the episode lists that offline marking needs.
    meta: { isPersisted: false },
  });
  return data;
}
