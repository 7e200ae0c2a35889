import type { Episode, Item, Presale } from '../database/models/catalog.js';
import type {
  Category,
  CreatorKind,
  CreditKind,
  ItemLifecycle,
  LinkKind,
  ReleaseType,
} from '../lib/catalog-enums.js';
import type { PartialDate } from '../lib/partial-date.js';

/** For example `{ source: 'imdb', type: 'title', id: 'tt5875444' }`. Entries that share one are the same. */
export interface ExternalId {
  source: string;
  type: string;
  id: string;
  /** The country code in a pasted Apple Music link. A lookup hint, not part of the identity. */
  storefront?: string;
}

export interface ProviderRelease {
  type: Exclude<ReleaseType, 'episode' | 'special'>;
  /** Null when the release is announced without a date. */
  date: PartialDate | null;
  /** ISO 3166-1 alpha-2 code; absent for a worldwide release. */
  region?: string;
  /** A game platform, or the service of a `streaming` release. */
  platform?: string;
  platformId?: number;
  season?: number;
}

export type ProviderEpisode = Pick<
  Episode,
  'providerId' | 'season' | 'number' | 'title' | 'airDate' | 'airsAt'
> &
  Partial<
    Pick<Episode, 'specialType' | 'laterEpisodeCount' | 'stillUrl' | 'runtimeMinutes' | 'summary'>
  >;

/** What identifies an episode across catalogs that number it differently. */
export interface EpisodeDescription {
  title?: string;
  airDate?: string;
}

export interface ProviderAgeRating {
  /** ISO 3166-1 alpha-2 code. */
  region: string;
  /** As the region's board writes it, for example "12A". */
  rating: string;
}

export interface ProviderItemCredit {
  kind: CreditKind;
  /** The id of the person or studio. */
  externalId: ExternalId;
  name: string;
  /** A character, or a job such as "Director", "Creator" or "Developer". One credit per role. */
  role?: string;
  imageUrl?: string;
}

export interface ProviderSeries {
  externalId?: ExternalId;
  name: string;
  /** Counts from 1. A novella between two books can be 1.5. */
  position?: number;
  itemCount?: number;
  imageUrl?: string;
}

export interface ProviderLink {
  kind: LinkKind;
  name: string;
  url: string;
  /** ISO 3166-1 alpha-2 code; absent when the link applies everywhere. */
  region?: string;
  logoUrl?: string;
  /** TMDB's provider id of the service of a `stream` link. */
  serviceId?: number;
}

export interface ProviderStreamingService {
  /** TMDB's provider id. */
  id: number;
  name: string;
  logoUrl?: string;
}

/** A service that includes an item now. */
export interface ProviderOffer {
  serviceId: number;
  serviceName: string;
  /** ISO 3166-1 alpha-2 code; absent when the offer applies everywhere. */
  region?: string;
}

export interface ProviderTrailer {
  name: string;
  url: string;
}

export type EventDetails = Pick<
  Item,
  'venueName' | 'city' | 'latitude' | 'longitude' | 'localTime' | 'startsAt' | 'onSaleAt'
>;

/**
 * An item as one provider describes it. An absent field is unknown to this response and leaves the
 * stored value unchanged; a search result therefore omits `releases` unless they are complete.
 */
export interface ProviderItem {
  targetType: 'item';
  category: Category;
  externalIds: ExternalId[];
  /** Ambiguous ids, which match only an item of another provider and are not stored. */
  aliasIds?: ExternalId[];
  title: string;
  /** Tells namesakes apart: authors, artist, network, platforms or "venue, city". */
  subtitle?: string;
  coverUrl?: string;
  /** 16:9 artwork without text. */
  backdropUrl?: string;
  /** The item's page at the provider, for attribution. */
  sourceUrl?: string;
  year?: number;
  /** The main genre first. */
  genres?: string[];
  /** The audience's mean rating, from 0 to 10. */
  score?: number;
  ageRatings?: ProviderAgeRating[];
  /** In billing order. */
  credits?: ProviderItemCredit[];
  series?: ProviderSeries;
  runtimeMinutes?: number;
  /** Plain text. */
  synopsis?: string;
  /** ISO 639-1 code of a translation, which concerns only the readers of that language. */
  language?: string;
  lifecycle?: ItemLifecycle;
  /** Tells an announced item without a date from an old one whose date is unknown. */
  isInProduction?: boolean;
  event?: EventDetails;
  /** The state and country of an event's city, which locate a venue without coordinates. */
  venueArea?: { stateCode?: string; countryCode?: string };
  /** Soonest first, each with its own `startsAt`. */
  presales?: Omit<Presale, 'itemId'>[];
  creators?: ProviderCreator[];
  releases?: ProviderRelease[];
  episodes?: ProviderEpisode[];
  links?: ProviderLink[];
  offers?: ProviderOffer[];
  /** Newest first. */
  trailers?: ProviderTrailer[];
}

export interface ProviderCreator {
  targetType: 'creator';
  kind: CreatorKind;
  externalIds: ExternalId[];
  name: string;
  /** Tells namesakes apart, for example "Indie rock, Ireland". */
  subtitle?: string;
  imageUrl?: string;
  sourceUrl?: string;
  links?: ProviderLink[];
}

export type ProviderEntry = ProviderItem | ProviderCreator;

/** An item in a creator's listing. It has all of its `releases`, unless it is long out. */
export interface ProviderWork extends ProviderItem {
  /** What the creator did in it, for example "Director, Writer" or "As Iris". */
  role?: string;
  /** True if the creator is billed below the leads. */
  isSupportingRole?: boolean;
}

export interface ProviderCreatorDetails {
  creator: ProviderCreator;
  /** Every original work or listed event; editions are already merged. */
  items: ProviderWork[];
  /** Whether a work that `items` omits is no longer the creator's, as after a recasting. */
  isExhaustive?: boolean;
}

/** What a provider adds to an item whose details come from another provider. */
export type ProviderItemExtras = Pick<
  ProviderItem,
  | 'externalIds'
  | 'links'
  | 'offers'
  | 'trailers'
  | 'backdropUrl'
  | 'score'
  | 'ageRatings'
  | 'credits'
>;

export type ItemReference = Pick<ProviderItem, 'category' | 'externalIds' | 'title'>;
export type CreatorReference = Pick<ProviderCreator, 'kind' | 'externalIds' | 'name'>;

export function getEntryName(entry: ProviderEntry): string {
  return entry.targetType === 'item' ? entry.title : entry.name;
}

export function getExternalIdKey({ source, type, id }: ExternalId): string {
  return JSON.stringify([source, type, id]);
}

export function isSameExternalId(left: ExternalId, right: ExternalId): boolean {
  return left.source === right.source && left.type === right.type && left.id === right.id;
}
