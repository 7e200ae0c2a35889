import type { ListSection } from '@/components/ui/section-list';
import type { Category, ListGroup } from '@/lib/api/generated';

const LIST_GROUPS: { key: ListGroup; title: string }[] = [
  { key: 'coming_soon', title: 'Coming Soon' },
  { key: 'awaiting_season', title: 'Awaiting Next Season' },
  { key: 'aired', title: 'Aired' },
  { key: 'out_now', title: 'Out Now' },
  { key: 'upcoming', title: 'Upcoming' },
  { key: 'undated', title: 'Date TBA' },
  { key: 'creators', title: 'Following' },
  { key: 'released', title: 'Released' },
];

const CATEGORY_TITLES: Partial<Record<Category, Partial<Record<ListGroup, string>>>> = {
  book: { creators: 'Authors' },
  music: { creators: 'Artists' },
  event: { creators: 'Performers', released: 'Past' },
};

/** Groups the `entries` of `category` under their status headings, in display order. */
export function createListSections<Entry extends { group: ListGroup }>(
  entries: Entry[],
  category: Category,
): ListSection<Entry>[] {
  return LIST_GROUPS.map(({ key, title }) => ({
    key,
    title: CATEGORY_TITLES[category]?.[key] ?? title,
    items: entries.filter((entry) => entry.group === key),
  }));
}
