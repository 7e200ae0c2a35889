import { formatList } from '../../lib/text.js';
import type { ItemFriends } from '../../modules/social/friends/schemas.js';
import type { ItemDetails } from '../../modules/tracking/items/schemas.js';
import type { Person } from '../../modules/accounts/users/schemas.js';

const MAX_NAME_COUNT = 3;

/** "Sam and Noor" or, for a long list, "Sam, Noor and 4 others". */
export function formatNames(people: Person[]): string {
  const names = people.map((person) => person.displayName);
  if (names.length <= MAX_NAME_COUNT) return formatList(names);
  const firstNames = names.slice(0, MAX_NAME_COUNT - 1);
  return formatList([...firstNames, `${names.length - firstNames.length} others`]);
}

/** "Watching with Sam. Jonas loved it. Priya follows it." */
export function describeFriendActivity(
  { category, coViewers }: ItemDetails,
  { lovedBy, followedBy }: ItemFriends,
): string {
  const namedIds = new Set([...coViewers, ...lovedBy].map((person) => person.id));
  const followers = followedBy.filter((person) => !namedIds.has(person.id));
  const followVerb = followers.length === 1 ? 'follows' : 'follow';
  const groupVerb = category === 'book' ? 'Reading' : 'Watching';
  const sentences = [
    coViewers.length > 0 && `${groupVerb} with ${formatNames(coViewers)}.`,
    lovedBy.length > 0 && `${formatNames(lovedBy)} loved it.`,
    followers.length > 0 && `${formatNames(followers)} ${followVerb} it.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
