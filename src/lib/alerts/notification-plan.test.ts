import { planNotifications } from './notification-plan';

const NOW = Date.parse('2027-02-12T09:00:00Z');

function createAlert(dedupeKey, day, kind = 'release') {
  return {
    dedupeKey,
    kind,
    sendAt: `2027-02-${day}T08:00:00Z`,
    expiresAt: `2027-02-${day}T21:00:00Z`,
  };
}

it('sends the due alerts and the soonest 60 future ones', () => {
  const futureAlerts = Array.from({ length: 61 }, (_, index) => createAlert(`future-${index}`, 13));

  const plan = planNotifications([createAlert('due', 12), ...futureAlerts], [], [], NOW);

  expect(plan.alertsToSend).toEqual([createAlert('due', 12), ...futureAlerts.slice(0, 60)]);
});

it('skips an expired alert', () => {
  expect(planNotifications([createAlert('old', 11)], [], [], NOW).alertsToSend).toEqual([]);
});

it('does not send a shown key again when the server lists it for a later time', () => {
  const plan = planNotifications([createAlert('key', 13)], [createAlert('key', 11)], [], NOW);

  expect(plan.alertsToSend).toEqual([]);
});

it('leaves an overdue pending notification alone', () => {
  expect(planNotifications([], [createAlert('key', 12)], ['key'], NOW).keysToCancel).toEqual([]);
});

it('cancels and forgets a future notification that is no longer listed', () => {
  const plan = planNotifications([], [createAlert('key', 13)], ['key'], NOW);

  expect(plan).toMatchObject({ keysToCancel: ['key'], sentAlerts: [] });
});

it('removes a shown prompt that is no longer listed', () => {
  const plan = planNotifications([], [createAlert('key', 12, 'did_you_watch')], [], NOW);

  expect(plan.keysToCancel).toEqual(['key']);
});
