import type { Item } from '../../../database/models/catalog.js';
import { HttpError } from '../../../http/errors.js';
import type { Category } from '../../../lib/catalog-enums.js';
import type { ViewingGroupKind } from '../../../lib/social-enums.js';

/** How one user relates to another. Outgoing consent is the first user's Watch Together setting. */
export interface Relationship {
  hasBlock: boolean;
  isHouseholdMember: boolean;
  isFriend: boolean;
  hasOutgoingConsent: boolean;
  hasIncomingConsent: boolean;
}

export const MAX_GROUP_SIZE = 20;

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

/** Whether two users may be in one group of `kind`. Household membership implies consent. */
export function canPair(kind: ViewingGroupKind, relationship: Relationship): boolean {
  if (relationship.hasBlock) return false;
  if (relationship.isHouseholdMember) return true;
  if (kind === 'read') return relationship.isFriend;
  return relationship.hasOutgoingConsent && relationship.hasIncomingConsent;
}
