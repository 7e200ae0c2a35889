import { randomUUID } from 'node:crypto';

import { RecordingPushGateway } from '../dev/recording-push-gateway.js';
import { formatInstant, HOUR_MS } from '../src/lib/time.js';
import { buildMutation, createUser } from './factories.js';
import { startTestServer } from './test-server.js';

export function registerDevice(user, fields = {}) {
  return user.api
    .put(`/devices/${user.pushToken}`)
    .send({ hasNotificationPermission: true, scheduledAlertKeys: [], ...fields })
    .expect(204);
}

/** Returns a user of `server` with one registered device. */
export async function addDeviceUser(server, attributes = {}) {
  const user = { ...(await createUser(server, attributes)), pushToken: randomUUID() };
  await registerDevice(user);
  return user;
}

/** Starts a server that records pushes, and returns its first user. */
export async function createDeviceUser(attributes = {}, serverOptions = {}) {
  const pushGateway = new RecordingPushGateway();
  return addDeviceUser(await startTestServer({ pushGateway, ...serverOptions }), attributes);
}

export function getPushes(user) {
  return user.server.context.pushGateway.pushes.filter((push) => push.pushToken === user.pushToken);
}

/** Runs the jobs at `instant` and returns what that run pushed to the device of `user`. */
export async function collectPushesAt(user, instant) {
  const previousCount = getPushes(user).length;
  await user.server.runJobsAt(instant);
  return getPushes(user).slice(previousCount);
}

/** Returns the push counts of runs one second before, at and one hour after `instant`. */
export async function countPushesAround(user, instant) {
  const counts = [];
  for (const offsetMs of [-1000, 0, HOUR_MS]) {
    const pushes = await collectPushesAt(user, formatInstant(Date.parse(instant) + offsetMs));
    counts.push(pushes.length);
  }
  return counts;
}

export async function listAlerts(user) {
  return (await user.api.get('/alerts').expect(200)).body.alerts;
}

export async function reportScheduledAlerts(user, alerts) {
  const releases = alerts.filter(({ kind }) => kind === 'release');
  await registerDevice(user, {
    scheduledAlertKeys: alerts.map(({ dedupeKey }) => dedupeKey),
    releaseDatesByKey: Object.fromEntries(
      releases.map((alert) => [alert.dedupeKey, alert.localDate]),
    ),
  });
}

/** Reports every listed alert as scheduled, as the app does. */
export async function synchronizeDevice(user) {
  await reportScheduledAlerts(user, await listAlerts(user));
}

/** Answers the first prompt about `episode`, unless `fields` sets `isRepeat`. */
export function answerWatchPrompt(user, episode, fields) {
  const prompt = { episodeId: episode.id, providerDate: episode.airDate, isRepeat: false };
  return user.api
    .put(`/items/${episode.itemId}/watch-prompt-answer`)
    .send(buildMutation(user, { ...prompt, ...fields }));
}

/** Changes catalog rows and resets `nextAlertAt`, as a catalog refresh does. */
export function updateCatalog({ context: { database } }, modelName, values, where) {
  return database.runWriteTransaction(async () => {
    await database.models[modelName].update(values, { where });
    await database.models.User.update({ nextAlertAt: 0 }, { where: {} });
  });
}

export function setReleaseDate(server, item, date) {
  return updateCatalog(
    server,
    'Release',
    { date, datePrecision: date && 'day' },
    { itemId: item.id },
  );
}

export function setAirDate(server, episode, airDate) {
  return updateCatalog(server, 'Episode', { airDate, airsAt: null }, { id: episode.id });
}
