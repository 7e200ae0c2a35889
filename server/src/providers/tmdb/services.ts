import { normalizeText } from '../../lib/text.js';
import type { Movie } from './schemas.js';

/** `id` is TMDB's `provider_id`. */
export interface StreamingService {
  id: number;
  name: string;
}

const PRIME_VIDEO_ID = 9;
/** TMDB lists Prime Video under a second id in all other regions. */
const PRIME_VIDEO_REGIONS = ['US', 'GB', 'DE', 'AT', 'JP'];
const INTERNATIONAL_PRIME_VIDEO_ID = 119;

/** An unreleased movie has no offers to take a service's id from. Patterns match `normalizeNote`. */
const KNOWN_SERVICES: (StreamingService & { pattern: RegExp })[] = [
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

function listOfferingServices(movie: Movie, region: string): StreamingService[] {
  const offers = movie['watch/providers']?.results[region];
  if (!offers) return [];
  return [...offers.flatrate, ...offers.free, ...offers.ads].flatMap(
    ({ provider_id: id, provider_name: name }) => (id ? { id, name } : []),
  );
}

/** Returns the services that the `note` of a digital date names; none if it is a date to rent or buy. */
export function findNamedServices(movie: Movie, region: string, note: string): StreamingService[] {
  const text = normalizeNote(note);
  if (STORE_PATTERN.test(text)) return [];

  const knownServices = KNOWN_SERVICES.filter(({ pattern }) => pattern.test(text));
  if (knownServices.length === 0) {
    return listOfferingServices(movie, region).filter(({ name }) =>
      ` ${text} `.includes(` ${normalizeNote(name)} `),
    );
  }
  return knownServices.map(({ id, name }) => {
    const isInternational = id === PRIME_VIDEO_ID && !PRIME_VIDEO_REGIONS.includes(region);
    return { id: isInternational ? INTERNATIONAL_PRIME_VIDEO_ID : id, name };
  });
}
