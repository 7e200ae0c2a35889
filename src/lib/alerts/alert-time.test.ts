import { addLocalDays, rescheduleAlert } from './alert-time';

const ALERT = {
  sendAt: '2027-02-12T08:00:00.000Z',
  expiresAt: '2027-02-12T21:00:00.000Z',
  localDate: '2027-02-12',
  localHour: 8,
  timeZone: 'Europe/London',
};

it.each([
  ['America/Los_Angeles', '2027-02-12', 8, '2027-02-12T16:00:00.000Z'],
  ['Pacific/Auckland', '2027-02-12', 8, '2027-02-11T19:00:00.000Z'],
  ['Asia/Kolkata', '2027-02-12', 0, '2027-02-11T18:30:00.000Z'],
  ['America/New_York', '2027-03-14', 8, '2027-03-14T12:00:00.000Z'],
  ['America/New_York', '2027-03-14', 2, '2027-03-14T07:00:00.000Z'],
  ['America/New_York', '2027-11-07', 1, '2027-11-07T05:00:00.000Z'],
])('reschedules to %s on %s at hour %i', (timeZone, localDate, localHour, expectedSendAt) => {
  expect(rescheduleAlert(ALERT, { timeZone, localDate, localHour }).sendAt).toBe(expectedSendAt);
});

it('keeps the instant of an alert without a local time', () => {
  const alert = { ...ALERT, localDate: null, localHour: null };

  expect(rescheduleAlert(alert, { timeZone: 'Asia/Tokyo' }).sendAt).toBe(ALERT.sendAt);
});

it('counts days from the local date', () => {
  expect(addLocalDays(Date.parse('2027-02-12T20:00:30Z'), 2, 'Asia/Tokyo')).toBe('2027-02-15');
});
