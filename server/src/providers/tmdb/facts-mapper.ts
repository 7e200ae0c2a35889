import { removeDuplicates } from '../../lib/collections.js';
import type { ProviderItem, ProviderItemCredit } from '../entries.js';
import { MAX_CAST_COUNT, scaleScore, type IdNamespace } from '../mapping.js';
import type { Extras, Movie, MovieSummary, Person, ShowExtras } from './schemas.js';

type Facts = Pick<ProviderItem, 'ageRatings' | 'credits' | 'series'>;

export const TMDB_PERSON: IdNamespace = { source: 'tmdb', type: 'person' };
export const TMDB_COLLECTION: IdNamespace = { source: 'tmdb', type: 'collection' };

/** An unreleased title collects a few votes of 10 from people who have not seen it. */
const MIN_VOTE_COUNT = 10;

/** In the order in which the crew is listed. */
export const ROLES_BY_JOB = {
  Director: 'Director',
  Screenplay: 'Writer',
  Writer: 'Writer',
  'Original Music Composer': 'Composer',
};

export function getImageUrl(path: string | undefined, size: string): string | undefined {
  return path && `https://image.tmdb.org/t/p/${size}${path}`;
}

export function mapBackdropAndScore(
  title: MovieSummary | Extras,
): Pick<ProviderItem, 'backdropUrl' | 'score'> {
  const hasEnoughVotes = (title.vote_count ?? Infinity) >= MIN_VOTE_COUNT;
  return {
    backdropUrl: getImageUrl(title.backdrop_path, 'w1280'),
    score: hasEnoughVotes ? scaleScore(title.vote_average, 10) : undefined,
  };
}

function mapCredit(
  kind: ProviderItemCredit['kind'],
  person: Person,
  role: string | undefined,
): ProviderItemCredit {
  return {
    kind,
    externalId: { ...TMDB_PERSON, id: String(person.id) },
    name: person.name,
    role,
    imageUrl: getImageUrl(person.profile_path, 'w185'),
  };
}

function mapMovieCredits({ cast, crew }: NonNullable<Movie['credits']>): ProviderItemCredit[] {
  const crewCredits = Object.entries(ROLES_BY_JOB).flatMap(([job, role]) =>
    crew.filter((person) => person.job === job).map((person) => mapCredit('crew', person, role)),
  );
  return [
    ...removeDuplicates(crewCredits, ({ externalId, role }) => [externalId.id, role].join()),
    ...cast.slice(0, MAX_CAST_COUNT).map((person) => mapCredit('cast', person, person.character)),
  ];
}

export function mapMovieFacts(movie: Movie): Facts {
  const { credits, belongs_to_collection: collection } = movie;
  return {
    ageRatings: movie.release_dates.results.flatMap(
      ({ iso_3166_1: region, release_dates: rows }) => {
        const rating = rows
          .toSorted((left, right) => left.type - right.type)
          .find((row) => row.certification)?.certification;
        return rating ? { region, rating } : [];
      },
    ),
    credits: credits && mapMovieCredits(credits),
    series: collection && {
      externalId: { ...TMDB_COLLECTION, id: String(collection.id) },
      name: collection.name,
      imageUrl: getImageUrl(collection.poster_path, 'w185'),
    },
  };
}

export function mapShowFacts(show: ShowExtras): Facts {
  const cast = show.aggregate_credits?.cast.slice(0, MAX_CAST_COUNT);
  return {
    ageRatings: show.content_ratings?.results.map(({ iso_3166_1: region, rating }) => ({
      region,
      rating,
    })),
    credits: cast && [
      ...show.created_by.map((person) => mapCredit('crew', person, 'Creator')),
      ...cast.map((person) => mapCredit('cast', person, person.roles[0]?.character)),
    ],
  };
}
