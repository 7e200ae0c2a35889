import type { Clock } from '../../lib/clock.js';
import { normalizeText } from '../../lib/text.js';
import type { ProviderRequestOptions } from '../catalog-provider.js';
import type {
  CreatorReference,
  ExternalId,
  ProviderCreator,
  ProviderCreatorDetails,
  ProviderWork,
} from '../entries.js';
import { requireRecord } from '../http/http-client.js';
import { comparePartialDates, getIds, isBackCatalog } from '../mapping.js';
import { hasBirthId, isSamePerson } from '../people.js';
import type { TmdbClient } from './client.js';
import {
  listMovieCredits,
  mapCollection,
  mapPerson,
  mapPersonResults,
  type MovieCredit,
} from './creator-mapper.js';
import type { PersonDetails } from './creator-schemas.js';
import { TMDB_COLLECTION, TMDB_PERSON } from './facts-mapper.js';
import { mapMovieDetails, mapMovieSummary } from './mapper.js';

const MAX_COLLECTION_RESULT_COUNT = 2;
const MAX_NAMESAKE_COUNT = 3;
/** Bounds the requests of one listing. */
const MAX_CURRENT_MOVIE_COUNT = 30;

/** People and film collections. A person's shows are TVmaze's to list, because it has the episodes. */
export class TmdbCreators {
  constructor(
    private readonly client: TmdbClient,
    private readonly clock: Clock,
  ) {}

  async searchPeople(query: string, options: ProviderRequestOptions): Promise<ProviderCreator[]> {
    return mapPersonResults(await this.client.searchPeople(query, options), query);
  }

  async searchCollections(
    query: string,
    options: ProviderRequestOptions,
  ): Promise<ProviderCreator[]> {
    const collections = await this.client.searchCollections(query, options);
    return collections.slice(0, MAX_COLLECTION_RESULT_COUNT).map(mapCollection);
  }

  async findCreator(
    externalId: ExternalId,
    options: ProviderRequestOptions,
  ): Promise<ProviderCreator | null> {
    switch (`${externalId.source}:${externalId.type}`) {
      case 'tmdb:person': {
        const person = await this.client.findPerson(externalId.id, options);
        return person && mapPerson(person);
      }
      case 'imdb:name': {
        const [person] = (await this.client.lookUpExternalId(externalId, options)).person_results;
        return person ? mapPerson({ ...person, imdb_id: externalId.id }) : null;
      }
      case 'tmdb:collection': {
        const collection = await this.client.findCollection(externalId.id, options);
        return collection && mapCollection(collection);
      }
      default:
        return null;
    }
  }

  async fetchCreator(
    reference: CreatorReference,
    options: ProviderRequestOptions,
  ): Promise<ProviderCreatorDetails | null> {
    const [collectionId] = getIds(reference, TMDB_COLLECTION);
    if (collectionId) {
      const collection = requireRecord(
        await this.client.findCollection(collectionId, options),
        collectionId,
      );
      const credits = collection.parts.map((movie) => ({ movie }));
      const items = await this.fetchWorks(credits, options);
      return { creator: mapCollection(collection), items, isExhaustive: true };
    }

    const person = await this.findPerson(reference, options);
    if (!person) return null;
    const items = await this.fetchWorks(listMovieCredits(person), options);
    return { creator: mapPerson(person), items, isExhaustive: true };
  }

  private async findPerson(
    reference: CreatorReference,
    options: ProviderRequestOptions,
  ): Promise<PersonDetails | null> {
    const [id] = getIds(reference, TMDB_PERSON);
    if (id) return requireRecord(await this.client.findPerson(id, options), id);
    if (!hasBirthId(reference)) return null;

    const results = await this.client.searchPeople(reference.name, options);
    const namesakes = results.filter(
      ({ name }) => normalizeText(name) === normalizeText(reference.name),
    );
    for (const namesake of namesakes.slice(0, MAX_NAMESAKE_COUNT)) {
      const person = await this.client.findPerson(namesake.id, options);
      if (person && isSamePerson(reference, person)) return person;
    }
    return null;
  }

  /** A credit has only one country's date, so a movie that can still alert needs its own record. */
  private async fetchWorks(
    credits: MovieCredit[],
    options: ProviderRequestOptions,
  ): Promise<ProviderWork[]> {
    const pastCredits = credits.filter(({ movie }) =>
      isBackCatalog(movie.release_date?.date, this.clock),
    );
    const currentCredits = credits
      .filter((credit) => !pastCredits.includes(credit))
      .sort((left, right) => comparePartialDates(left.movie.release_date, right.movie.release_date))
      .slice(0, MAX_CURRENT_MOVIE_COUNT);
    const currentWorks = await Promise.all(
      currentCredits.map((credit) => this.findCurrentWork(credit, options)),
    );
    return [
      ...currentWorks.filter((work) => work !== null),
      ...pastCredits.map(({ movie, ...credit }) => ({ ...mapMovieSummary(movie), ...credit })),
    ];
  }

  /** Returns null for a deleted movie, and for an undated one that is only rumored or was dropped. */
  private async findCurrentWork(
    { movie, ...credit }: MovieCredit,
    options: ProviderRequestOptions,
  ): Promise<ProviderWork | null> {
    const details = await this.client.findMovie(movie.id, options);
    if (!details) return null;
    const work = { ...mapMovieDetails(details), ...credit };
    return details.release_date || work.isInProduction ? work : null;
  }
}
