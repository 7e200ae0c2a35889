import { createCustomSummary } from '@/lib/custom-items/summary';
import { EMPTY_PROGRESS } from '@/lib/offline/mutations/follow-lists';

import { applyCustomItemWrites } from './custom-items';
import { selectUpNextPage } from './selection';

function createWrite(kind, title, date) {
  const item = { id: 'custom', isFollowed: true, customItem: { isSearchEnabled: true } };
  const values = { title, category: 'book', period: { date, datePrecision: 'day' } };
  const summary = createCustomSummary(item, values, '2027-02-01');
  return { kind, summary, rowState: { progress: EMPTY_PROGRESS } };
}

const CREATION = createWrite('custom_item', 'Ash', '2027-01-10');

it.each([
  ['a creation', [CREATION], ['Ash']],
  ['a new title', [CREATION, createWrite('custom_item_update', 'Ember', '2027-01-10')], ['Ember']],
  ['a future date', [CREATION, createWrite('custom_item_update', 'Ash', '2027-03-01')], []],
])('updates Up Next for %s', (_description, mutations, expectedTitles) => {
  const candidates = applyCustomItemWrites([], mutations, 'maya');

  const page = selectUpNextPage({ candidates }, 'maya', { activity: 'read', memberIds: ['maya'] });

  expect(page.entries.map(({ item }) => item.title)).toEqual(expectedTitles);
});
