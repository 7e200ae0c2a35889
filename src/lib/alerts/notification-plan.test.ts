import { planNotifications } from './notification-plan';

const NOW = Date.parse('2027-02-12T09:00:00Z');

function createAlert(dedupeKey, day, kind = 'release') {
  return {
    dedupeKey,
    kind,
    itemId: dedupeKey,
    title: dedupeKey,
    localDate: `2027-02-${day}`,
    sendAt: `2027-02-${day}T08:00:00Z`,
    expiresAt: `2027-02-${day}T21:00:00Z`,
  };
}

it('sends the due alerts and the soonest 60 future ones', () => {
  const futureAlerts = Array.from({ length: 61 }, (_, index) =>
    createAlert(`future-${index}`, 13, 'delay'),
  );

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

it('reports a release that was shown offline under the server’s key, and does not repeat it', () => {
  const shownAlert = { ...createAlert('show', 12), dedupeKey: 'local' };

  expect(planNotifications([createAlert('show', 12)], [shownAlert], [], NOW)).toMatchObject({
    alertsToSend: [],
    sentAlerts: [{ dedupeKey: 'show' }],
  });
});

it('sends an overdue pending notification now', () => {
  const alerts = [createAlert('key', 12)];

  expect(planNotifications(alerts, alerts, ['key'], NOW)).toMatchObject({
    keysToCancel: ['key'],
    alertsToSend: alerts,
  });
});

it('leaves an overdue pending notification alone once it is no longer listed', () => {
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

describe('the prompts of one show', () => {
  function createPrompt(dedupeKey, day, { isRepeat = false, itemId = 'show' } = {}) {
    const alert = createAlert(dedupeKey, day, 'did_you_watch');
    return { ...alert, itemId, prompt: { isRepeat } };
  }

  it('sends only the repeat on a day that also has a new prompt', () => {
    const repeat = createPrompt('repeat', 13, { isRepeat: true });

    const plan = planNotifications([createPrompt('new', 13), repeat], [], ['new'], NOW);

    expect(plan).toMatchObject({ alertsToSend: [repeat], keysToCancel: ['new'] });
  });

  it('sends no second prompt after the day’s first has been answered', () => {
    const plan = planNotifications(
      [createPrompt('new', 12)],
      [createPrompt('repeat', 12)],
      [],
      NOW,
    );

    expect(plan.alertsToSend).toEqual([]);
  });

  it('sends the prompts of other days and other shows', () => {
    const prompts = [
      createPrompt('first', 13),
      createPrompt('other', 13, { itemId: 'other-show' }),
      createPrompt('next', 14),
    ];

    expect(planNotifications(prompts, [], [], NOW).alertsToSend).toEqual(prompts);
  });
});

describe('the releases of one morning', () => {
  const createReleases = (day) => ['a', 'b', 'c', 'd'].map((key) => createAlert(key, day));

  it('become a summary from the fourth on, and stay reported one by one', () => {
    const plan = planNotifications([...createReleases(13), createAlert('e', 14)], [], [], NOW);

    expect(plan.alertsToSend).toMatchObject([
      { itemId: null, body: 'a, b, c and d' },
      { dedupeKey: 'e' },
    ]);
    expect(plan.sentAlerts.map(({ dedupeKey }) => dedupeKey)).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  it('replace their summary when only three remain', () => {
    const { sentAlerts, alertsToSend } = planNotifications(createReleases(13), [], [], NOW);
    const pendingKeys = [alertsToSend[0].dedupeKey];
    const releases = createReleases(13).slice(0, 3);

    const plan = planNotifications(releases, sentAlerts, pendingKeys, NOW);

    expect(plan).toMatchObject({ keysToCancel: pendingKeys, alertsToSend: releases });
  });

  it('do not repeat a shown summary when a fifth is found', () => {
    const { sentAlerts } = planNotifications(createReleases(12), [], [], NOW);

    const plan = planNotifications(
      [...createReleases(12), createAlert('e', 12)],
      sentAlerts,
      [],
      NOW,
    );

    expect(plan.alertsToSend).toEqual([createAlert('e', 12)]);
  });
});
