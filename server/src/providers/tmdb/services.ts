import { removeDuplicates } from '../../lib/collections.js';
import { normalizeText } from '../../lib/text.js';
import type { ProviderStreamingService } from '../entries.js';
import { getImageUrl } from './facts-mapper.js';
import type { Extras, Movie, WatchProvider } from './schemas.js';

const PRIME_VIDEO_ID = 9;
/** TMDB lists Prime Video under a second id in all other regions. */
const PRIME_VIDEO_REGIONS = ['US', 'GB', 'DE', 'AT', 'JP'];
const INTERNATIONAL_PRIME_VIDEO_ID = 119;

/** TMDB lists some plans of a service, such as the one with ads, as providers of their own. */
const SERVICE_IDS_BY_PLAN_ID: Partial<Record<number, number>> = {
  [INTERNATIONAL_PRIME_VIDEO_ID]: PRIME_VIDEO_ID,
  384: 1899,
  387: 386,
  1796: 8,
  2100: PRIME_VIDEO_ID,
  2303: 531,
  2616: 531,
};

/** Apple, Google Play, Fandango, Amazon, Microsoft, Sky and YouTube. TMDB's list has no offer types. */
const STORE_IDS = [2, 3, 7, 10, 68, 130, 192];

/** An unreleased movie has no offers to take a service's id from. Patterns match `normalizeNote`. */
const KNOWN_SERVICES: (ProviderStreamingService & { pattern: RegExp })[] = [
  { id: 8, name: 'Netflix', pattern: /\bnetflix\b/ },
  { id: PRIME_VIDEO_ID, name: 'Prime Video', pattern: /\bprime\b/ },
  { id: 337, name: 'Disney+', pattern: /\bdisney plus\b/ },
  { id: 350, name: 'Apple TV+', pattern: /\bapple ?tv plus\b/ },
  { id: 1899, name: 'HBO Max', pattern: /\b(?:hbo ?)?max\b/ },
  { id: 15, name: 'Hulu', pattern: /\bhulu\b/ },
  { id: 531, name: 'Paramount+', pattern: /\bparamount plus\b/ },
  { id: 386, name: 'Peacock', pattern: /\bpeacock\b/ },
  { id: 11, name: 'MUBI', pattern: /\bmubi\b/ },
  { id: 99, name: 'Shudder', pattern: /\bshudder\b/ },
  { id: 283, name: 'Crunchyroll', pattern: /\bcrunchyroll\b/ },
  { id: 43, name: 'Starz', pattern: /\bstarz\b/ },
  { id: 526, name: 'AMC+', pattern: /\bamc plus\b/ },
  { id: 34, name: 'MGM+', pattern: /\bmgm plus\b/ },
  { id: 258, name: 'Criterion Channel', pattern: /\bcriterion channel\b/ },
  { id: 73, name: 'Tubi', pattern: /\btubi\b/ },
  { id: 38, name: 'BBC iPlayer', pattern: /\biplayer\b/ },
  { id: 1773, name: 'SkyShowtime', pattern: /\bsky ?showtime\b/ },
  { id: 381, name: 'Canal+', pattern: /\bcanal plus\b/ },
  { id: 76, name: 'Viaplay', pattern: /\bviaplay\b/ },
  { id: 230, name: 'Crave', pattern: /\bcrave\b/ },
  { id: 21, name: 'Stan', pattern: /\bstan\b/ },
];

const STORE_PATTERN =
  /\b(?:rent(?:al)?|buy|purchase|[pt]vod|premier access|itunes|google play|vudu|fandango|apple ?tv(?! plus))\b/;

function normalizeNote(text: string): string {
  return normalizeText(text.replaceAll('+', ' plus '));
}

/** Returns the one id that a service has in `region`, whichever of its plans `providerId` is. */
function getServiceId(providerId: number, region: string): number {
  const id = SERVICE_IDS_BY_PLAN_ID[providerId] ?? providerId;
  const isInternational = id === PRIME_VIDEO_ID && !PRIME_VIDEO_REGIONS.includes(region);
  return isInternational ? INTERNATIONAL_PRIME_VIDEO_ID : id;
}

/** Returns each service among the `providers` of `region` once, in their order. */
export function mapServices(
  providers: WatchProvider[],
  region: string,
): ProviderStreamingService[] {
  const services = providers.flatMap((provider) => {
    if (!provider.provider_id) return [];
    const id = getServiceId(provider.provider_id, region);
    const knownService = KNOWN_SERVICES.find((service) => getServiceId(service.id, region) === id);
    const name = knownService?.name ?? provider.provider_name;
    return { id, name, logoUrl: getImageUrl(provider.logo_path, 'w92') };
  });
  return removeDuplicates(services, ({ id }) => id);
}

/** Returns the services that a user in `region` can pick, the most prominent first. */
export function mapServiceList(
  providers: WatchProvider[],
  region: string,
): ProviderStreamingService[] {
  const getPriority = (provider: WatchProvider): number =>
    provider.display_priorities?.[region] ?? Number.MAX_SAFE_INTEGER;
  const sortedProviders = providers.toSorted(
    (left, right) => getPriority(left) - getPriority(right),
  );
  return mapServices(sortedProviders, region).filter(({ id }) => !STORE_IDS.includes(id));
}

export function listOfferingServices(title: Extras, region: string): ProviderStreamingService[] {
  const offers = title['watch/providers']?.results[region];
  if (!offers) return [];
  return mapServices([...offers.flatrate, ...offers.free, ...offers.ads], region);
}

/** Returns the services that the `note` of a digital date names; none if it is a date to rent or buy. */
export function findNamedServices(
  movie: Movie,
  region: string,
  note: string,
): ProviderStreamingService[] {
  const text = normalizeNote(note);
  if (STORE_PATTERN.test(text)) return [];

  const knownServices = KNOWN_SERVICES.filter(({ pattern }) => pattern.test(text));
  if (knownServices.length === 0) {
    return listOfferingServices(movie, region).filter(({ name }) =>
      ` ${text} `.includes(` ${normalizeNote(name)} `),
    );
  }
  return knownServices.map(({ id, name }) => ({ id: getServiceId(id, region), name }));
}
