import fc from 'fast-check';
import { expect, it } from 'vitest';

import { alertJobs } from '../../src/jobs/alert-jobs.js';
import { createJobRunner } from '../../src/jobs/job-runner.js';
import { sendOutboxMailJob } from '../../src/jobs/send-outbox-mail.js';
import { addDays, DAY_MS, formatInstant } from '../../src/lib/time.js';
import { addDeviceUser, setAirDate, setReleaseDate } from '../alerts.js';
import { buildWeeklyEpisodes, createItem, createShow, followTarget } from '../factories.js';
import { startTestServer } from '../test-server.js';
import { createSimulatedDevice } from './simulated-device.js';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 1);
const START_DATE = '2027-03-01';
const DAY_COUNT = 60;
const BOOK_COUNT = 16;
const MAX_INACTIVITY_MS = 7 * DAY_MS;
const SLOW_REPLY_MS = 9000;
const DEVICE_PROFILES = [
  { name: 'active', maxSleepDayCount: 3, lastSyncDay: DAY_COUNT },
  { name: 'sleeping', maxSleepDayCount: 14, lastSyncDay: DAY_COUNT },
  { name: 'lost', maxSleepDayCount: 3, lastSyncDay: 15 },
];

/** Returns a function that gives an integer from 0 to `limit` - 1. */
function createRandom(seed) {
  const [values] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  return (limit) => values.next().value % limit;
}

/** Returns books and the episodes of one show, each with a function that stores another date. */
async function createReleases(server, getRandom) {
  const episodes = buildWeeklyEpisodes(addDays(START_DATE, 2), 8);
  const show = await createShow(server, episodes, { title: 'Title 0' });
  const releases = show.episodes.map((episode) => ({
    item: show,
    date: episode.airDate,
    storeDate: (date) => setAirDate(server, episode, date),
  }));
  for (let index = 1; index <= BOOK_COUNT; index++) {
    const date = addDays(START_DATE, 1 + getRandom(DAY_COUNT));
    const item = await createItem(server, { title: `Title ${index}`, date });
    releases.push({ item, date, storeDate: (newDate) => setReleaseDate(server, item, newDate) });
  }
  return releases;
}

async function createSimulation(seed) {
  const server = await startTestServer({ now: `${START_DATE}T12:00:00Z` });
  const getRandom = createRandom(seed);
  const releases = await createReleases(server, getRandom);
  const users = [];
  for (const profile of DEVICE_PROFILES) {
    const user = await addDeviceUser(server, { timeZone: 'UTC', alertKinds: ['release'] });
    for (const item of new Set(releases.map((release) => release.item))) {
      await followTarget(user, item).expect(204);
    }
    const device = createSimulatedDevice(user);
    await device.synchronize();
    users.push({ ...user, ...profile, device, nextSyncDay: 1, mailRows: [] });
  }
  return { server, getRandom, releases, users };
}

function parseMailRows(text, today) {
  return [...text.matchAll(/(Title \d+)([^]*?)https:/g)].map(([, title, detail]) => ({
    title,
    date: detail.includes('Out yesterday') ? addDays(today, -1) : today,
    isCorrection: detail.includes('Not out today'),
  }));
}

/** Runs the jobs as a restarted server does. While SMTP is slow, the recipient may open the app. */
async function runJobs({ server, users }, day, smtpState) {
  const { context } = server;
  context.mailTransport.sendMail = async ({ to, text }) => {
    if (smtpState === 'failing') throw new Error('451 Try again later');
    const user = users.find(({ email }) => email === to);
    if (smtpState === 'slow') {
      server.setNow(formatInstant(context.clock.getNow() + SLOW_REPLY_MS));
      if (user.name === 'active') await user.device.synchronize();
    }
    user.mailRows.push(...parseMailRows(text, addDays(START_DATE, day)));
  };
  await createJobRunner(context, [...alertJobs, sendOutboxMailJob]).runAllJobs();
}

