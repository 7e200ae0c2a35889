import { screen, waitFor } from '@testing-library/react-native';

import { updateCurrentUser } from '@/lib/api/generated';
import { THEME_COLORS } from '@/lib/theme/colors';

import { setUpApp } from './support/app-harness';
import { waitForServerUser } from './support/billing-screens';
import { returnToForeground } from './support/device';
import { enterText, openSettings, pressButton, pressControl } from './support/interactions';
import { waitForSync } from './support/tracking-screens';

const app = setUpApp();

describe('Appearance', () => {
  it('keeps an offline change through a restart and syncs it on reconnection', async () => {
    const account = await openSettings(app);
    app.setOnline(false);
    await pressControl('radio', 'Light');

    await app.restart();
    expect(await screen.findByRole('heading', { name: 'My Brief' })).toHaveStyle({
      color: THEME_COLORS.light.text,
    });

    app.setOnline(true);
    await waitForServerUser(account, { theme: 'light' });
  });

  it('follows a change made on another device after a return to the foreground', async () => {
    const { client } = await openSettings(app);
    await waitForSync(app);
    await updateCurrentUser({ client, body: { theme: 'light' } });

    returnToForeground();

    await waitFor(() =>
      expect(screen.getByText('Appearance')).toHaveStyle({ color: THEME_COLORS.light.text }),
    );
  });
});

describe('Alerts', () => {
  it('saves the alert time and closes the sheet', async () => {
    const account = await openSettings(app);

    await pressButton(/Alert time/);
    await pressControl('radio', '19:00');

    await waitForServerUser(account, { alertHour: 19 });
    await waitFor(() =>
      expect(screen.queryByRole('radio', { name: '19:00' })).not.toBeOnTheScreen(),
    );
  });

  it('saves a switch that changes while another is being saved', async () => {
    const account = await openSettings(app);
    const releaseRequests = app.requests.delay('PATCH /me');

    await pressControl('switch', 'Release day');
    await pressControl('switch', 'Did You Watch?');
    releaseRequests();

    await waitForServerUser(account, { alertKinds: [] });
    expect(screen.getByRole('switch', { name: 'Did You Watch?' })).not.toBeChecked();
  });

  it('switches release emails off', async () => {
    const account = await openSettings(app);

    await pressControl('switch', 'Release emails');

    await waitForServerUser(account, { isReleaseEmailEnabled: false });
  });
});

describe('locale', () => {
  it('saves a region found by search', async () => {
    const account = await openSettings(app);

    await pressButton(/Region/);
    await enterText('Search countries', 'deutsch');
    await pressControl('radio', 'Germany');

    await waitForServerUser(account, { region: 'DE' });
  });

  it('reports a new time zone and language, and keeps the region', async () => {
    const account = await openSettings(app);
    app.services.deviceLocale.getLocale.mockReturnValue({
      timeZone: 'America/New_York',
      region: 'US',
      language: 'es',
    });

    returnToForeground();

    expect(await screen.findByText('New York time')).toBeOnTheScreen();
    await waitForServerUser(account, {
      timeZone: 'America/New_York',
      region: 'GB',
      language: 'es',
    });
  });
});

describe('Account', () => {
  it('keeps a name that failed to save and saves it on Try again', async () => {
    const account = await app.launchSignedIn();
    const stopFailing = app.requests.fail('PATCH /me');
    await pressButton('Account');
    await pressButton('Edit name');
    await enterText('Your name', ' Søren <b> ');
    await pressButton('Save');
    await screen.findByText(/Can’t reach Morrow/);

    stopFailing();
    await pressButton('Try again');

    expect(await screen.findByText('Søren <b>')).toBeOnTheScreen();
    await waitForServerUser(account, { displayName: 'Søren <b>' });
  });
});
