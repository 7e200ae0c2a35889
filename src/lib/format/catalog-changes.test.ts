import { formatChangeDetail, formatChangeHeadline, formatRecency } from './catalog-changes';
import { createDateContext } from './dates';

const context = createDateContext('2027-01-20', 'GB', true);

function createRelease(type, date, fields = {}) {
  const datePrecision = date && 'day';
  return { type, date, datePrecision, platforms: [], season: null, episodeNumber: null, ...fields };
}

function createItem(category, fields = {}) {
  return { category, lifecycle: 'active', latestRelease: null, nextRelease: null, ...fields };
}

function createDateMove(release, isDelay) {
  const previousRelease = { ...release, date: '2027-02-12', datePrecision: 'day' };
  return { kind: 'date_moved', isDelay, release, previousRelease };
}

const concert = createItem('event', {
  subtitle: 'Albert Hall, Manchester',
  nextRelease: createRelease('event', '2027-03-12'),
});
const book = createItem('book', {
  subtitle: 'R. K. Vale',
  nextRelease: createRelease('publication', '2027-06-30', { datePrecision: 'month' }),
});
const movie = createItem('movie', { nextRelease: createRelease('theatrical', '2027-01-29') });

it.each([
  [
    'Delayed · PC: 12 February, 19 March',
    createDateMove(createRelease('game', '2027-03-19', { platforms: ['PC'] }), true),
  ],
  [
    'Delayed · S2 E6: 12 February, 19 February',
    createDateMove(createRelease('episode', '2027-02-19', { season: 2, episodeNumber: 6 }), true),
  ],
  ['Postponed: 12 February, Date TBA', createDateMove(createRelease('album', null), true)],
  [
    'Moved earlier: 12 February, 5 February',
    createDateMove(createRelease('album', '2027-02-05'), false),
  ],
  [
    'Date changed: 12 February, 2027',
    createDateMove(createRelease('album', '2027-12-31', { datePrecision: 'year' }), false),
  ],
  [
    'Season 4 has a date: Returns 2 April',
    { kind: 'date_set', release: createRelease('season', '2027-04-02', { season: 4 }) },
  ],
  [
    'Date announced: Out in Q3 2027',
    {
      kind: 'date_set',
      release: createRelease('game', '2027-09-30', { datePrecision: 'quarter' }),
    },
  ],
  [
    'Season 3 announced: Date TBA',
    { kind: 'new_season', release: createRelease('season', null, { season: 3 }) },
  ],
  ['New book announced: R. K. Vale · June 2027', { kind: 'new_work', item: book }],
  [
    'New live date near you: Albert Hall, Manchester · 12 Mar',
    { kind: 'new_event', item: concert },
  ],
  ['Tickets on sale: Albert Hall, Manchester · 12 Mar', { kind: 'tickets', item: concert }],
  ['Back on: Albert Hall, Manchester · 12 Mar', { kind: 'reinstated', item: concert }],
  [
    'New start time: Albert Hall, Manchester, 12 Mar, 20:00, 12 Mar, 18:30',
    {
      kind: 'time_changed',
      item: concert,
      previousRelease: { ...concert.nextRelease, time: '20:00' },
      release: { ...concert.nextRelease, time: '18:30' },
    },
  ],
  [
    'Delayed · Streaming on Netflix: 12 February, 19 March',
    createDateMove(createRelease('streaming', '2027-03-19', { platforms: ['Netflix'] }), true),
  ],
  ['New trailer: In cinemas 29 January', { kind: 'trailer', item: movie }],
  ['Cancelled: No further seasons', { kind: 'canceled', item: createItem('tv') }],
  ['No longer listed: No alerts until it is listed again', { kind: 'unlisted', item: movie }],
])('formats "%s"', (expected, change) => {
  const { venue, previousDate, text } = formatChangeDetail({ item: movie, ...change }, context);

  const detail = [venue, previousDate, text].filter(Boolean).join(', ');
  expect(`${formatChangeHeadline(change)}: ${detail}`).toBe(expected);
});

it.each([
  ['2027-01-21T00:10', 'Today'],
  ['2027-01-20T00:10', 'Today'],
  ['2027-01-19T23:50', 'Yesterday'],
  ['2027-01-14T12:00', 'Last 7 days'],
  ['2027-01-13T12:00', 'Earlier this month'],
  ['2026-12-31T12:00', 'December 2026'],
])('groups the local time %s under "%s"', (localTime, expected) => {
  expect(formatRecency(new Date(localTime).toISOString(), context.today)).toBe(expected);
});