async function synchronizeSomeDevices({ users, getRandom }, day) {
  for (const user of users) {
    if (day < user.nextSyncDay || day > user.lastSyncDay || getRandom(2) === 0) continue;
    await user.device.synchronize();
    user.nextSyncDay = day + 1 + getRandom(user.maxSleepDayCount);
  }
}

/** Moves a future release to a later day or to today, whose alert hour has passed. */
async function moveRandomRelease({ releases, getRandom }, day) {
  const release = releases[getRandom(releases.length)];
  if (release.date <= addDays(START_DATE, day)) return;
  const dayOffset = getRandom(4) === 0 ? 0 : 1 + getRandom(25);
  release.date = addDays(START_DATE, Math.min(day + dayOffset, DAY_COUNT));
  await release.storeDate(release.date);
}

/** No outage lasts a whole day, after which the product drops an alert as too old. */
async function simulateDay(simulation, day) {
  const { server, users, getRandom } = simulation;
  const pickState = (states) => states[getRandom(states.length)];
  const date = addDays(START_DATE, day);

  server.setNow(`${date}T08:00:00Z`);
  // The other devices are switched off, and show their alerts when they restart.
  for (const { device } of users.filter(() => getRandom(5) > 0)) device.showDueAlerts();
  const morningState = pickState(['working', 'working', 'slow', 'failing', 'serverDown']);
  if (morningState !== 'serverDown') {
    await runJobs(simulation, day, morningState);
    await synchronizeSomeDevices(simulation, day);
  }

  server.setNow(`${date}T12:00:00Z`);
  for (const { device } of users) device.showDueAlerts();
  await moveRandomRelease(simulation, day);
  await synchronizeSomeDevices(simulation, day);
  const canFail = ['working', 'slow'].includes(morningState) && day < DAY_COUNT;
  await runJobs(simulation, day, pickState(['working', 'slow', canFail ? 'failing' : 'working']));
  await synchronizeSomeDevices(simulation, day);
}

function expectEachReleaseAnnounced({ name, device, mailRows, lastSyncDay }, releases) {
  for (const { item, date } of releases) {
    const label = `${item.title} on ${date} for the ${name} device`;
    const notifications = device.shownAlerts.filter(
      ({ itemId, localDate }) => itemId === item.id && localDate === date,
    );
    const emailCount = mailRows.filter(
      (row) => !row.isCorrection && row.title === item.title && row.date === date,
    ).length;
    const expectedCounts = [
      [1, 0],
      [0, 1],
    ];
    if (notifications[0]?.inactivityMs >= MAX_INACTIVITY_MS) expectedCounts.push([1, 1]);

    expect(expectedCounts, label).toContainEqual([notifications.length, emailCount]);
    if (date > addDays(START_DATE, lastSyncDay + 7)) expect(emailCount, label).toBe(1);
  }
}

function expectEachWrongAlertCorrected({ name, device, mailRows }, releases) {
  const releaseLabels = releases.map(({ item, date }) => `${item.title} ${date}`);
  const filterWrongLabels = (labels) =>
    labels.filter((label) => !releaseLabels.includes(label)).sort();
  const listMailedLabels = (isCorrection) =>
    mailRows
      .filter((row) => row.isCorrection === isCorrection)
      .map((row) => `${row.title} ${row.date}`);
  const shownLabels = device.shownAlerts.map(({ title, localDate }) => `${title} ${localDate}`);

  expect(filterWrongLabels(listMailedLabels(true)), name).toEqual(filterWrongLabels(shownLabels));
  expect(filterWrongLabels(listMailedLabels(false)), name).toEqual([]);
}

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'announces each release of 60 days once, or twice to an inactive device (seed %i)',
  async (seed) => {
    const simulation = await createSimulation(seed);

    for (let day = 1; day <= DAY_COUNT; day++) await simulateDay(simulation, day);

    for (const user of simulation.users) {
      expectEachReleaseAnnounced(user, simulation.releases);
      expectEachWrongAlertCorrected(user, simulation.releases);
    }
    const mailRows = simulation.users.flatMap((user) => user.mailRows);
    expect(mailRows).toContainEqual(expect.objectContaining({ isCorrection: true }));
  },
);
