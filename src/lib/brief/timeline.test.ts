import { createBriefEntry } from '../../../test/support/factories/brief';
import { createTimeline } from './timeline';

const FRIDAY = '2027-01-08';
const SUNDAY_INDEX = 0;
const MONDAY_INDEX = 1;
const PREMIERE = { type: 'episode', season: 3, episodeNumber: 1, episodeCount: 1 };

function createDatedRows(dates, today = FRIDAY, weekStartsOn = MONDAY_INDEX) {
  return createTimeline(
    dates.map((date) => createBriefEntry(date, date)),
    today,
    weekStartsOn,
  );
}

function listHeadings(...timelineArguments) {
  return createDatedRows(...timelineArguments).map((row) => row.heading);
}

function listTypes(releases) {
  const entries = releases.map((release) => createBriefEntry('Title', '2027-01-09', release));
  return createTimeline(entries, FRIDAY, MONDAY_INDEX).map((row) => row.type);
}

it('heads next week, the rest of the month and each later month once', () => {
  const dates = ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18', '2027-02-01'];

  expect(listHeadings(dates)).toEqual([null, 'Next week', null, 'Rest of January', 'February']);
});

it('starts next week on the first weekday of the device', () => {
  expect(listHeadings(['2027-01-10'], FRIDAY, SUNDAY_INDEX)).toEqual(['Next week']);
});

it('says "Rest of" for a month that starts within next week', () => {
  expect(listHeadings(['2027-02-10'], '2027-01-29')).toEqual(['Rest of February']);
});

it('dates only the first row of each day', () => {
  const rows = createDatedRows(['2027-01-15', '2027-01-15', '2027-01-16']);

  expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});

it.each([
  ['card', PREMIERE],
  ['card', { type: 'theatrical' }],
  ['row', { type: 'album' }],
  ['row', { ...PREMIERE, episodeNumber: 5, episodeCount: 4 }],
  ['line', { ...PREMIERE, episodeNumber: 5 }],
])('gives a %s to %o', (expectedType, release) => {
  expect(listTypes([release])).toEqual([expectedType]);
});

it('never lists more than two cards in a row', () => {
  expect(listTypes(Array(4).fill(PREMIERE))).toEqual(['card', 'card', 'row', 'card']);
});
