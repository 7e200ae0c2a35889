import { normalizeText } from '../lib/text.js';
import type { CreatorReference, ExternalId } from './entries.js';
import { createExternalIds, getIds, type IdNamespace } from './mapping.js';

/** TVmaze knows no other catalog's id of a person, so a name with a birthday stands in for one. */
const PERSON_BIRTH: IdNamespace = { source: 'person', type: 'birth' };

interface PersonIdentity {
  name: string;
  birthday?: string;
}

export function createBirthIds({ name, birthday }: PersonIdentity): ExternalId[] {
  return createExternalIds(PERSON_BIRTH, birthday && `${normalizeText(name)} ${birthday}`);
}

export function hasBirthId(reference: CreatorReference): boolean {
  return getIds(reference, PERSON_BIRTH).length > 0;
}

export function isSamePerson(reference: CreatorReference, person: PersonIdentity): boolean {
  return createBirthIds(person).some(({ id }) => getIds(reference, PERSON_BIRTH).includes(id));
}

/** Returns "Director, Writer", "Director, Actor" or "As Iris". A character's name can be unknown. */
export function formatRole(jobs: string[], characters: (string | undefined)[]): string {
  const character = characters.find(Boolean);
  if (jobs.length === 0 && character) return `As ${character}`;
  return [...new Set(jobs), ...(characters.length > 0 ? ['Actor'] : [])].join(', ');
}
