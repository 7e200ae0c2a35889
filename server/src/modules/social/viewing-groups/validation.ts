import type { Database } from '../../../database/database.js';
import type { ViewingGroupMember } from '../../../database/models/households.js';
import { HttpError } from '../../../http/errors.js';
import { listVisibleMemberIds } from '../households/queries.js';
import { canPairAll } from './queries.js';

/** One error for every cause that the user may not see, so that it does not tell them which. */
function createConsentError(): HttpError {
  return new HttpError('together_consent_required', 'A user in memberIds cannot be in this group');
}

async function areVisibleHouseholdMembers(
  database: Database,
  actorId: string,
  userIds: string[],
): Promise<boolean> {
  const memberIds = await listVisibleMemberIds(database, actorId);
  return userIds.every((id) => memberIds.includes(id));
}

export async function assertWatchConsent(
  database: Database,
  actorId: string,
  memberIds: string[],
): Promise<void> {
  if (
    !memberIds.includes(actorId) &&
    !(await areVisibleHouseholdMembers(database, actorId, memberIds))
  ) {
    throw new HttpError('forbidden', 'memberIds omits the user and is not within their household');
  }
  if (!(await canPairAll(database, 'watch', memberIds, memberIds))) throw createConsentError();
}

/** `otherMembers` are in groups without `actorId`, which are named only if they are visible to them. */
export async function assertNoGroupSplit(
  database: Database,
  actorId: string,
  otherMembers: ViewingGroupMember[],
  memberIds: string[],
): Promise<void> {
  const otherIds = otherMembers.map(({ userId }) => userId);
  if (otherIds.every((id) => memberIds.includes(id))) return;
  if (!(await areVisibleHouseholdMembers(database, actorId, otherIds))) throw createConsentError();
  throw new HttpError('viewing_group_conflict', 'memberIds splits a group that the user is not in');
}
