import { DAY_MS } from '../../lib/time.js';
import { createRevision, getRevisionYear, runBatchQuery } from '../batch-query.js';
import { BOOK_AUTHOR } from '../books/authors.js';
import { isDerivedProduct } from '../books/bibliography.js';
import { MAX_AUTHOR_COUNT } from '../books/identity.js';
import type { CatalogProvider, ProviderRequestOptions } from '../catalog-provider.js';
import type {
  CreatorReference,
  ExternalId,
  ProviderCreator,
  ProviderEntry,
  ProviderItem,
} from '../entries.js';
import { requireRecord, type ProviderConnection } from '../http/http-client.js';
import { createResolution, getIds } from '../mapping.js';
import { OpenLibraryClient } from './client.js';
import {
  findPrincipalAuthor,
  mapAuthor,
  mapAuthorWorks,
  mapWorkDetails,
  mapWorkResult,
  mapWorkSummary,
  OPEN_LIBRARY_AUTHOR,
  OPEN_LIBRARY_WORK,
} from './mapper.js';
import type { Edition } from './schemas.js';

const MAX_AUTHOR_RESULTS = 3;

export function createOpenLibraryProvider(connection: ProviderConnection): CatalogProvider {
  const client = new OpenLibraryClient(connection);

  async function findAuthor(
    id: string,
    options: ProviderRequestOptions,
  ): Promise<ProviderCreator | null> {
    const author = await client.findAuthor(id, options);
    return author && mapAuthor(author, await client.searchAuthors(author.name, options));
  }

  /** `workIds` are duplicate records of one book, any of which can hold its first edition. */
  async function findBook(
    workIds: string[],
    options: ProviderRequestOptions,
  ): Promise<ProviderItem | null> {
    const records = await Promise.all(workIds.map((id) => client.findWork(id, options)));
    const works = records.filter((record) => record !== null);
    const [work] = works;
    if (!work) return null;

    const authorIds = work.authors.slice(0, MAX_AUTHOR_COUNT).map(({ author }) => author.key);
    const [publishDates, authors] = await Promise.all([
      Promise.all(works.map((record) => client.listPublishDates(record, options))),
      Promise.all(authorIds.map((id) => findAuthor(id, options))),
    ]);
    return mapWorkDetails(
      work,
      publishDates.flat(),
      authors.filter((author) => author !== null),
    );
  }

  async function findBookOfEdition(
    edition: Edition | null,
    options: ProviderRequestOptions,
  ): Promise<ProviderItem | null> {
    const key = edition?.works[0]?.key;
    if (!key) return null;
    return (await findBook([key], options)) ?? mapWorkSummary({ ...edition, key }, []);
  }

  async function findEntry(
    { source, type, id }: ExternalId,
    options: ProviderRequestOptions,
  ): Promise<ProviderEntry | null> {
    switch (`${source}:${type}`) {
      case 'openlibrary:author':
        return findAuthor(id, options);
      case 'openlibrary:work':
        return findBook([id], options);
      case 'openlibrary:edition':
        return findBookOfEdition(await client.findEdition(id, options), options);
      case 'isbn:edition':
        return findBookOfEdition(await client.findEditionByIsbn(id, options), options);
      default:
        return null;
    }
  }

  /** An author whom only Google Books has found is identified by name. */
  async function findAuthorId(
    creator: CreatorReference,
    options: ProviderRequestOptions,
  ): Promise<string | undefined> {
    const [id] = getIds(creator, OPEN_LIBRARY_AUTHOR);
    if (id || getIds(creator, BOOK_AUTHOR).length === 0) return id;
    return findPrincipalAuthor(creator.name, await client.searchAuthors(creator.name, options))
      ?.key;
  }

  return {
    name: connection.name,
    categories: ['book'],
    refreshPolicy: { kinds: ['book', 'author'], batchSize: 50, missIntervalMs: 30 * DAY_MS },
    credits: [
      {
        name: 'Open Library',
        url: 'https://openlibrary.org',
        notice: 'Book and author data from Open Library.',
      },
    ],

    async search(query, options) {
      const [works, authors] = await Promise.all([
        client.searchWorks(query, options),
        client.searchAuthors(query, options).catch(() => []),
      ]);
      const books = works.filter(({ title }) => !isDerivedProduct(title)).map(mapWorkResult);
      const principalAuthor = findPrincipalAuthor(query, authors);
      const creators = [...new Set(principalAuthor ? [principalAuthor, ...authors] : authors)]
        .slice(0, MAX_AUTHOR_RESULTS)
        .map((author) => mapAuthor({ ...author, photos: [] }, authors));
      return principalAuthor ? [...creators, ...books] : [...books, ...creators];
    },

    async resolveExternalId(externalId, options) {
      return createResolution(await findEntry(externalId, options));
    },

    async fetchItem(item, options) {
      const ids = getIds(item, OPEN_LIBRARY_WORK);
      return ids.length > 0 ? requireRecord(await findBook(ids, options), ids.join(', ')) : null;
    },

    checkCreators: (creators, options) =>
      runBatchQuery(creators, {
        namespace: OPEN_LIBRARY_AUTHOR,
        fetchRows: (ids) =>
          client.searchRecentWorks(ids, getRevisionYear(connection.clock), options),
        getRowIds: (work) => work.author_key,
        createAnswer: (works) => ({ revision: createRevision(works) }),
      }),

    async fetchCreator(reference, options) {
      const id = await findAuthorId(reference, options);
      if (!id) return null;

      const creator = requireRecord(await findAuthor(id, options), id);
      // The id of a merged author differs from `id`.
      const [currentId = id] = getIds(creator, OPEN_LIBRARY_AUTHOR);
      return { creator, items: mapAuthorWorks(await client.listAuthorWorks(currentId, options)) };
    },
  };
}
