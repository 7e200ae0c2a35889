import { screen, waitFor } from '@testing-library/react-native';

import { deleteAccount } from '@/lib/api/generated';
import { createFollowMutation, getMutationTarget } from '@/lib/offline/mutations';

import { TEST_LOCALE } from './support/accounts';
import {
  getLocalInstant,
  getSession,
  launchShowFollower,
  listDeliveredAlerts,
  listPendingAlerts,
  listReleaseEmails,
  RELEASE_INSTANT,
  SHOW_TITLE,
} from './support/alerts';
import { setUpApp } from './support/app-harness';
import { returnToForeground } from './support/device';
import { pressButton, pressControl } from './support/interactions';
import { fetchItem, followItem } from './support/tracking';
import { findItemHeading } from './support/tracking-screens';

const app = setUpApp();

function getNextSendAt() {
  return Math.min(...listPendingAlerts(app).map((alert) => Date.parse(alert.sendAt)));
}

describe('release day', () => {
  it('does not repeat an alert that was shown while the app was closed', async () => {
    await launchShowFollower(app);
    app.terminate();
    await app.setClock(RELEASE_INSTANT);

    await app.launch();
    await getSession(app).alertSync.synchronize();

    expect(listDeliveredAlerts(app)).toHaveLength(1);
  });

  it('opens the title from a cold start when the alert is tapped', async () => {
    await launchShowFollower(app);
    app.terminate();
    await app.setClock(RELEASE_INSTANT);

    await app.services.pushGateway.fireAction('open', listDeliveredAlerts(app)[0]);
    await app.launch();

    expect(await findItemHeading(SHOW_TITLE)).toBeOnTheScreen();
  });

  it('schedules a follow made elsewhere in the background task', async () => {
    const { client } = await launchShowFollower(app);
    const item = await followItem(client, 'Crown of Ash');

    await app.services.backgroundTask.runTask();

    expect(listPendingAlerts(app).map((alert) => alert.itemId)).toContain(item.id);
  });

  it('removes every notification at sign-out', async () => {
    await launchShowFollower(app);

    await app.runtime.sessionManager.signOut();

    expect(listPendingAlerts(app)).toEqual([]);
  });

  it('removes every notification after the account was deleted on another device', async () => {
    const { client } = await launchShowFollower(app);
    await deleteAccount({ client });

    await app.services.backgroundTask.runTask();

    await waitFor(() => expect(listPendingAlerts(app)).toEqual([]));
  });
});

describe('offline changes', () => {
  const options = { isMuted: true };

  it.each([
    ['an unfollow', (show) => createFollowMutation(show, false)],
    [
      'a mute',
      (show) => ({
        kind: 'follow_options',
        ...getMutationTarget(show),
        targetType: 'item',
        options,
      }),
    ],
  ])('cancels a title’s notifications after %s', async (_name, createMutation) => {
    const { show } = await launchShowFollower(app);
    app.setOnline(false);

    await getSession(app).mutationQueue.enqueue(createMutation(show));

    await waitFor(() => expect(listPendingAlerts(app)).toEqual([]));
  });

  it('reschedules for 08:00 in a new time zone', async () => {
    await launchShowFollower(app);
    const [{ localDate }] = listPendingAlerts(app);
    app.setOnline(false);

    app.services.deviceLocale.getLocale.mockReturnValue({
      ...TEST_LOCALE,
      timeZone: 'America/Lima',
    });
    returnToForeground();

    await waitFor(() => expect(getNextSendAt()).toBe(Date.parse(`${localDate}T08:00:00-05:00`)));
  });

  it('reschedules for a new alert time', async () => {
    await launchShowFollower(app);
    app.setOnline(false);

    app.openLink('morrow://settings');
    await pressButton(/Alert time/);
    await pressControl('radio', '09:00');

    await waitFor(() => expect(getNextSendAt()).toBe(getLocalInstant(1, 9)));
  });
});

describe('permission', () => {
  it('is requested after the first follow, whose alerts are then scheduled', async () => {
    const requestPermission = jest.spyOn(app.services.pushGateway, 'requestPermission');
    const { client } = await app.launchSignedIn();
    await getSession(app).alertSync.synchronize();
    expect(requestPermission).not.toHaveBeenCalled();

    app.openLink(`morrow://titles/${(await fetchItem(client, SHOW_TITLE)).id}`);
    await pressButton('Follow');

    await waitFor(() => expect(getNextSendAt()).toBe(RELEASE_INSTANT));
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('emails the release when denied', async () => {
    app.services.pushGateway.setPermissionDenied(true);
    const account = await launchShowFollower(app);
    await screen.findByText('Release alerts still come by email.');

    await app.setClock(RELEASE_INSTANT);

    expect(await listReleaseEmails(app, account)).toHaveLength(1);
    expect(listDeliveredAlerts(app)).toEqual([]);
  });

  it('hides the banner and schedules alerts once granted in system settings', async () => {
    app.services.pushGateway.setPermissionDenied(true);
    await launchShowFollower(app);

    await pressButton('Turn on');
    returnToForeground();

    await waitFor(() => expect(getNextSendAt()).toBe(RELEASE_INSTANT));
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});
