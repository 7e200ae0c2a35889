import {
  getDeviceDateTime,
  getNextMidnight,
  getOffsetMs,
  refreshDeviceTimeZone,
} from './time-zone';

/** As on Hermes, `Intl` reports `timeZone` while `Date` stays in London. */
function setSystemTimeZone(timeZone) {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone });
  refreshDeviceTimeZone();
}

afterEach(() => void jest.restoreAllMocks());

it('dates an instant in the new time zone after travel', () => {
  setSystemTimeZone('Asia/Tokyo');

  expect(getDeviceDateTime(Date.parse('2027-02-12T20:30:45Z'))).toEqual({
    date: '2027-02-13',
    time: '05:30',
  });
});

it('asks the system for a zone’s offset once a minute', () => {
  setSystemTimeZone('Asia/Tokyo');
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');

  for (const time of ['20:30:00', '20:30:59', '20:31:00']) {
    getDeviceDateTime(Date.parse(`2027-02-12T${time}Z`));
  }

  expect(formatToParts).toHaveBeenCalledTimes(2);
});

it.each([
  ['Asia/Tokyo', '2027-02-12T15:00Z', '2027-02-13T15:00Z'],
  ['Europe/London', '2027-03-28T00:00Z', '2027-03-28T23:00Z'],
  ['Europe/London', '2027-10-30T23:00Z', '2027-11-01T00:00Z'],
  ['America/Havana', '2027-03-13T12:00Z', '2027-03-14T05:00Z'],
])('finds the midnight in %s after %s', (timeZone, instant, expectedInstant) => {
  setSystemTimeZone(timeZone);

  expect(getNextMidnight(Date.parse(instant))).toBe(Date.parse(expectedInstant));
});

it.each([
  ['00', '12', 'am'],
  ['08', '8', 'am'],
  ['12', '12', 'pm'],
  ['20', '8', 'PM'],
])('reads hour %s when the system formats it as %s %s', (utcHour, hour, dayPeriod) => {
  const values = { day: '12', month: '02', year: '2027', hour, minute: '00', dayPeriod };
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockReturnValue(Object.entries(values).map(([type, value]) => ({ type, value })));

  expect(getOffsetMs(Date.parse(`2027-02-12T${utcHour}:00Z`), 'Europe/London')).toBe(0);
});
