import type { EarlierMarks, GroupMember, Household, Person } from '@/lib/api/generated';

import { formatShortName } from './friends';
import { formatCount, formatList } from './text';

const MAX_NAME_COUNT = 3;

/** Returns "Sam and Noor", or "Sam, Noor, Jonas and 2 others". */
export function formatNames(people: Person[], maxCount = MAX_NAME_COUNT): string {
  return formatList(people.map(formatShortName), maxCount);
}

/** Explains `together_consent_required`, which does not say which of `addedPeople` caused it. */
export function formatRefusedMembers(addedPeople: Person[]): string {
  return addedPeople.length === 1
    ? `${formatNames(addedPeople)} can’t be added to this title.`
    : 'One of these people can’t be added to this title.';
}

/** Returns "Everyone", "Everyone but Noor", "Maya and Sam", "Just Sam" or "Just me". */
export function formatMemberSetName(
  { members }: Pick<Household, 'members'>,
  memberIds: string[],
  userId: string,
): string {
  const includedMembers = members.filter(({ id }) => memberIds.includes(id));
  const excludedMembers = members.filter(({ id }) => !memberIds.includes(id));
  if (includedMembers.length === 1) {
    return memberIds.includes(userId) ? 'Just me' : `Just ${formatNames(includedMembers)}`;
  }
  if (excludedMembers.length === 0) return 'Everyone';
  // Every name is listed, because "and 2 others" could describe several sets.
  return includedMembers.length > Math.max(MAX_NAME_COUNT, excludedMembers.length)
    ? `Everyone but ${formatNames(excludedMembers, Infinity)}`
    : formatNames(includedMembers, Infinity);
}

export function formatReadingProgress(members: GroupMember[]): string {
  const finishedCount = members.filter((member) => member.hasFinishedReading).length;
  if (finishedCount === 0) return 'Nobody has finished yet';
  if (finishedCount === members.length) return 'Everyone has finished';
  return `${finishedCount} of ${members.length} finished`;
}

/** Returns "Sam saw 4 episodes of Night Desk without you". */
export function formatEarlierMarks({ coViewers, episodeIds }: EarlierMarks, title: string): string {
  const subject =
    episodeIds.length === 0 ? title : `${formatCount(episodeIds.length, 'episode')} of ${title}`;
  return `${formatNames(coViewers)} saw ${subject} without you`;
}
