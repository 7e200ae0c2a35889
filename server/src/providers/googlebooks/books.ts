import { removeDuplicates } from '../../lib/collections.js';
import {
  BOOK_AUTHOR,
  getAuthorKey,
  getSurnameKey,
  isSameAuthor,
  listAuthorNames,
} from '../books/authors.js';
import { createBibliography } from '../books/bibliography.js';
import { BOOK_WORK, getAuthorKeyOfWork, getTitleKey, removeSubtitle } from '../books/identity.js';
import type { ProviderRequestOptions } from '../catalog-provider.js';
import type {
  CreatorReference,
  ItemReference,
  ProviderCreatorDetails,
  ProviderItem,
} from '../entries.js';
import { getIds, quotePhrase } from '../mapping.js';
import type { GoogleBooksClient } from './client.js';
import { getBookTitle, getIdentifyingTitle, groupEditions } from './editions.js';
import { GOOGLE_VOLUME, mapAuthor, mapBook } from './mapper.js';
import type { Volume } from './schemas.js';

// These bound the share of the daily quota that one much-reprinted author can use.
const MAX_AUTHOR_PAGE_COUNT = 10;
const MAX_PEN_NAME_COUNT = 2;

const FULL_NAME_PATTERN =
  /^(?<firstName>\p{sc=Latin}{3,}) (?:.* )?(?<surname>[\p{sc=Latin}'’-]{3,})$/u;

/** Returns the editions of `book` that a search for its title finds, without its namesakes. */
export async function searchEditions(
  client: GoogleBooksClient,
  book: ItemReference,
  options: ProviderRequestOptions,
): Promise<Volume[]> {
  const [authorKey] = getIds(book, BOOK_WORK).map(getAuthorKeyOfWork);
  if (!authorKey) return [];

  const mainTitle = removeSubtitle(book.title);
  const namesakes = await client.queryVolumes(
    {
      terms: { intitle: quotePhrase(mainTitle), inauthor: getSurnameKey(authorKey) },
      isMatch: (volume) =>
        volume.authors.some((name) => isSameAuthor(name, authorKey)) &&
        getTitleKey(removeSubtitle(getBookTitle(volume))) === getTitleKey(mainTitle),
    },
    options,
  );
  const isEdition = (volume: Volume): boolean =>
    getIds(book, GOOGLE_VOLUME).includes(volume.id) ||
    getTitleKey(getIdentifyingTitle(volume)) === getTitleKey(book.title);
  return groupEditions(namesakes, authorKey)
    .filter((editions) => editions.some(isEdition))
    .flat();
}

/** A volume is one edition, so its removal does not mean that the book is unlisted. */
export async function fetchBook(
  client: GoogleBooksClient,
  book: ItemReference,
  options: ProviderRequestOptions,
): Promise<ProviderItem | null> {
  const editions = await searchEditions(client, book, options);
  // Search results vary between calls. Without the known editions a reprint could set the date.
  const missingIds = getIds(book, GOOGLE_VOLUME).filter(
    (id) => !editions.some((edition) => edition.id === id),
  );
  const knownEditions = await Promise.all(missingIds.map((id) => client.findVolume(id, options)));
  const [first, ...others] = [...knownEditions, ...editions].filter((volume) => volume !== null);
  if (!first) return null;

  // Another form of the known author's name must not become a second creator.
  const [authorKey = ''] = getIds(book, BOOK_WORK).map(getAuthorKeyOfWork);
  const { item } = mapBook([first, ...others]);
  const creators = item.creators?.filter(
    ({ name }) => getAuthorKey(name) === authorKey || !isSameAuthor(name, authorKey),
  );
  return { ...item, creators };
}

/** Separate phrases for the first name and the surname match with or without a middle name. */
function createAuthorPhrases(name: string): string[] {
  const { firstName, surname } = FULL_NAME_PATTERN.exec(name)?.groups ?? {};
  return (firstName && surname ? [firstName, surname] : [name]).map(quotePhrase);
}

/** Returns the alternate names that a search for the first of `names` cannot find. */
function listPenNames(names: string[]): string[] {
  const nameWords = getAuthorKey(names[0] ?? '').split(' ');
  const penNames = names.filter(
    (name) => /^[\p{sc=Latin} .'’-]+$/u.test(name) && !nameWords.includes(getSurnameKey(name)),
  );
  return removeDuplicates(penNames, getSurnameKey).slice(0, MAX_PEN_NAME_COUNT);
}

/** Returns the books that credit `author` under any known name. */
export async function fetchBibliography(
  client: GoogleBooksClient,
  author: CreatorReference,
  options: ProviderRequestOptions,
): Promise<ProviderCreatorDetails | null> {
  const [authorKey] = getIds(author, BOOK_AUTHOR);
  if (!authorKey) return null;

  const names = listAuthorNames(author);
  const isKnownName = (name: string): boolean =>
    names.some((knownName) => isSameAuthor(name, knownName));
  const isMatch = (volume: Volume): boolean => volume.authors.some(isKnownName);
  const terms = { inauthor: createAuthorPhrases(author.name) };
  const volumes = await client.queryVolumes(
    { terms, plainWords: [quotePhrase(author.name)], isMatch, maxPageCount: MAX_AUTHOR_PAGE_COUNT },
    options,
  );
  for (const penName of listPenNames(names)) {
    const results = await client.searchVolumes(`inauthor:${quotePhrase(penName)}`, options);
    volumes.push(...results.filter(isMatch));
  }

  const renamedVolumes = volumes.map((volume) => ({
    ...volume,
    authors: [...new Set(volume.authors.map((name) => (isKnownName(name) ? author.name : name)))],
  }));
  const books = groupEditions(renamedVolumes, authorKey).map(mapBook);
  return { creator: mapAuthor(author.name), items: createBibliography(books) };
}
