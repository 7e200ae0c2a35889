export const CATEGORIES = ['tv', 'movie', 'book', 'music', 'game', 'event'] as const;
export type Category = (typeof CATEGORIES)[number];

/** A `person` works in film or television. */
export const CREATOR_KINDS = [
  'author',
  'artist',
  'performer',
  'person',
  'film_collection',
  'game_series',
  'game_studio',
] as const;
export type CreatorKind = (typeof CREATOR_KINDS)[number];

export const CREDIT_KINDS = ['cast', 'crew', 'studio'] as const;
export type CreditKind = (typeof CREDIT_KINDS)[number];

/** The categories whose items name their creators in credits and a series. */
export const CREDITED_CATEGORIES: readonly Category[] = ['tv', 'movie', 'game'];

export const TARGET_TYPES = ['item', 'creator'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const DATE_PRECISIONS = ['day', 'month', 'quarter', 'year'] as const;
export type DatePrecision = (typeof DATE_PRECISIONS)[number];

/**
 * `episode` and `special` are derived from episodes; `season` is an announced season without a dated
 * one. `digital` is a date to rent or buy, and `streaming` one on the service that is its platform.
 * `premiere` is the date of a custom show or movie, wherever it takes place.
 */
export const RELEASE_TYPES = [
  'episode',
  'special',
  'season',
  'premiere',
  'theatrical',
  'digital',
  'streaming',
  'television',
  'publication',
  'album',
  'early_access',
  'game',
  'event',
] as const;
export type ReleaseType = (typeof RELEASE_TYPES)[number];

/** A movie's releases outside cinemas. */
export const HOME_RELEASE_TYPES: ReleaseType[] = ['digital', 'streaming', 'television'];

/** `ended` applies to shows only. `unlisted` means that the provider no longer has the item. */
export const ITEM_LIFECYCLES = ['active', 'ended', 'canceled', 'unlisted'] as const;
export type ItemLifecycle = (typeof ITEM_LIFECYCLES)[number];

export const LINK_KINDS = [
  'stream',
  'rent',
  'buy',
  'listen',
  'read',
  'tickets',
  'website',
] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

/** The category in which a creator is listed and shared. */
export const CATEGORY_BY_CREATOR_KIND: Record<CreatorKind, Category> = {
  author: 'book',
  artist: 'music',
  performer: 'event',
  person: 'movie',
  film_collection: 'movie',
  game_series: 'game',
  game_studio: 'game',
};

/**
 * Why a provider request is sent. `interactive`: a user is waiting. `confirmation`: a refresh just
 * before an alert. `background`: any other refresh. `import`: matching a user's imported file.
 */
export const REQUEST_PRIORITIES = ['interactive', 'confirmation', 'background', 'import'] as const;
export type RequestPriority = (typeof REQUEST_PRIORITIES)[number];
