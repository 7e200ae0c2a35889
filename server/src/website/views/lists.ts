import type { Category } from '../../lib/catalog-enums.js';
import { groupBy } from '../../lib/collections.js';
import { formatList } from '../../lib/text.js';
import { CATEGORY_PLURAL_LABELS, type LabelViewer } from '../../modules/catalog/releases/labels.js';
import type {
  CategoryCounts,
  ListGroup,
  MyListCreatorEntry,
} from '../../modules/lists/my-list/schemas.js';
import { createPath } from '../paths.js';
import { joinFacts } from './dates.js';
import type { PageLink } from './message.js';
import { createCreatorRow, createItemRow, type Row, type RowSection } from './rows.js';

export interface Tab extends PageLink {
  isCurrent: boolean;
  count?: number;
}

const GROUP_HEADINGS: Record<ListGroup, string> = {
  coming_soon: 'Coming Soon',
  awaiting_season: 'Awaiting Next Season',
  aired: 'Aired',
  out_now: 'Out Now',
  upcoming: 'Upcoming',
  undated: 'Date TBA',
  creators: 'Artists',
  released: 'Released',
};

const CATEGORY_HEADINGS: Partial<Record<Category, Partial<Record<ListGroup, string>>>> = {
  movie: { creators: 'People and Series' },
  book: { creators: 'Authors' },
  game: { creators: 'Studios and Series' },
  event: { creators: 'Performers', released: 'Past' },
};

export function createListSections<Entry extends { group: ListGroup }>(
  category: Category | null,
  entries: Entry[],
  createRow: (entry: Entry) => Row,
): RowSection[] {
  const categoryHeadings = category && CATEGORY_HEADINGS[category];
  return [...groupBy(entries, (entry) => entry.group)].map(([group, groupEntries]) => ({
    heading: categoryHeadings?.[group] ?? GROUP_HEADINGS[group],
    rows: groupEntries.map(createRow),
  }));
}

export function createCategoryTabs(
  pathname: string,
  categories: readonly Category[],
  counts: CategoryCounts,
  currentCategory: Category | null,
): Tab[] {
  return categories.map((category) => ({
    label: CATEGORY_PLURAL_LABELS[category],
    href: createPath(pathname, { category }),
    isCurrent: category === currentCategory,
    count: counts[category],
  }));
}

export function createFollowedCreatorRow(
  { creator, nextItem }: Pick<MyListCreatorEntry, 'creator' | 'nextItem'>,
  viewer: LabelViewer,
): Row {
  if (!nextItem) return { ...createCreatorRow(creator), note: 'Nothing announced' };
  const { note, daysUntil } = createItemRow(nextItem, viewer);
  return { ...createCreatorRow(creator), note: joinFacts([nextItem.title, note]), daysUntil };
}

/** "Books, TV and Movies" */
export function formatCategories(categories: Category[]): string {
  return formatList(categories.map((category) => CATEGORY_PLURAL_LABELS[category]));
}
