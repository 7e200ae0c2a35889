import { groupBy } from '../../lib/collections.js';
import type { ProviderItem } from '../catalog-provider.js';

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

/**
 * Returns an author's dated books, oldest first. An undated record is a gap in the catalog and not
 * an announcement.
 *
 * Providers do not link a translation to its original. A book that has no edition in the author's
 * most frequent language counts as one and gets `language`, which hides it from other readers.
 */
export function createBibliography(books: Book[]): ProviderItem[] {
  const datedBooks = books
    .filter(({ item }) => item.year !== undefined)
    .sort((left, right) => (left.item.year ?? 0) - (right.item.year ?? 0));
  const allLanguages = datedBooks.flatMap(({ languages }) => [...new Set(languages)]);
  const [mostFrequent] = [...groupBy(allLanguages, (language) => language).values()].sort(
    (left, right) => right.length - left.length,
  );

  return datedBooks.map(({ item, languages }) =>
    mostFrequent && languages.includes(mostFrequent[0])
      ? item
      : { ...item, language: languages[0] },
  );
}
