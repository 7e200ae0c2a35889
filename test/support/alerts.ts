import { waitFor } from '@testing-library/react-native';

import { getLocalInstant } from './start-time';
import { fetchItem, followItem } from './tracking';

/** The sample show whose S3 E1 airs tomorrow at 21:00. */
export const SHOW_TITLE = 'Halcyon Station';

export const RELEASE_INSTANT = getLocalInstant(1, 8);
export const PROMPT_INSTANT = getLocalInstant(2, 8);

export function getSession(app) {
  return app.runtime.sessionManager.store.getState().session;
}

/** Starts the app today as a new follower of the sample show, with its alerts scheduled. */
export async function launchShowFollower(app) {
  await app.setClock(getLocalInstant(0, 12));
  const account = await app.createAccount();
  const show = await followItem(account.client, SHOW_TITLE);
  await app.launchSignedIn(account.email);
  await getSession(app).alertSync.synchronize();
  await waitFor(() => expect(getSession(app).queryClient.isFetching()).toBe(0));
  return { ...account, show };
}

export function listPendingAlerts(app) {
  return app.services.pushGateway.store.getState().pendingPushes.map((push) => push.payload);
}

export function listDeliveredAlerts(app) {
  return app.services.pushGateway.store.getState().deliveredPushes.map((push) => push.payload);
}

export async function listWatchedTitles({ client }) {
  const { episodes } = await fetchItem(client, SHOW_TITLE);
  return episodes.filter((episode) => episode.isDone).map((episode) => episode.title);
}

export async function listReleaseEmails(app, { email }) {
  const { data: messages } = await app.devServer.http.get('/mail.json');
  return messages.filter(({ to, subject }) => to === email && subject.startsWith('Out today'));
}
