import { screen, waitFor } from '@testing-library/react-native';

import { listPendingAlerts } from '../../../test/support/alerts';
import { PAID_USER_FIELDS } from '../../../test/support/factories/accounts';
import { createAlert } from '../../../test/support/factories/alerts';
import { createWeeklyBrief } from '../../../test/support/factories/brief';
import { createAiredSeason, createShow } from '../../../test/support/factories/catalog';
import { enterText, pressButton } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';

const app = setUpScreens();

it('keeps a name that failed to save and saves it on Try again', async () => {
  await app.renderScreen('Account');
  const stopFailing = app.requests.fail('PATCH /me');
  await pressButton('Edit name');
  await enterText('Your name', ' Søren <b> ');
  await pressButton('Save');
  await screen.findByText(/Can’t reach Morrow/);

  stopFailing();
  await pressButton('Try again');

  expect(await screen.findByText('Søren <b>')).toBeOnTheScreen();
  expect(app.user.displayName).toBe('Søren <b>');
});

it('shows the version, credits and legal pages under About', async () => {
  const credit = { name: 'GeoNames', url: 'https://www.geonames.org', notice: 'City names' };
  await app.renderScreen('Account', { responses: { 'GET /credits': { credits: [credit] } } });
  await pressButton('About');
  await screen.findByText('Version 1.0.0');

  for (const name of ['Privacy', 'Terms', 'GeoNames']) await pressButton(name);

  expect(app.services.browser.openUrl.mock.calls.flat()).toEqual([
    `${app.serverUrl}/privacy`,
    `${app.serverUrl}/terms`,
    credit.url,
  ]);
});

describe('the Weekly Brief', () => {
  it('opens from its announcement', async () => {
    const show = createShow('Night Desk', createAiredSeason(1, 8));
    await app.renderScreen('Account', {
      user: { ...PAID_USER_FIELDS, followCount: 1 },
      responses: {
        'GET /alerts': { alerts: [createAlert('weekly_brief', null, 2)] },
        'GET /weekly-brief': createWeeklyBrief({
          unwatchedShows: [{ item: show, progress: show.progress }],
        }),
      },
    });
    await waitFor(() => expect(listPendingAlerts(app)).toMatchObject([{ kind: 'weekly_brief' }]));

    await app.services.pushGateway.fireAction('open', listPendingAlerts(app)[0]);

    expect(await screen.findByText('Still to watch')).toBeOnTheScreen();
  });

  it('is locked on the free plan', async () => {
    await app.renderScreen('Account');

    await pressButton(/^Weekly Brief/);

    expect(await screen.findByText('Unlock with Morrow Plus')).toBeOnTheScreen();
  });
});
