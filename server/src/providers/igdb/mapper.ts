import { parsePartialDate } from '../../lib/partial-date.js';
import type {
  ProviderItem,
  ProviderItemCredit,
  ProviderLink,
  ProviderTrailer,
} from '../entries.js';
import {
  createExternalIds,
  getYear,
  getYouTubeUrl,
  joinLabels,
  scaleScore,
  type IdNamespace,
} from '../mapping.js';
import { getPlatformName, isCanceled, mapGameReleases } from './release-mapper.js';
import type { Game } from './schemas.js';

export const IGDB_GAME: IdNamespace = { source: 'igdb', type: 'game' };
export const IGDB_COMPANY: IdNamespace = { source: 'igdb', type: 'company' };
export const IGDB_COLLECTION: IdNamespace = { source: 'igdb', type: 'collection' };
export const STEAM_SOURCE = 1;

/** No status, alpha and beta. The others mean that a game is out, canceled or only rumored. */
const PRODUCTION_STATUSES = [undefined, 2, 3];

interface Site extends Pick<ProviderLink, 'kind' | 'name'> {
  websiteType: number;
  externalSource?: number;
  /** The platforms whose main store this is. */
  platformIds?: number[];
}

const SITES: Site[] = [
  {
    kind: 'buy',
    name: 'Steam',
    websiteType: 13,
    externalSource: STEAM_SOURCE,
    platformIds: [6, 14],
  },
  {
    kind: 'buy',
    name: 'PlayStation Store',
    websiteType: 23,
    externalSource: 36,
    platformIds: [167, 48],
  },
  { kind: 'buy', name: 'Xbox', websiteType: 22, externalSource: 11, platformIds: [169, 49] },
  { kind: 'buy', name: 'Nintendo', websiteType: 24, platformIds: [508, 130] },
  { kind: 'buy', name: 'Epic Games', websiteType: 16, externalSource: 26 },
  { kind: 'buy', name: 'GOG', websiteType: 17, externalSource: 5 },
  { kind: 'buy', name: 'itch.io', websiteType: 15 },
  { kind: 'website', name: 'Official site', websiteType: 1 },
];

export function isPlatformStore(linkName: string, platformId: number): boolean {
  return SITES.some(
    ({ name, platformIds }) => name === linkName && platformIds?.includes(platformId),
  );
}

function mapLinks(game: Game): ProviderLink[] {
  const listings = game.external_games.filter((row) => row.url && row.external_game_source);
  return SITES.flatMap(({ kind, name, websiteType, externalSource }) => {
    const url =
      game.websites.find((website) => website.type === websiteType)?.url ??
      listings.find((listing) => listing.external_game_source === externalSource)?.url;
    return url ? [{ kind, name, url }] : [];
  });
}

/** Videos have no publication date; a higher id was added later. */
function mapTrailers(game: Game): ProviderTrailer[] {
  return game.videos
    .toSorted((left, right) => right.id - left.id)
    .map((video) => ({ name: video.name ?? 'Trailer', url: getYouTubeUrl(video.video_id) }))
    .filter(({ name }) => /trailer|teaser/i.test(name));
}

function getImageUrl(image: Game['cover'], size: string): string | undefined {
  return image && `https://images.igdb.com/igdb/image/upload/t_${size}/${image.image_id}.jpg`;
}

/** Artworks also include portrait key art, icons and wide logos. */
function isLandscape({ width = 16, height = 9 }: Game['artworks'][number]): boolean {
  return width / height >= 1.5 && width / height <= 2;
}

function mapStudios(
  game: Game,
  involvement: 'developer' | 'publisher',
  role: string,
): ProviderItemCredit[] {
  return game.involved_companies
    .filter((row) => row[involvement])
    .map(({ company: { id, name } }) => ({
      kind: 'studio',
      externalId: { ...IGDB_COMPANY, id: String(id) },
      name,
      role,
    }));
}

export function mapGameCredits(game: Game): ProviderItemCredit[] {
  return [
    ...mapStudios(game, 'developer', 'Developer'),
    ...mapStudios(game, 'publisher', 'Publisher'),
  ];
}

export function mapGameSummary(game: Game): ProviderItem {
  return {
    targetType: 'item',
    category: 'game',
    externalIds: createExternalIds(IGDB_GAME, game.id),
    title: game.name,
    subtitle: joinLabels(game.platforms.map(getPlatformName).sort()),
    coverUrl: getImageUrl(game.cover, 'cover_big_2x'),
    backdropUrl: getImageUrl(game.artworks.find(isLandscape) ?? game.screenshots[0], '720p'),
    score: scaleScore(game.total_rating, 100),
    sourceUrl: game.url,
    year: getYear(parsePartialDate(game.first_release_date)),
    genres: game.genres?.flatMap((genre) => genre?.name ?? []),
    synopsis: game.summary,
    lifecycle: isCanceled(game) ? 'canceled' : 'active',
  };
}

export function mapGame(game: Game): ProviderItem {
  const [collection] = game.collections;
  return {
    ...mapGameSummary(game),
    credits: mapGameCredits(game),
    series: collection && {
      externalId: { ...IGDB_COLLECTION, id: String(collection.id) },
      name: collection.name,
    },
    // An announced game has a release "to be determined". An obscure old one has no release at all.
    isInProduction:
      !game.first_release_date &&
      !isCanceled(game) &&
      game.release_dates.length > 0 &&
      PRODUCTION_STATUSES.includes(game.game_status),
    releases: mapGameReleases(game),
    links: mapLinks(game),
    trailers: mapTrailers(game),
  };
}
