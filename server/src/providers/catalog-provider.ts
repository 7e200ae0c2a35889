import type { Category, CreatorKind, RequestPriority } from '../lib/catalog-enums.js';
import type {
  CreatorReference,
  EpisodeDescription,
  ExternalId,
  ItemReference,
  ProviderCreatorDetails,
  ProviderEntry,
  ProviderEpisode,
  ProviderItem,
  ProviderItemExtras,
  ProviderStreamingService,
} from './entries.js';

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
