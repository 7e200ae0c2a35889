import { screen, waitFor } from '@testing-library/react-native';
import { addDays, parseISO } from 'date-fns';

import { getCountdown, setCountdown } from '@/lib/api/generated';

import { setUpApp } from './support/app-harness';
import { pressButton } from './support/interactions';
import { fetchItem, followItem } from './support/tracking';
import { openItem } from './support/tracking-screens';

const app = setUpApp();

async function launchOnItem(title) {
  const { client } = await app.launchSignedIn();
  await openItem(app, await fetchItem(client, title));
}

/** Starts the app on an account whose countdown was set on another device. */
async function launchWithCountdown(title) {
  const { client, email } = await app.createAccount();
  const item = await fetchItem(client, title);
  const { release } = (await setCountdown({ client, body: { itemId: item.id } })).data;
  await app.launchSignedIn(email);
  await screen.findByRole('timer');
  return { client, endsAt: parseISO(release.startsAt ?? release.date).getTime() };
}

function getWidgetContent() {
  return app.services.widgets.store.getState().entries[0].content;
}

function waitForWidgets(expectedContent) {
  return waitFor(() => expect(getWidgetContent()).toMatchObject(expectedContent));
}

describe('countdown', () => {
  it('pins a release to the Title page, My Brief and the widgets', async () => {
    await launchOnItem('Starwright II');

    await pressButton('Live countdown');

    await screen.findByRole('timer');
    await waitForWidgets({ countdown: { title: 'Starwright II', count: { value: '70' } } });
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /^Starwright II/ })).toBeOnTheScreen();
  });

  it('ticks every second', async () => {
    const { endsAt } = await launchWithCountdown('Halcyon Station');

    await app.setClock(endsAt - 59_000);
    const seconds = screen.getByText(/^5\d$/).props.children;

    await waitFor(() => expect(screen.queryByText(seconds)).toBeNull());
    expect(screen.getByRole('timer')).toHaveTextContent(/^0days00hr00min[45]\dsec$/);
  });

  it('ends at the release without a connection', async () => {
    const { endsAt } = await launchWithCountdown('Halcyon Station');
    app.setOnline(false);

    await app.setClock(endsAt - 2000);

    expect(getWidgetContent().countdown.timer.endsAt).toBe(endsAt);
    await waitFor(() => expect(getWidgetContent()).not.toHaveProperty('countdown'));
    await waitFor(() => expect(screen.queryByRole('timer')).not.toBeOnTheScreen());
  });

  it('follows a moved date', async () => {
    const { endsAt } = await launchWithCountdown('Vertigo Street');
    await app.devServer.http.post('/catalog/vertigo-street/date-moves', { dayCount: 14 });

    await app.setClock(addDays(endsAt, 13).getTime() - 30_000);
    await app.services.backgroundTask.runTask();

    expect(await screen.findByRole('timer', { name: /^1 day, 0 hours/ })).toBeOnTheScreen();
  });

  it('is removed from the account', async () => {
    const { client } = await launchWithCountdown('Starwright II');

    await pressButton('Remove countdown');

    await waitFor(() => expect(screen.queryByRole('timer')).not.toBeOnTheScreen());
    expect((await getCountdown({ client })).data.release).toBeNull();
  });

  it('says why a title without an exact date has none', async () => {
    await launchOnItem('Sands of Ishkar');

    await pressButton('Live countdown');

    expect(await screen.findByText(/needs an exact day.* Q\d \d{4}/)).toBeOnTheScreen();
  });

  it('reports a pin that fails offline', async () => {
    await launchOnItem('Starwright II');
    app.setOnline(false);

    await pressButton('Live countdown');

    await screen.findByText(/Can’t reach Morrow/);
    await screen.findByRole('button', { name: 'Live countdown', selected: false });
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });
});

describe('widgets', () => {
  it('gain a title that is followed in the app', async () => {
    await launchOnItem('Perihelion');
    await waitForWidgets({ releases: [], notice: { title: 'Nothing coming up' } });

    await pressButton('Follow');

    await waitForWidgets({ releases: [{ title: 'Perihelion', detail: 'In cinemas' }] });
  });

  it('refresh with the brief', async () => {
    const { client } = await app.launchSignedIn();
    const { queryClient } = await app.runtime.sessionManager.getSession();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await followItem(client, 'Perihelion');

    await queryClient.refetchQueries({ queryKey: ['brief'] });

    await waitForWidgets({ releases: [{ title: 'Perihelion' }] });
  });

  it('refresh in the background task', async () => {
    const { client } = await launchWithCountdown('Starwright II');
    app.terminate();
    await followItem(client, 'The Salt Line');

    await app.launchHeadless();
    await app.services.backgroundTask.runTask();

    expect(getWidgetContent().releases).toMatchObject([{ detail: 'S2 E6', dayLabel: 'Today' }]);
  });

  it('are cleared by an offline sign-out', async () => {
    await launchWithCountdown('Starwright II');
    await waitForWidgets({ countdown: { title: 'Starwright II' } });
    app.setOnline(false);

    await app.runtime.sessionManager.signOut();

    expect(app.services.widgets.store.getState().entries.map((entry) => entry.content)).toEqual([
      { releases: [], notice: expect.objectContaining({ title: 'Sign in to Morrow' }) },
    ]);
  });
});
