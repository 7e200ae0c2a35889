import type { CreatorKind } from '../../lib/catalog-enums.js';
import type { Clock } from '../../lib/clock.js';
import type { ProviderRequestOptions } from '../catalog-provider.js';
import type {
  CreatorReference,
  ExternalId,
  ProviderCreator,
  ProviderCreatorDetails,
  ProviderItem,
  ProviderWork,
} from '../entries.js';
import { requireRecord } from '../http/http-client.js';
import {
  createExternalIds,
  getIds,
  isBackCatalog,
  joinLabels,
  quotePhrase,
  type IdNamespace,
} from '../mapping.js';
import { GAME_FILTER, type CreatorEndpoint, type IgdbClient } from './client.js';
import {
  IGDB_COLLECTION,
  IGDB_COMPANY,
  mapGame,
  mapGameCredits,
  mapGameSummary,
} from './mapper.js';
import type { CreatorRecord, Game } from './schemas.js';

const MAX_STUDIO_RESULT_COUNT = 3;
const MIN_STUDIO_QUERY_LENGTH = 4;
/** A large publisher has thousands of games. Its unreleased ones are among the newest records. */
const MAX_GAME_COUNT = 200;

interface CreatorSource {
  kind: CreatorKind;
  endpoint: CreatorEndpoint;
  namespace: IdNamespace;
  /** The field of a game that refers to the record. */
  gameField: string;
}

const STUDIO_SOURCE: CreatorSource = {
  kind: 'game_studio',
  endpoint: 'companies',
  namespace: IGDB_COMPANY,
  gameField: 'involved_companies.company',
};
const SERIES_SOURCE: CreatorSource = {
  kind: 'game_series',
  endpoint: 'collections',
  namespace: IGDB_COLLECTION,
  gameField: 'collections',
};
const SOURCES = [STUDIO_SOURCE, SERIES_SOURCE];

function mapCreator(
  { kind, namespace }: CreatorSource,
  { id, name, url }: CreatorRecord,
): ProviderCreator {
  const externalIds = createExternalIds(namespace, id);
  return { targetType: 'creator', kind, externalIds, name, sourceUrl: url };
}

/** Returns undefined if the company only ported or supported `game`. */
function getStudioRole(game: Game, companyId: string): string | undefined {
  const credits = mapGameCredits(game).filter(({ externalId }) => externalId.id === companyId);
  return joinLabels(credits.map(({ role }) => role));
}

/** Game studios and series. */
export class IgdbCreators {
  constructor(
    private readonly client: IgdbClient,
    private readonly clock: Clock,
  ) {}

  /** Matches the start of a name, because companies have no text search. Games bring their series. */
  async searchStudios(query: string, options: ProviderRequestOptions): Promise<ProviderCreator[]> {
    if (query.length < MIN_STUDIO_QUERY_LENGTH) return [];
    const clauses = `where name ~ ${quotePhrase(query)}* & developed != null; sort id asc; limit ${MAX_STUDIO_RESULT_COUNT};`;
    const companies = await this.client.queryCreators('companies', clauses, options);
    return companies.map((company) => mapCreator(STUDIO_SOURCE, company));
  }

  /** A link holds a slug, and an account export holds an id. */
  async findCreator(
    { source: sourceName, type, id }: ExternalId,
    options: ProviderRequestOptions,
  ): Promise<ProviderCreator | undefined> {
    const source = SOURCES.find(
      ({ namespace }) =>
        sourceName === namespace.source &&
        [namespace.type, `${namespace.type}-slug`].includes(type),
    );
    if (!source) return undefined;
    const clauses =
      type === source.namespace.type
        ? `where id = ${Number(id)};`
        : `where slug = ${quotePhrase(id)};`;
    const [record] = await this.client.queryCreators(source.endpoint, clauses, options);
    return record && mapCreator(source, record);
  }

  async fetchCreator(
    reference: CreatorReference,
    options: ProviderRequestOptions,
  ): Promise<ProviderCreatorDetails | null> {
    const source = SOURCES.find(({ kind }) => kind === reference.kind);
    const id = source && getIds(reference, source.namespace)[0];
    if (!id) return null;

    const [record] = await this.client.queryCreators(
      source.endpoint,
      `where id = ${Number(id)};`,
      options,
    );
    const creator = mapCreator(source, requireRecord(record, id));
    const games = await this.client.queryGames(
      `where ${source.gameField} = (${Number(id)}) & ${GAME_FILTER}; sort id desc; limit ${MAX_GAME_COUNT};`,
      options,
    );
    const items = games.flatMap((game): ProviderWork[] => {
      if (source === SERIES_SOURCE) return [this.mapWork(game)];
      const role = getStudioRole(game, id);
      return role ? [{ ...this.mapWork(game), role }] : [];
    });
    return { creator, items, isExhaustive: games.length < MAX_GAME_COUNT };
  }

  private mapWork(game: Game): ProviderItem {
    const dates = [game.first_release_date, ...game.release_dates.map(({ date }) => date)];
    return dates.every((date) => isBackCatalog(date, this.clock))
      ? mapGameSummary(game)
      : mapGame(game);
  }
}
