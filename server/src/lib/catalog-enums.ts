export const CATEGORIES = ['tv', 'movie', 'book', 'music', 'game', 'event'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CREATOR_KINDS = ['author', 'artist', 'performer'] as const;
export type CreatorKind = (typeof CREATOR_KINDS)[number];

export const CREDIT_KINDS = ['cast', 'crew', 'studio'] as const;
export type CreditKind = (typeof CREDIT_KINDS)[number];

export const TARGET_TYPES = ['item', 'creator'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const DATE_PRECISIONS = ['day', 'month', 'quarter', 'year'] as const;
export type DatePrecision = (typeof DATE_PRECISIONS)[number];

/** `season` is an announced season without a dated episode; `episode` is derived from episodes. */
export const RELEASE_TYPES = [
  'episode',
  'season',
  'theatrical',
  'streaming',
  'publication',
  'album',
  'early_access',
  'game',
  'event',
] as const;
export type ReleaseType = (typeof RELEASE_TYPES)[number];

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
};
