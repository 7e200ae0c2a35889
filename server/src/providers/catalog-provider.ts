import type { Episode, Item, Presale } from '../database/models/catalog.js';
import type {
  Category,
  CreatorKind,
  CreditKind,
  ItemLifecycle,
  LinkKind,
  ReleaseType,
  RequestPriority,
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

export interface ProviderRequestOptions {
  priority: RequestPriority;
  /** The user whose share of a daily quota an `interactive` request counts against. */
  userId?: string;
  signal?: AbortSignal;
  /** Called when the result lacks pages that could not be fetched. */
  onPartialResult?: () => void;
}

export interface ProviderSearchOptions extends ProviderRequestOptions {
  /** The query is the slug of an event's link, so a city can follow the performer's name. */
  isEventSlug?: boolean;
}

/** `aliases` holds other ids of the same title, to be resolved by the other providers. */
export type ExternalIdResolution =
  | { kind: 'entry'; entry: ProviderEntry }
  | { kind: 'aliases'; externalIds: ExternalId[]; title?: string };

export interface ProviderCredit {
  name: string;
  url: string;
  notice: string;
  /** The provider's own copy of a logo that its terms require. */
  logoUrl?: string;
}

/** How `planRefresh` and the refresh job treat one provider. */
export interface RefreshPolicy {
  /** The kinds of target that the provider can describe. */
  kinds: readonly (Category | CreatorKind)[];
  /** The most targets that one `fetchItems` or `checkCreators` call receives. */
  batchSize?: number;
  minIntervalMs?: number;
  maxIntervalMs?: number;
  /** How long it is remembered that the provider does not know a target. */
  missIntervalMs?: number;
}

/** One creator's part of a batch query. */
export interface CreatorCheck {
  /** Changes whenever the creator's recent or coming works do. */
  revision: string;
  /** Present when the batch holds all that `fetchCreator` would return. */
  details?: ProviderCreatorDetails;
}

export interface ProviderChange {
  externalId: ExternalId;
  /** A fetch before this instant can lack the change. */
  changedAt: number;
}

/** Thrown by `fetchItem` and `fetchCreator` when the provider answers 404 for one of its own ids. */
export class ProviderNotFoundError extends Error {}

/**
 * One outside catalog. A method rejects when the provider fails and never reports a failure as an
 * empty result. It resolves to null when the reference or id is not one that this provider knows.
 */
export interface CatalogProvider {
  readonly name: string;
  /** The categories that `search` covers. */
  readonly categories: readonly Category[];
  readonly credits: readonly ProviderCredit[];
  /** Whether the provider's terms also require `credits` beside the search results that it supplied. */
  readonly isSearchCreditRequired?: boolean;
  /** Whether its quota is too small to ask it in every search. See `searchProviders`. */
  readonly isSearchFallback?: boolean;
  readonly refreshPolicy: RefreshPolicy;
  /** The provider's daily quota, if it has one. */
  readonly requestsPerDay?: number;
  /** Returns matches in the provider's order of relevance. */
  search(query: string, options: ProviderSearchOptions): Promise<ProviderEntry[]>;
  resolveExternalId(
    externalId: ExternalId,
    options: ProviderRequestOptions,
  ): Promise<ExternalIdResolution | null>;
  fetchItem(item: ItemReference, options: ProviderRequestOptions): Promise<ProviderItem | null>;
  fetchItemExtras?(
    item: ItemReference,
    options: ProviderRequestOptions,
  ): Promise<ProviderItemExtras | null>;
  /** Returns only the episodes of a show, in one request. Required of a provider of shows. */
  fetchEpisodes?(
    item: ItemReference,
    options: ProviderRequestOptions,
  ): Promise<ProviderEpisode[] | null>;
  /** Looks an episode up by its id in another catalog. */
  describeEpisode?(
    externalId: ExternalId,
    options: ProviderRequestOptions,
  ): Promise<EpisodeDescription | null>;
  fetchCreator?(
    creator: CreatorReference,
    options: ProviderRequestOptions,
  ): Promise<ProviderCreatorDetails | null>;
  /** Fetches `items` in one query. Answers in their order, with null where `fetchItem` is needed. */
  fetchItems?(
    items: ItemReference[],
    options: ProviderRequestOptions,
  ): Promise<(ProviderItem | null)[]>;
  /** Checks `creators` in one query. Answers in their order, with null where it cannot tell. */
  checkCreators?(
    creators: CreatorReference[],
    options: ProviderRequestOptions,
  ): Promise<(CreatorCheck | null)[]>;
  /** Returns the records that have changed in the last week. */
  listChanges?(options: ProviderRequestOptions): Promise<ProviderChange[]>;
  /** Returns the streaming services of `region`, the most prominent first. */
  listStreamingServices?(
    region: string,
    options: ProviderRequestOptions,
  ): Promise<ProviderStreamingService[]>;
  /** Returns upcoming items, most popular first. */
  listPopularItems?(today: string, options: ProviderRequestOptions): Promise<ProviderItem[]>;
}
