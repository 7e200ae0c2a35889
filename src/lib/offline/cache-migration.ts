import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { EMPTY_RELEASE_FACTS } from '@/lib/brief/releases';

/** Names the shapes of the stored responses. A cache that cannot be migrated to it is discarded. */
export const CACHE_VERSION = '2';
const PREVIOUS_CACHE_VERSION = '1.0.0';

type StoredObject = Record<string, unknown>;

interface SchemaUpgrade {
  /** An object that has all of these keys is an instance of the schema. */
  keys: string[];
  /** Returns values for the fields that the schema has gained. They never replace a stored one. */
  getDefaults: (stored: StoredObject) => StoredObject;
}

const SCHEMA_UPGRADES: Record<string, SchemaUpgrade> = {
  Brief: {
    keys: ['recentReleases', 'followCount'],
    getDefaults: () => ({
      isEventLocationMissing: false,
      readingInviters: [],
      customItemMatches: [],
    }),
  },
  BriefRelease: {
    keys: ['itemId', 'coverUrl', 'episodeCount'],
    getDefaults: () => EMPTY_RELEASE_FACTS,
  },
  Friend: {
    keys: ['outgoingSettings'],
    getDefaults: () => ({ isHouseholdMember: false }),
  },
  Household: {
    keys: ['joinCode', 'memberSets'],
    getDefaults: () => ({ blockedMembers: [], unfollowedItems: [] }),
  },
  HouseholdMember: { keys: ['isOwner'], getDefaults: () => ({ isManaged: false }) },
  MyListEntry: { keys: ['group', 'isMuted'], getDefaults: () => ({ followedAt: null }) },
  MyListItemEntry: {
    keys: ['group', 'coViewers'],
    getDefaults: () => ({ laggingCoViewerIds: [] }),
  },
  ItemLabel: {
    keys: ['category', 'title', 'coverUrl'],
    getDefaults: () => ({ backdropUrl: null }),
  },
  ItemDetails: {
    keys: ['synopsis', 'episodes'],
    getDefaults: () => ({
      alertMode: 'episodes',
      score: null,
      ageRating: null,
      credits: [],
      series: null,
      omittedSeasons: [],
      coViewerWatchedCounts: {},
      briefCreatorIds: [],
    }),
  },
  Suggestions: { keys: ['creatorWorks'], getDefaults: () => ({ relatedWorks: [] }) },
  TicketSales: { keys: ['onSaleAt'], getDefaults: () => ({ presales: [] }) },
  CreatorDetails: { keys: ['nearbyEvents'], getDefaults: () => ({ otherEvents: [] }) },
};

/** Applies `SCHEMA_UPGRADES` to every object inside the JSON `value`. */
export function upgradeResponse(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(upgradeResponse);
  if (typeof value !== 'object' || value === null) return value;

  const stored: StoredObject = Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, upgradeResponse(field)]),
  );
  return Object.values(SCHEMA_UPGRADES)
    .filter(({ keys }) => keys.every((key) => key in stored))
    .reduce((result, { getDefaults }) => ({ ...getDefaults(result), ...result }), stored);
}

/** Upgrades the responses that the previous release stored, so that they open without a network. */
export function migrateCache(client: PersistedClient | undefined): PersistedClient | undefined {
  if (client?.buster !== PREVIOUS_CACHE_VERSION) return client;

  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, data: upgradeResponse(query.state.data) },
  }));
  return { ...client, buster: CACHE_VERSION, clientState: { ...client.clientState, queries } };
}
