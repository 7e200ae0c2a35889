import type { Clock } from '../../lib/clock.js';
import { removeDuplicates } from '../../lib/collections.js';
import type { ProviderRequestOptions } from '../catalog-provider.js';
import type {
  CreatorReference,
  ProviderCreator,
  ProviderCreatorDetails,
  ProviderItem,
} from '../entries.js';
import { requireRecord } from '../http/http-client.js';
import { createExternalIds, getIds, isBackCatalog } from '../mapping.js';
import { createBirthIds, formatRole, hasBirthId, isSamePerson } from '../people.js';
import type { TvmazeClient } from './client.js';
import {
  isCreatorCredit,
  isInDevelopment,
  mapShowDetails,
  mapShowSummary,
  TVMAZE_PERSON,
} from './mapper.js';
import type { CastCredit, CrewCredit, Person, Show } from './schemas.js';

export function mapPerson(person: Person): ProviderCreator {
  return {
    targetType: 'creator',
    kind: 'person',
    externalIds: [...createExternalIds(TVMAZE_PERSON, person.id), ...createBirthIds(person)],
    name: person.name,
    imageUrl: person.image?.medium,
    sourceUrl: person.url,
  };
}

/** Returns each show that a person created or acted in once, with all of their roles. */
function listShowRoles(
  castCredits: CastCredit[],
  crewCredits: CrewCredit[],
): { show: Show; role: string }[] {
  const createdShows = crewCredits.filter(isCreatorCredit).map(({ _embedded }) => _embedded.show);
  const parts = castCredits.filter((credit) => !credit.self).map(({ _embedded }) => _embedded);
  const shows = removeDuplicates(
    [...createdShows, ...parts.map(({ show }) => show)],
    ({ id }) => id,
  );
  return shows.map((show) => {
    const jobs = createdShows.some(({ id }) => id === show.id) ? ['Creator'] : [];
    const characters = parts
      .filter((part) => part.show.id === show.id)
      .map(({ character }) => character?.name);
    return { show, role: formatRole(jobs, characters) };
  });
}

export class TvmazePeople {
  constructor(
    private readonly client: TvmazeClient,
    private readonly clock: Clock,
  ) {}

  async fetchCreator(
    reference: CreatorReference,
    options: ProviderRequestOptions,
  ): Promise<ProviderCreatorDetails | null> {
    const person = await this.findPerson(reference, options);
    if (!person) return null;

    const credits = await Promise.all([
      this.client.listCastCredits(person.id, options),
      this.client.listCrewCredits(person.id, options),
    ]);
    const works = await Promise.all(
      listShowRoles(...credits).map(async ({ show, role }) => {
        const item = await this.findWork(show, options);
        return item ? [{ ...item, role }] : [];
      }),
    );
    return { creator: mapPerson(person), items: works.flat(), isExhaustive: true };
  }

  private async findPerson(
    reference: CreatorReference,
    options: ProviderRequestOptions,
  ): Promise<Person | undefined> {
    const [id] = getIds(reference, TVMAZE_PERSON);
    if (id) return requireRecord(await this.client.findPerson(id, options), id);
    if (!hasBirthId(reference)) return undefined;

    const namesakes = await this.client.searchPeople(reference.name, options);
    return namesakes.find((person) => isSamePerson(reference, person));
  }

  /** Fetches the episodes of a new show. Returns null for a deleted show or an abandoned pilot. */
  private async findWork(
    show: Show,
    options: ProviderRequestOptions,
  ): Promise<ProviderItem | null> {
    if (isBackCatalog(show.premiered?.date, this.clock)) return mapShowSummary(show);
    if (!show.premiered && !isInDevelopment(show)) return null;

    const id = String(show.id);
    const details = await this.client.findShow(id, options);
    return details && mapShowDetails(details, await this.client.listEpisodes(id, options));
  }
}
