import type { TargetType } from '../../lib/catalog-enums.js';
import {
  addDefault,
  allowNull,
  defineEnum,
  INTEGER,
  mayBelongTo,
  TEXT,
  TEXT_KEY,
  type RowOf,
} from '../table.js';

/** The `refreshAt` of a target that the provider has not described yet, which precedes any backlog. */
export const FIRST_REFRESH_AT = 0;

export const REFRESH_TABLES = {
  /** An item or creator that somebody has followed or pinned. */
  RefreshTarget: {
    name: 'refresh_targets',
    columns: {
      targetId: TEXT_KEY,
      /** The providers that were enabled when its schedules were created, joined by commas. */
      providerNames: addDefault(TEXT, ''),
    },
  },
  RefreshSchedule: {
    name: 'refresh_schedules',
    columns: {
      targetId: TEXT_KEY,
      provider: TEXT_KEY,
      targetType: defineEnum<TargetType>(),
      /** The next routine refresh; null for a target that is over. */
      refreshAt: allowNull(INTEGER),
      /** The next confirmation of a date before its alert; null without such a date. */
      confirmAt: allowNull(INTEGER),
      /** After a failure, neither is attempted before this instant. */
      retryAt: INTEGER,
      /** Consecutive failed refreshes. */
      failureCount: INTEGER,
      /** The last full fetch. */
      fetchedAt: allowNull(INTEGER),
      /** The last full fetch, or batch query that showed no change. */
      confirmedAt: allowNull(INTEGER),
      /** `CreatorCheck.revision` at the last refresh. */
      revision: allowNull(TEXT),
    },
    associations: {
      item: mayBelongTo('Item', 'targetId'),
      creator: mayBelongTo('Creator', 'targetId'),
    },
  },
};

export type RefreshSchedule = RowOf<typeof REFRESH_TABLES.RefreshSchedule>;
