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

/** Answers the first prompt about `episode`, unless `fields` sets `isRepeat`. */
export function answerWatchPrompt(user, episode, fields) {
  const prompt = { episodeId: episode.id, providerDate: episode.airDate, isRepeat: false };
  return user.api
    .put(`/items/${episode.itemId}/watch-prompt-answer`)
    .send(buildMutation(user, { ...prompt, ...fields }));
}

/** Changes the stored date of `item` and resets `nextAlertAt`, as a catalog refresh does. */
export async function setReleaseDate({ context: { database } }, item, date) {
  await database.runWriteTransaction(async () => {
    const { Release, User } = database.models;
    await Release.update({ date, datePrecision: 'day' }, { where: { itemId: item.id } });
    await User.update({ nextAlertAt: 0 }, { where: {} });
  });
}
