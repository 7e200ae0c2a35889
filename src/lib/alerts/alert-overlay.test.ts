import { applyAlertHours, applyToAlerts, listCurrentAlerts } from './alert-overlay';

const ALERT = {
  dedupeKey: 'key',
  kind: 'release',
  itemId: 'book',
  followedTargetIds: ['book', 'author'],
  prompt: null,
  sendAt: '2027-02-12T08:00:00.000Z',
  expiresAt: '2027-02-12T21:00:00.000Z',
  localDate: '2027-02-12',
  localHour: 8,
  timeZone: 'Europe/London',
};

function createUnfollow(targetId) {
  return { kind: 'follow', targetId, isFollowed: false };
}

it('keeps an alert while another follow leads to its item', () => {
  expect(applyToAlerts([ALERT], [createUnfollow('book')])).toEqual([ALERT]);
});

it('removes an alert once every follow that leads to its item is gone', () => {
  expect(applyToAlerts([ALERT], [createUnfollow('book'), createUnfollow('author')])).toEqual([]);
});

it('removes the alert of a muted item whose creator is followed', () => {
  const mute = { kind: 'follow_options', targetId: 'book', options: { isMuted: true } };

  expect(applyToAlerts([ALERT], [mute])).toEqual([]);
});

it('prefers the hour of the alert’s kind to alertHour', () => {
  const [alert] = applyAlertHours([ALERT], { alertHour: 7, alertHoursByKind: { release: 19 } });

  expect(alert.sendAt).toBe('2027-02-12T19:00:00.000Z');
});

it('keeps only family alerts when alertKinds is empty', () => {
  const familyAlert = { ...ALERT, kind: 'family' };
  const state = { mutations: [], answeredKeys: [], alertKinds: [], timeZone: ALERT.timeZone };

  expect(listCurrentAlerts([ALERT, familyAlert], state)).toEqual([familyAlert]);
});
