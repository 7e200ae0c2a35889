import type { QueryKey } from '@tanstack/react-query';

/**
 * The key of each query, or the prefix of its keys if it has parameters. Keys are stored with the
 * cache, so a changed key needs a migration.
 */
export const QUERY_KEYS = {
  /** Invalidating it synchronizes the alert store. */
  alerts: ['alerts'],
  billingPlans: ['billing-plans'],
  blockedUsers: ['blocked-users'],
  brief: ['brief'],
  calendarMonth: ['calendar-month'],
  calendarSubscription: ['calendar-subscription'],
  /** Invalidating it synchronizes the device's calendar. */
  calendarSync: ['calendar-sync'],
  catalogChanges: ['catalog-changes'],
  cities: ['cities'],
  completionDate: ['history', 'completion-date'],
  countdown: ['countdown'],
  creator: ['creator'],
  credits: ['credits'],
  /** Invalidating it refreshes the user store. */
  currentUser: ['currentUser'],
  episodeDetails: ['episode-details'],
  earlierMarks: ['earlier-marks'],
  eventLocations: ['event-locations'],
  feed: ['feed'],
  feedUnseenCount: ['feed-unseen-count'],
  finishedFollows: ['history', 'finished-follows'],
  /** Also the prefix of a friend's lists. */
  friend: ['friend'],
  friends: ['friends'],
  /** The prefix of every query that depends on the household or on viewing groups. */
  groups: ['groups'],
  /** The prefix of `completionDate`, `finishedFollows`, `historyEntries` and `historySummary`. */
  history: ['history'],
  historyEntries: ['history', 'entries'],
  historySummary: ['history', 'summary'],
  household: ['groups', 'household'],
  householdItems: ['groups', 'items'],
  importEntries: ['imports', 'entries'],
  importFollows: ['imports', 'follows'],
  importList: ['imports', 'list'],
  importProblems: ['imports', 'problems'],
  /** The prefix of the four keys above. */
  imports: ['imports'],
  invitePreview: ['invite-preview'],
  invites: ['invites'],
  inviteStatus: ['invite-status'],
  item: ['item'],
  itemFriends: ['item-friends'],
  memberSetBacklogs: ['groups', 'up-next', 'backlogs'],
  myList: ['my-list'],
  popularItems: ['suggestions', 'popular-items'],
  readingOverview: ['groups', 'reading'],
  releasePreferences: ['release-preferences'],
  search: ['search'],
  servicePlanner: ['groups', 'service-planner'],
  shareLink: ['share-link'],
  streamingServices: ['streaming-services'],
  subscription: ['subscription'],
  /** Also the prefix of `popularItems`. */
  suggestions: ['suggestions'],
  /** The `householdItems` of no members. */
  unassignedItems: ['groups', 'items', ''],
  /** The prefix of `memberSetBacklogs`, `upNextList` and `upNextSnapshot`. */
  upNext: ['groups', 'up-next'],
  upNextList: ['groups', 'up-next', 'list'],
  upNextSnapshot: ['groups', 'up-next', 'snapshot'],
  viewingGroup: ['groups', 'viewing-group'],
  watchPrompts: ['watch-prompts'],
  weeklyBrief: ['weekly-brief'],
  widgetSchedule: ['widget-schedule'],
} as const satisfies Record<string, QueryKey>;

/** The queries that the server derives from the releases of the user's tracked items. */
export const RELEASE_QUERY_KEYS: QueryKey[] = [
  QUERY_KEYS.alerts,
  QUERY_KEYS.brief,
  QUERY_KEYS.calendarMonth,
  QUERY_KEYS.calendarSync,
  QUERY_KEYS.catalogChanges,
  QUERY_KEYS.countdown,
  QUERY_KEYS.watchPrompts,
  QUERY_KEYS.weeklyBrief,
  QUERY_KEYS.widgetSchedule,
];

/** The queries that depend on the user's region, time zone, language or preferences. */
export const PREFERENCE_QUERY_KEYS: QueryKey[] = [
  ...RELEASE_QUERY_KEYS,
  QUERY_KEYS.creator,
  QUERY_KEYS.feed,
  QUERY_KEYS.feedUnseenCount,
  QUERY_KEYS.friend,
  QUERY_KEYS.item,
  QUERY_KEYS.myList,
  QUERY_KEYS.servicePlanner,
  QUERY_KEYS.streamingServices,
  QUERY_KEYS.suggestions,
  QUERY_KEYS.upNext,
];

/** The queries that depend on who the user's friends are and on what they share. */
export const FRIENDSHIP_QUERY_KEYS: QueryKey[] = [
  QUERY_KEYS.feed,
  QUERY_KEYS.feedUnseenCount,
  QUERY_KEYS.friend,
  QUERY_KEYS.friends,
  QUERY_KEYS.groups,
  QUERY_KEYS.invites,
  QUERY_KEYS.itemFriends,
  QUERY_KEYS.suggestions,
  QUERY_KEYS.weeklyBrief,
];

/** The queries that name the members of the user's viewing groups. */
export const CO_VIEWER_QUERY_KEYS: QueryKey[] = [
  QUERY_KEYS.alerts,
  QUERY_KEYS.brief,
  QUERY_KEYS.calendarMonth,
  QUERY_KEYS.groups,
  QUERY_KEYS.item,
  QUERY_KEYS.myList,
  QUERY_KEYS.watchPrompts,
];

/** The queries that blocking, unblocking or removing a person changes. */
export const BLOCK_QUERY_KEYS: QueryKey[] = [
  ...FRIENDSHIP_QUERY_KEYS,
  ...CO_VIEWER_QUERY_KEYS,
  QUERY_KEYS.blockedUsers,
  QUERY_KEYS.historySummary,
];
