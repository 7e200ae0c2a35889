import type { User } from '../../../database/models/accounts.js';
import { compareText } from '../../../lib/text.js';
import type { Person } from './schemas.js';

/** The attributes of `User` that `presentPerson` reads. */
export const PERSON_ATTRIBUTES = ['id', 'displayName'];

/** An email address never stands in for a missing name. */
export function presentPerson({ id, displayName }: Pick<User, 'id' | 'displayName'>): Person {
  return { id, displayName: displayName ?? 'Someone' };
}

/** Orders by name in any letter case, then by id. */
export function comparePeople(left: Person, right: Person): number {
  return (
    compareText(left.displayName.toLowerCase(), right.displayName.toLowerCase()) ||
    compareText(left.id, right.id)
  );
}
