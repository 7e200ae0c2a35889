import { removeDuplicates } from '../../lib/collections.js';
import { normalizeText } from '../../lib/text.js';
import type { ProviderCreator, ProviderWork } from '../entries.js';
import { createExternalIds, joinLabels, type IdNamespace } from '../mapping.js';
import { createBirthIds, formatRole } from '../people.js';
import type { CastCredit, PersonDetails, PersonProfile, PersonResult } from './creator-schemas.js';
import { getImageUrl, ROLES_BY_JOB, TMDB_COLLECTION, TMDB_PERSON } from './facts-mapper.js';
import type { Collection, MovieSummary } from './schemas.js';

const IMDB_NAME: IdNamespace = { source: 'imdb', type: 'name' };

/** A star has 3 or more, and a person with a single small credit close to 0. */
const MIN_POPULARITY = 1;
const MAX_PERSON_RESULT_COUNT = 3;
const LEAD_COUNT = 5;
const DOCUMENTARY_GENRE_ID = 99;

const SELF_PATTERN = /(?:^|[-/(,]\s*)(?:him|her|them)?sel(?:f|ves)\b/i;
const GUEST_PATTERN =
  /archiv(?:e|al) (?:footage|sound|audio)|\((?:archived?|uncredited)\)|\bcameo\b|(?:special|guest) appearance/i;

const OCCUPATIONS_BY_DEPARTMENT: Partial<Record<string, string>> = {
  Acting: 'Actor',
  Directing: 'Director',
  Writing: 'Writer',
  Creator: 'TV creator',
  Production: 'Producer',
};

export interface MovieCredit extends Pick<ProviderWork, 'role' | 'isSupportingRole'> {
  movie: MovieSummary;
}

export function mapPerson(person: PersonProfile): ProviderCreator {
  return {
    targetType: 'creator',
    kind: 'person',
    externalIds: [
      ...createExternalIds(TMDB_PERSON, person.id),
      ...createExternalIds(IMDB_NAME, person.imdb_id),
      ...createBirthIds(person),
    ],
    name: person.name,
    subtitle: OCCUPATIONS_BY_DEPARTMENT[person.known_for_department ?? ''],
    imageUrl: getImageUrl(person.profile_path, 'w185'),
    sourceUrl: `https://www.themoviedb.org/person/${person.id}`,
  };
}

/** Almost any word is somebody's name, so a person must be popular or have `query` as a full name. */
export function mapPersonResults(results: PersonResult[], query: string): ProviderCreator[] {
  const fullName = normalizeText(query);
  const namesake = results.find(
    ({ name }) => name.includes(' ') && normalizeText(name) === fullName,
  );
  return results
    .filter((result) => result.popularity >= MIN_POPULARITY || result === namesake)
    .slice(0, MAX_PERSON_RESULT_COUNT)
    .map((result) => {
      const person = mapPerson(result);
      const [work] = result.known_for;
      return { ...person, subtitle: joinLabels([person.subtitle, work?.title ?? work?.name]) };
    });
}

export function mapCollection({ id, name, poster_path }: Collection): ProviderCreator {
  return {
    targetType: 'creator',
    kind: 'film_collection',
    externalIds: createExternalIds(TMDB_COLLECTION, id),
    name,
    imageUrl: getImageUrl(poster_path, 'w185'),
    sourceUrl: `https://www.themoviedb.org/collection/${id}`,
  };
}

/** A documentary's interviewees often have no character at all. */
function isActingRole({ character, genre_ids }: CastCredit, personName: string): boolean {
  if (!character) return !genre_ids.includes(DOCUMENTARY_GENRE_ID);
  return (
    character !== personName && !SELF_PATTERN.test(character) && !GUEST_PATTERN.test(character)
  );
}

/** Returns one credit for each movie that the person directed, wrote, scored or acted in. */
export function listMovieCredits({ name, movie_credits }: PersonDetails): MovieCredit[] {
  const cast = movie_credits.cast.filter((credit) => isActingRole(credit, name));
  const crew = Object.entries(ROLES_BY_JOB).flatMap(([job, role]) =>
    movie_credits.crew
      .filter((credit) => credit.job === job)
      .map((credit) => ({ ...credit, role })),
  );
  return removeDuplicates<MovieSummary>([...crew, ...cast], ({ id }) => id).map((movie) => {
    const jobs = crew.filter(({ id }) => id === movie.id).map(({ role }) => role);
    const parts = cast.filter(({ id }) => id === movie.id);
    const characters = parts.map(({ character }) => character);
    return {
      movie,
      role: formatRole(jobs, characters),
      isSupportingRole: jobs.length === 0 && parts.every(({ order }) => order >= LEAD_COUNT),
    };
  });
}
