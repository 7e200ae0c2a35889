import { parseSettings, type Environment } from '../../config.js';
import { runBatchQuery } from '../batch-query.js';
import type { CatalogProvider, ProviderRequestOptions } from '../catalog-provider.js';
import type { ExternalId, ProviderItem } from '../entries.js';
import { requireRecord, type ProviderConnection } from '../http/http-client.js';
import { createResolution, getIds, quotePhrase } from '../mapping.js';
import { addCreatorSearches } from '../search-wrappers.js';
import { GAME_FILTER, IgdbClient, settingsSchema } from './client.js';
import { IgdbCreators } from './creators.js';
import { IGDB_GAME, mapGame, STEAM_SOURCE } from './mapper.js';
import type { Game } from './schemas.js';

// `GAME_FILTER` with every add-on that has its own date: all types but bundles, mods and forks.
const SEARCH_FILTER = 'game_type = (0,1,2,4,6,7,8,9,10,11,13,14) & version_parent = null';

export function createIgdbProvider(
  connection: ProviderConnection,
  environment: Environment,
): CatalogProvider {
  const client = new IgdbClient(connection, parseSettings(settingsSchema, environment));
  const creators = new IgdbCreators(client, connection.clock);

  async function searchGames(
    query: string,
    options: ProviderRequestOptions,
  ): Promise<ProviderItem[]> {
    const clauses = `search ${quotePhrase(query)}; where ${SEARCH_FILTER}; limit 30;`;
    return (await client.queryGames(clauses, options)).map(mapGame);
  }

  async function findSteamGame(
    appId: string,
    options: ProviderRequestOptions,
  ): Promise<Game | undefined> {
    const games = await client.queryGames(
      `where external_games.uid = ${quotePhrase(appId)} & external_games.external_game_source = ${STEAM_SOURCE};`,
      options,
    );
    // The two conditions can match different listings of one game.
    return games.find((game) =>
      game.external_games.some(
        (listing) => listing.uid === appId && listing.external_game_source === STEAM_SOURCE,
      ),
    );
  }

  async function findGame(
    { source, type, id }: ExternalId,
    options: ProviderRequestOptions,
  ): Promise<Game | undefined> {
    switch (`${source}:${type}`) {
      case 'igdb:game':
        return (await client.queryGames(`where id = ${Number(id)};`, options))[0];
      case 'igdb:slug':
        return (await client.queryGames(`where slug = ${quotePhrase(id)};`, options))[0];
      case 'steam:app':
        return findSteamGame(id, options);
      default:
        return undefined;
    }
  }

  return {
    name: connection.name,
    categories: ['game'],
    refreshPolicy: { kinds: ['game', 'game_series', 'game_studio'], batchSize: 100 },
    credits: [{ name: 'IGDB', url: 'https://www.igdb.com', notice: 'Game data from IGDB.com.' }],

    search: addCreatorSearches(searchGames, [
      (query, options) => creators.searchStudios(query, options),
    ]),

    fetchCreator: (creator, options) => creators.fetchCreator(creator, options),

    async resolveExternalId(externalId, options) {
      const game = await findGame(externalId, options);
      return createResolution(
        game ? mapGame(game) : await creators.findCreator(externalId, options),
      );
    },

    /** IGDB has no 404: a successful lookup omits the id of a deleted game. */
    async fetchItem(item, options) {
      const [id] = getIds(item, IGDB_GAME);
      if (!id) return null;
      return mapGame(requireRecord(await findGame({ ...IGDB_GAME, id }, options), id));
    },

    fetchItems: (items, options) =>
      runBatchQuery(items, {
        namespace: IGDB_GAME,
        fetchRows: (ids) =>
          client.queryGames(`where id = (${ids.map(Number).join(',')}); limit 500;`, options),
        getRowIds: ({ id }) => [String(id)],
        createAnswer: ([game]) => (game ? mapGame(game) : null),
      }),

    async listPopularItems(today, options) {
      const filter = `${GAME_FILTER} & hypes > 0 & first_release_date >= ${Date.parse(today) / 1000}`;
      const clauses = `where ${filter}; sort hypes desc; limit 20;`;
      return (await client.queryGames(clauses, options)).map(mapGame);
    },
  };
}
