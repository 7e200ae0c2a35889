import { screen, waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { THEME_COLORS } from '@/lib/theme/colors';

import { getSession } from '../../../test/support/alerts';
import { returnToForeground } from '../../../test/support/device';
import { PAID_USER_FIELDS } from '../../../test/support/factories/accounts';
import { enterText, pressButton, pressControl } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { START_TIME } from '../../../test/support/start-time';
import { waitForSync } from '../../../test/support/tracking-screens';

const app = setUpScreens();

function renderSettings(plan: 'free' | 'paid' = 'free') {
  return app.renderScreen('Settings', { user: plan === 'paid' ? PAID_USER_FIELDS : {} });
}

function waitForSavedUser(expectedFields) {
  return waitFor(() => expect(app.user).toMatchObject(expectedFields));
}

describe('Appearance', () => {
  it('keeps an offline change through a restart and syncs it on reconnection', async () => {
    await renderSettings();
    app.setOnline(false);
    await pressControl('radio', 'Light');

    await app.restart();
    expect(await screen.findByText('Appearance')).toHaveStyle({
      color: THEME_COLORS.light.text,
    });

    app.setOnline(true);
    await waitForSavedUser({ theme: 'light' });
  });

  it('applies the chosen theme to the system’s own controls', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderSettings();

    await pressControl('radio', 'Light');

    expect(setColorScheme).toHaveBeenLastCalledWith('light');
  });

  it('refetches no release data after a theme change', async () => {
    await renderSettings();
    await waitForSync(app);
    const { queryClient, userStore } = getSession(app);
    const invalidateQueries = jest.spyOn(queryClient, 'invalidateQueries');

    await pressControl('radio', 'Light');
    await waitFor(() => expect(userStore.getState().pendingUpdate).toBeNull());

    expect(invalidateQueries).not.toHaveBeenCalled();
  });

  it('follows a change made on another device after a return to the foreground', async () => {
    await renderSettings();
    await waitForSync(app);
    app.updateUser({ theme: 'light' });

    returnToForeground();

    await waitFor(() =>
      expect(screen.getByText('Appearance')).toHaveStyle({ color: THEME_COLORS.light.text }),
    );
  });
});

describe('Alerts', () => {
  it('saves the alert time and closes the sheet', async () => {
    await renderSettings();

    await pressButton(/Alert time/);
    await pressControl('radio', '19:00');

    await waitForSavedUser({ alertHour: 19 });
    await waitFor(() =>
      expect(screen.queryByRole('radio', { name: '19:00' })).not.toBeOnTheScreen(),
    );
  });

  it('saves a switch that changes while another is being saved', async () => {
    await renderSettings();
    const releaseRequests = app.requests.delay('PATCH /me');

    await pressControl('switch', 'Release day');
    await pressControl('switch', 'Did You Watch?');
    releaseRequests();

    await waitForSavedUser({ alertKinds: [] });
    expect(screen.getByRole('switch', { name: 'Did You Watch?' })).not.toBeChecked();
  });

  it('switches release emails off', async () => {
    await renderSettings();

    await pressControl('switch', 'Release emails');

    await waitForSavedUser({ isReleaseEmailEnabled: false });
  });
});

describe('locale', () => {
  it('saves a region found by search', async () => {
    await renderSettings();

    await pressButton(/Region/);
    await enterText('Search countries', 'deutsch');
    await pressControl('radio', 'Germany');

    await waitForSavedUser({ region: 'DE' });
  });

  it('reports a new time zone and language, and keeps the region', async () => {
    await renderSettings();
    app.services.deviceLocale.getLocale.mockReturnValue({
      timeZone: 'America/New_York',
      region: 'US',
      language: 'es',
    });

    returnToForeground();

    expect(await screen.findByText('New York time')).toBeOnTheScreen();
    await waitForSavedUser({
      timeZone: 'America/New_York',
      region: 'GB',
      language: 'es',
    });
  });
});

describe('preferences', () => {
  it.each([/^Delays/, /^Calendar sync/])(
    'opens the Paywall from the locked row %s',
    async (name) => {
      await renderSettings();

      await pressButton(name);

      expect(await screen.findByText('Follow everything with Morrow Plus')).toBeOnTheScreen();
    },
  );

  it('saves the hour of one alert kind', async () => {
    await renderSettings('paid');

    await pressButton(/^Trailers/);
    await pressControl('radio', '19:00');

    await waitForSavedUser({ alertHour: 8, alertHoursByKind: { trailer: 19 } });
  });

  it('switches off a paid alert kind', async () => {
    await renderSettings('paid');

    await pressControl('switch', 'Delays');

    await waitForSavedUser({ alertKinds: expect.not.arrayContaining(['delay']) });
  });

  it('saves the digest frequency', async () => {
    await renderSettings();

    await pressButton(/^Digest/);
    await pressControl('radio', 'Monthly');

    await waitForSavedUser({ digest: 'monthly' });
  });

  it('shows another device’s change on foreground', async () => {
    await renderSettings();
    await waitForSync(app);
    app.updateUser({ familyChannel: 'both' });

    returnToForeground();

    expect(await screen.findByText('Push and email')).toBeOnTheScreen();
  });
});

describe('account data', () => {
  it.each([
    [/^Export calendar/, 'paid', 'morrow.ics'],
    [/^Export my data/, 'free', 'morrow-data.json'],
  ])('shares a file from %s', async (label, plan, name) => {
    app.api.setResponses({
      'POST /calendar/exports': { content: 'SUMMARY:Halcyon Station' },
      'GET /me/export': {
        exportedAt: START_TIME,
        account: {},
        records: { follows: [{ title: 'Halcyon Station' }] },
      },
    });
    await renderSettings(plan);

    await pressButton(label);

    await waitFor(() =>
      expect(app.services.fileSharing.files).toMatchObject([
        { name, content: expect.stringContaining('Halcyon Station') },
      ]),
    );
  });

  it('does not warn a user without a household about leaving one', async () => {
    await renderSettings();

    await pressButton('Delete my account');

    expect(await screen.findByText(/deleted for good/)).not.toHaveTextContent(/household/);
  });

  it('stays signed in when the deletion cannot be sent', async () => {
    await renderSettings();
    app.setOnline(false);

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(await screen.findByText(/Can’t reach Morrow/)).toBeOnTheScreen();
  });
});
