import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getNearestCity, searchCities, type City } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { NamedPosition } from '@/hooks/queries/use-event-locations';
import { useApiClient, useSession } from '@/hooks/use-session';

const SEARCH_DEBOUNCE_MS = 200;

type PositionResult =
  { status: 'found'; position: NamedPosition } | { status: 'denied' | 'unavailable' };

export function useCitySearch(text: string): UseQueryResult<City[]> {
  const client = useApiClient();
  const query = useDebouncedValue(text, SEARCH_DEBOUNCE_MS);
  return useQuery({
    queryKey: [...QUERY_KEYS.cities, query],
    queryFn: async ({ signal }) =>
      (await searchCities({ client, signal, query: { query } })).data.cities,
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
    gcTime: 0,
  });
}

/** Rounds to about 1 km, so that the server never receives an exact position. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(2));
}

/** Reads the device's position and names it by the nearest city. */
export function useDevicePosition(): UseMutationResult<PositionResult, Error, void> {
  const { client, services } = useSession();
  return useMutation({
    mutationFn: async (): Promise<PositionResult> => {
      if (!(await services.geolocation.requestPermission())) return { status: 'denied' };
      const coordinates = await services.geolocation.getCoordinates();
      if (!coordinates) return { status: 'unavailable' };

      const query = {
        latitude: roundDegrees(coordinates.latitude),
        longitude: roundDegrees(coordinates.longitude),
      };
      const { city } = (await getNearestCity({ client, query })).data;
      return { status: 'found', position: { name: city?.name ?? 'My location', ...query } };
    },
  });
}
