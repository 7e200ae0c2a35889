import type { Item } from '../../../database/models/catalog.js';
import { HttpError } from '../../../http/errors.js';
import type { Category } from '../../../lib/catalog-enums.js';
import type { ViewingGroupKind } from '../../../lib/social-enums.js';
import { createIsSameHouseholdSql } from '../households/sql.js';
import { createHasBlockSql } from '../moderation/sql.js';

const MAX_GROUP_SIZE = 20;

const GROUP_KINDS: Partial<Record<Category, ViewingGroupKind>> = {
  tv: 'watch',
  movie: 'watch',
  book: 'read',
};

export function getGroupKind({ category }: Pick<Item, 'category'>): ViewingGroupKind {
  const kind = GROUP_KINDS[category];
  if (!kind) throw new HttpError('invalid_request', `Category "${category}" has no viewing groups`);
  return kind;
}

export function assertGroupKind(item: Pick<Item, 'category'>, kind: ViewingGroupKind): void {
  if (getGroupKind(item) !== kind) {
    throw new HttpError('invalid_request', `Category "${item.category}" has no ${kind} groups`);
  }
}

export function assertGroupSize(memberCount: number): void {
  if (memberCount > MAX_GROUP_SIZE) {
    throw new HttpError(
      'viewing_group_full',
      `memberCount ${memberCount} exceeds limit ${MAX_GROUP_SIZE}`,
    );
  }
}

/**
 * Whether two users may pair up in a group of `kind`: they are unblocked, and either share a
 * household or are friends. To watch, friends also need the consent of both.
 */
export function createCanPairSql(
  kind: ViewingGroupKind,
  leftIdSql: string,
  rightIdSql: string,
): string {
  const createHasAgreedSql = (ownerIdSql: string, viewerIdSql: string): string =>
    `EXISTS (SELECT 1 FROM friendships WHERE owner_id = ${ownerIdSql} AND viewer_id = ${viewerIdSql}
      AND ${kind === 'watch' ? 'is_together_enabled' : 'true'})`;
  return `(NOT ${createHasBlockSql(leftIdSql, rightIdSql)}
    AND (${createIsSameHouseholdSql(leftIdSql, rightIdSql)}
      OR (${createHasAgreedSql(leftIdSql, rightIdSql)} AND ${createHasAgreedSql(rightIdSql, leftIdSql)})))`;
}
