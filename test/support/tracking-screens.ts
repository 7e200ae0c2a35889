import { notifyManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { MAX_JSON_LENGTH } from '@/lib/offline/queue-store';

import { pressButton } from './interactions';
import { fetchItem, followItem } from './tracking';

/** Waits until the brief, every category of My List and the shows with `showIds` are stored. */
export function waitForOfflineData(app, showIds: string[] = []) {
  return waitFor(async () => {
    const storedKeys = (await app.services.storage.getAllKeys()).join();
    for (const key of ['"brief"', '"my-list","event"', ...showIds])
      expect(storedKeys).toContain(key);
  });
}

/** Starts the app as a new account that follows `titles`, and waits until its shows are stored. */
export async function launchFollowing(app, titles: string[]) {
  const { client, email } = await app.createAccount();
  const items = [];
  for (const title of titles) items.push(await followItem(client, title));
  await app.launchSignedIn(email);

  const showIds = items.filter((item) => item.category === 'tv').map((item) => item.id);
  await waitForOfflineData(app, showIds);
  return { client, email, items };
}

export async function openItem(app, item) {
  app.openLink(`morrow://titles/${item.id}`);
  await screen.findByRole('button', { name: 'More options' });
}

/** Waits for the loaded Title page, which replaces a placeholder that has the same heading. */
export async function findItemHeading(name: string) {
  await screen.findByRole('button', { name: 'More options' });
  return screen.findByRole('heading', { name });
}

export async function openMyList() {
  await pressButton('My List');
  await screen.findByRole('heading', { name: 'My List' });
}

export function findCheckbox(name: string | RegExp, isChecked: boolean) {
  return screen.findByRole('checkbox', { name, checked: isChecked });
}

export function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

export function waitForWatchedCount(client, expectedCount: number) {
  return waitFor(async () =>
    expect((await fetchItem(client, 'Night Desk')).progress.watchedCount).toBe(expectedCount),
  );
}

/** Waits until the queued mutations are sent and the responses of their refetches are rendered. */
export async function waitForSync(app) {
  const { mutationQueue, queryClient } = await app.runtime.sessionManager.getSession();
  await waitFor(() =>
    expect(mutationQueue.store.getState().entries.length + queryClient.isFetching()).toBe(0),
  );
  // The cache notifies components in a later task.
  await act(() => new Promise((resolve) => notifyManager.schedule(resolve)));
}

/** Leaves no room in the queue for another entry. The app must be offline. */
export async function fillQueue(app) {
  const { mutationQueue } = await app.runtime.sessionManager.getSession();
  const title = 'x'.repeat(MAX_JSON_LENGTH - 300);
  await mutationQueue.enqueue({ kind: 'love', targetId: 'other', title, isLoved: true });
}

export async function restartOffline(app) {
  app.setOnline(false);
  await app.restart();
  await openMyList();
}
