import type { ListSection } from '@/components/ui/section-list';
import type { Category, ListGroup } from '@/lib/api/generated';
import { LIST_GROUPS } from '@/lib/api/generated/constants.gen';

const GROUP_TITLES: Record<ListGroup, string> = {
  coming_soon: 'Coming Soon',
  awaiting_season: 'Awaiting Next Season',
  aired: 'Aired',
  out_now: 'Out Now',
  upcoming: 'Upcoming',
  undated: 'Date TBA',
  creators: 'Following',
  released: 'Released',
};

const CATEGORY_TITLES: Partial<Record<Category, Partial<Record<ListGroup, string>>>> = {
  movie: { creators: 'People and Series' },
  book: { creators: 'Authors' },
  music: { creators: 'Artists' },
  game: { creators: 'Studios and Series' },
  event: { creators: 'Performers', released: 'Past' },
};

/** Groups the `entries` of `category` under their status headings, in display order. */
export function createListSections<Entry extends { group: ListGroup }>(
  entries: Entry[],
  category: Category,
): ListSection<Entry>[] {
  return LIST_GROUPS.map((key) => ({
    key,
    title: CATEGORY_TITLES[category]?.[key] ?? GROUP_TITLES[key],
    items: entries.filter((entry) => entry.group === key),
  }));
}
