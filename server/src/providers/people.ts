import type { Clock } from '../lib/clock.js';
import { normalizeText } from '../lib/text.js';
import { DAY_MS } from '../lib/time.js';
import type { CreatorReference, ExternalId } from './entries.js';
import { createExternalIds, getIds, type IdNamespace } from './mapping.js';

/** TVmaze knows no other catalog's id of a person, so a name with a birthday stands in for one. */
const PERSON_BIRTH: IdNamespace = { source: 'person', type: 'birth' };

/** For this long after its first release, a work can gain regional dates or first-season episodes. */
const ROLLOUT_DURATION_MS = 365 * DAY_MS;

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

/** Whether a listing needs only the summary of a work that came out on `date`. */
export function isBackCatalog(date: string | undefined, clock: Clock): boolean {
  return date !== undefined && Date.parse(date) < clock.getNow() - ROLLOUT_DURATION_MS;
}

/** Returns "Director, Writer", "Director, Actor" or "As Iris". A character's name can be unknown. */
export function formatRole(jobs: string[], characters: (string | undefined)[]): string {
  const character = characters.find(Boolean);
  if (jobs.length === 0 && character) return `As ${character}`;
  return [...new Set(jobs), ...(characters.length > 0 ? ['Actor'] : [])].join(', ');
}
