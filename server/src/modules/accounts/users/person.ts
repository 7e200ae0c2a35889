import type { User } from '../../../database/models/accounts.js';
import { compareText } from '../../../lib/text.js';
import type { Person } from './schemas.js';

/** The attributes of `User` that `presentPerson` reads. */
export const PERSON_ATTRIBUTES = ['id', 'displayName'];

/** An email address never stands in for a missing name. */
export function presentPerson({ id, displayName }: Pick<User, 'id' | 'displayName'>): Person {
  return { id, displayName: displayName ?? 'Someone' };
}

/** Orders by name in the alphabet of `language`, then by id. */
export function sortPeople<Value extends Person>(people: Value[], language = 'en'): Value[] {
  return people.toSorted(
    (left, right) =>
      left.displayName.localeCompare(right.displayName, language) || compareText(left.id, right.id),
  );
}
