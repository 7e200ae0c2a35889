import { removeDuplicates } from '../../lib/collections.js';
import type { LinkKind } from '../../lib/catalog-enums.js';
import { compareText } from '../../lib/text.js';
import type {
  ProviderItem,
  ProviderItemExtras,
  ProviderLink,
  ProviderOffer,
  ProviderTrailer,
} from '../entries.js';
import {
  createExternalIds,
  getYear,
  getYouTubeUrl,
  IMDB_TITLE,
  type IdNamespace,
} from '../mapping.js';
import { getImageUrl, mapBackdropAndScore, mapMovieFacts, mapShowFacts } from './facts-mapper.js';
import { mapMovieReleases } from './release-mapper.js';
import type { Extras, Movie, MovieSummary, ShowExtras } from './schemas.js';
import { findServiceSite, isTitlePageUrl } from './service-sites.js';
import { listOfferingServices, mapServices } from './services.js';

export const TMDB_MOVIE: IdNamespace = { source: 'tmdb', type: 'movie' };
export const TMDB_SHOW: IdNamespace = { source: 'tmdb', type: 'tv' };

const PRODUCTION_STATUSES = ['Planned', 'In Production', 'Post Production'];

/** The `homepage` of a service's own production is usually its page on that service. */
function mapWatchLinks(title: Extras): ProviderLink[] | undefined {
  const { homepage, 'watch/providers': availability } = title;
  if (!availability) return undefined;
  return Object.entries(availability.results).flatMap(([region, country]) => {
    if (!country?.link) return [];
    const { link: offersUrl, flatrate, free, ads, rent, buy } = country;
    const mapLinks = (kind: LinkKind, providers: typeof rent): ProviderLink[] => {
      const links = providers.map((provider) => {
        const [service] = kind === 'stream' ? mapServices([provider], region) : [];
        const name = service?.name ?? provider.provider_name;
        const site = service && findServiceSite(service, region);
        const url = site && homepage && isTitlePageUrl(homepage, site) ? homepage : offersUrl;
        const logoUrl = getImageUrl(provider.logo_path, 'w92');
        return { kind, name, url, region, logoUrl, serviceId: service?.id };
      });
      return removeDuplicates(links, ({ name }) => name);
    };
    return [
      ...mapLinks('stream', [...flatrate, ...free, ...ads]),
      ...mapLinks('rent', rent),
      ...mapLinks('buy', buy),
    ];
  });
}

function mapOffers(title: Extras): ProviderOffer[] | undefined {
  const availability = title['watch/providers'];
  if (!availability) return undefined;
  return Object.keys(availability.results).flatMap((region) =>
    listOfferingServices(title, region).map(({ id, name }) => ({
      region,
      serviceId: id,
      serviceName: name,
    })),
  );
}

/** Returns the official trailers and teasers, or the unofficial ones when there are no others. */
function mapTrailers({ videos }: Extras): ProviderTrailer[] | undefined {
  if (!videos) return undefined;
  const trailers = videos.results.filter(
    ({ site, type }) => site === 'YouTube' && ['Trailer', 'Teaser'].includes(type),
  );
  const officialTrailers = trailers.filter((video) => video.official);
  return (officialTrailers.length > 0 ? officialTrailers : trailers)
    .sort((left, right) => compareText(right.published_at, left.published_at))
    .map((video) => ({ name: video.name, url: getYouTubeUrl(video.key) }));
}

export function mapMovieSummary(movie: MovieSummary, imdbId?: string): ProviderItem {
  return {
    targetType: 'item',
    category: 'movie',
    externalIds: [
      ...createExternalIds(TMDB_MOVIE, movie.id),
      ...createExternalIds(IMDB_TITLE, imdbId),
    ],
    title: movie.title,
    coverUrl: getImageUrl(movie.poster_path, 'w500'),
    ...mapBackdropAndScore(movie),
    sourceUrl: `https://www.themoviedb.org/movie/${movie.id}`,
    year: getYear(movie.release_date),
    synopsis: movie.overview,
  };
}

export function mapMovieDetails(movie: Movie): ProviderItem {
  return {
    ...mapMovieSummary(movie, movie.imdb_id),
    ...mapMovieFacts(movie),
    genres: movie.genres?.flatMap((genre) => genre?.name ?? []),
    runtimeMinutes: movie.runtime,
    lifecycle: movie.status === 'Canceled' ? 'canceled' : 'active',
    isInProduction: PRODUCTION_STATUSES.includes(movie.status ?? ''),
    releases: mapMovieReleases(movie),
    links: mapWatchLinks(movie),
    offers: mapOffers(movie),
    trailers: mapTrailers(movie),
  };
}

export function mapShowExtras(showId: string, show: ShowExtras): ProviderItemExtras {
  return {
    externalIds: createExternalIds(TMDB_SHOW, showId),
    ...mapBackdropAndScore(show),
    ...mapShowFacts(show),
    links: mapWatchLinks(show),
    offers: mapOffers(show),
    trailers: mapTrailers(show),
  };
}
