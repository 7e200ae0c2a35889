import {
  countDaysUntil,
  createDateContext,
  formatDate,
  formatDayDistance,
  formatHour,
  formatImminentDay,
  formatRuntime,
  formatTime,
} from './dates';

const TODAY = '2027-01-08';
const britishContext = createDateContext(TODAY, 'GB', true);
const americanContext = createDateContext(TODAY, 'US', false);

describe('formatDate', () => {
  it.each([
    ['short', '12 Feb', 'Feb 12'],
    ['long', '12 February', 'February 12'],
    ['weekdayShort', 'Fri 12 Feb', 'Fri, Feb 12'],
    ['weekdayLong', 'Friday 12 February', 'Friday, February 12'],
  ])('orders the %s style by region', (style, expectedBritish, expectedAmerican) => {
    expect(formatDate('2027-02-12', britishContext, style)).toBe(expectedBritish);
    expect(formatDate('2027-02-12', americanContext, style)).toBe(expectedAmerican);
  });

  it('includes a year other than the current one', () => {
    expect(formatDate('2028-02-12', britishContext)).toBe('12 Feb 2028');
    expect(formatDate('2026-12-25', americanContext)).toBe('Dec 25, 2026');
  });
});

describe('formatTime', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['21:30', '9:30 PM'],
  ])('formats %s for both clocks', (time, expected) => {
    expect(formatTime(time, britishContext)).toBe(time);
    expect(formatTime(time, americanContext)).toBe(expected);
  });

  it('prefers the device clock setting to the region', () => {
    expect(formatHour(8, createDateContext(TODAY, 'US', true))).toBe('08:00');
  });
});

describe('relative days', () => {
  it('counts calendar days across a daylight saving transition', () => {
    expect(countDaysUntil('2027-03-29', '2027-03-27')).toBe(2);
  });

  it.each([
    ['2027-01-07', null],
    ['2027-01-08', 'Today'],
    ['2027-01-09', 'Tomorrow'],
    ['2027-01-10', null],
  ])('formatImminentDay(%s) returns %s', (date, expected) => {
    expect(formatImminentDay(date, TODAY)).toBe(expected);
  });

  it.each([
    ['2027-01-05', '3 days ago'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-15', 'In 7 days'],
  ])('formatDayDistance(%s) returns %s', (date, expected) => {
    expect(formatDayDistance(date, TODAY)).toBe(expected);
  });
});

it.each([
  [45, '45 min'],
  [120, '2 h'],
  [138, '2 h 18 min'],
])('formatRuntime(%i) returns %s', (runtimeMinutes, expected) => {
  expect(formatRuntime(runtimeMinutes)).toBe(expected);
});
