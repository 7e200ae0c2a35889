import type { ItemFriends } from '../../modules/friends/schemas.js';
import type { Person } from '../../modules/users/schemas.js';

const MAX_NAME_COUNT = 3;

const listFormat = new Intl.ListFormat('en-GB');

/** "Sam and Noor" or, for a long list, "Sam, Noor and 4 others". */
export function formatNames(people: Person[]): string {
  const names = people.map((person) => person.displayName);
  if (names.length <= MAX_NAME_COUNT) return listFormat.format(names);
  const firstNames = names.slice(0, MAX_NAME_COUNT - 1);
  return listFormat.format([...firstNames, `${names.length - firstNames.length} others`]);
}

/** "Jonas loved it. Priya follows it." */
export function describeFriendActivity({ lovedBy, followedBy }: ItemFriends): string {
  const followVerb = followedBy.length === 1 ? 'follows' : 'follow';
  const sentences = [
    lovedBy.length > 0 && `${formatNames(lovedBy)} loved it.`,
    followedBy.length > 0 && `${formatNames(followedBy)} ${followVerb} it.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
