import { groupBy, removeDuplicates } from '../../lib/collections.js';
import type { ProviderItem } from '../entries.js';
import { getIds } from '../mapping.js';
import {
  BOOK_WORK,
  createWorkIds,
  getAuthorKeyOfWork,
  getTitleKey,
  isPlaceholderTitle,
  removeSubtitle,
} from './identity.js';

const DERIVED_PRODUCT_PATTERNS = [
  /\bbox(?:ed)?[- ]?set\b|\bomnibus\b|\bbundle$/i,
  /\b(?:e?books?|series|trilogy) (?:bundle|collection|set)\b|\bbooks? \d+ ?[-–&] ?\d+/i,
  /\bstudy guide\b|\bsummary (?:of|and analysis|& analysis)\b|\b(?:spark|cliffs)notes\b/i,
  /\bsampler\b|\bfree preview\b|\bsneak peek\b|\bdramatized adaptation\b|\(\d+ of \d+\)/i,
  /\b\d+[- ]?(?:c|copy) (?:\w+ )?(?:carton|display|prepack)\b/i,
];

export interface Book {
  item: ProviderItem;
  /** ISO 639-1 codes of the book's editions. */
  languages: string[];
}

/** Whether `title` names a box set, study guide or other product made from existing books. */
export function isDerivedProduct(title: string): boolean {
  return DERIVED_PRODUCT_PATTERNS.some((pattern) => pattern.test(title));
}

/** Another provider can know the oldest of the `items` that share a title without its subtitle. */
function addAliasIds(items: ProviderItem[]): ProviderItem[] {
  const oldestItems = new Set(
    removeDuplicates(items, ({ title }) => getTitleKey(removeSubtitle(title))),
  );
  return items.map((item) => {
    const mainTitle = removeSubtitle(item.title);
    if (mainTitle === item.title || !oldestItems.has(item)) return item;
    const authorKeys = getIds(item, BOOK_WORK).map(getAuthorKeyOfWork);
    return { ...item, aliasIds: createWorkIds(mainTitle, authorKeys) };
  });
}

/** Of two entries for one book the first names it, so a placeholder title goes after a real one. */
function compareBooks({ item: left }: Book, { item: right }: Book): number {
  return (
    (left.year ?? 0) - (right.year ?? 0) ||
    Number(isPlaceholderTitle(left.title)) - Number(isPlaceholderTitle(right.title))
  );
}

/**
 * Returns an author's dated books, oldest first. An undated record is a gap in the catalog and not
 * an announcement.
 *
 * Providers do not link a translation to its original. A book that has no edition in the author's
 * most frequent language counts as one and gets `language`, which hides it from other readers.
 */
export function createBibliography(books: Book[]): ProviderItem[] {
  const datedBooks = books.filter(({ item }) => item.year !== undefined).sort(compareBooks);
  const allLanguages = datedBooks.flatMap(({ languages }) => [...new Set(languages)]);
  const [mostFrequent] = [...groupBy(allLanguages, (language) => language).values()].sort(
    (left, right) => right.length - left.length,
  );

  const items = datedBooks.map(({ item, languages }) =>
    mostFrequent && languages.includes(mostFrequent[0])
      ? item
      : { ...item, language: languages[0] },
  );
  return addAliasIds(items);
}
