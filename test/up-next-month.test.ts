import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { AxiosError, getAdapter } from 'axios';
import { milliseconds } from 'date-fns/milliseconds';

import {
  createHousehold,
  createManagedUser,
  exportAccount,
  getUpNext,
  joinHousehold,
  setWatchGroup,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { getMutations } from '@/lib/offline/queue-store';
import { applyToUpNext } from '@/lib/offline/up-next-overlay';
import { createPersistOptions } from '@/lib/session/query-persistence';
import { countRemaining, findNextEpisode } from '@/lib/up-next/progress';
import { getUpNextSnapshotQuery } from '@/lib/up-next/queries';
import { isUserAlone, selectUpNextPage } from '@/lib/up-next/selection';

import { DevServerClient } from '../dev/dev-server-client';
import { createAccount } from './support/accounts';
import { startServerProcess } from './support/server-process';
import { SimulatedDevice } from './support/simulated-device';
import { START_INSTANT } from './support/start-time';
import { fetchItem, followItem } from './support/tracking';

const DAY_COUNT = 30;
const EVERYONE = ['Alex', 'Robin', 'Leo', 'Ida'];
const GROUPS = {
  'Proof & Butter': EVERYONE,
  'Glass City': EVERYONE,
  'Mile Marker 9': ['Alex', 'Robin'],
  'Fourth Floor Walk-Up': ['Leo', 'Ida'],
  'Night Desk': ['Alex'],
};
/** Each weekday: whose device is used, who watches, and whether that device is online. */
const WEEK = [
  { user: 'Alex', names: EVERYONE, isOnline: true },
  { user: 'Robin', names: ['Alex', 'Robin'], isOnline: true },
  { user: 'Alex', names: ['Leo', 'Ida'], isOnline: false },
  { user: 'Alex', names: ['Alex'], isOnline: false },
  { user: 'Robin', names: ['Ida'], isOnline: false },
  { user: 'Robin', names: ['Robin', 'Leo'], isOnline: false },
  { user: 'Robin', names: ['Robin'], isOnline: true },
];

let server;

beforeAll(async () => {
  server = await startServerProcess({});
});
afterAll(() => server?.stop());

function formatMark(name, title, episode) {
  return [name, title, episode?.season, episode?.number].join('|');
}

function describeEntry(entry) {
  const { item, section, absentMembers } = entry;
  return [item.title, section, absentMembers, findNextEpisode(entry)?.id, countRemaining(entry)];
}

/** Two accounts with a device each, two managed users, and what each of them has really watched. */
class Simulation {
  now = START_INSTANT;
  isOnline = true;
  devices = {};
  expectedMarks = new Set();

  async start() {
    const alex = await createAccount(server.url);
    const robin = await createAccount(server.url, { displayName: 'Robin' });
    const { client } = alex;
    const { joinCode } = (await createHousehold({ client, body: { name: 'Oak Lane' } })).data;
    await joinHousehold({ client: robin.client, body: { joinCode } });
    await createManagedUser({ client, body: { displayName: 'Leo' } });
    this.members = (await createManagedUser({ client, body: { displayName: 'Ida' } })).data.members;
    for (const [title, names] of Object.entries(GROUPS)) {
      const { id } = await fetchItem(client, title);
      await setWatchGroup({ client, path: { id }, body: { memberIds: this.getIds(names) } });
    }
    await followItem(robin.client, 'Signal Lost');
    this.devices = { Alex: await this.launchDevice(alex), Robin: await this.launchDevice(robin) };
  }

  async launchDevice({ id: userId, client }) {
    const httpAdapter = async (config) => {
      if (!this.isOnline) throw new AxiosError('offline', AxiosError.ERR_NETWORK);
      return getAdapter('http')(config);
    };
    const connection = {
      serverUrl: server.url,
      httpAdapter,
      sessionToken: client.getConfig().auth,
      userId,
    };
    const device = new SimulatedDevice(connection, () => this.now);
    await device.launch();
    return device;
  }

  getIds(names) {
    return this.members
      .filter(({ displayName }) => names.includes(displayName))
      .map(({ id }) => id);
  }

  /** Sends both queues, then stores a new snapshot on each device. */
  async synchronize() {
    this.isOnline = true;
    await new DevServerClient(server.url).setNow(this.now);
    const devices = Object.values(this.devices);
    for (const device of devices) {
      await device.queue.drain();
      await device.waitUntilQueueIsEmpty();
    }
    for (const { context } of devices) {
      await context.queryClient.fetchQuery({
        ...getUpNextSnapshotQuery(context.client),
        staleTime: 0,
      });
      await persistQueryClientSave(createPersistOptions(context));
    }
  }

  /** Returns the unfinished rows that the device of `user` derives from its cache and queue. */
  listEntries({ user, names }) {
    const { context, queue } = this.devices[user];
    const snapshot = context.queryClient.getQueryData(QUERY_KEYS.upNextSnapshot);
    const { entries } = selectUpNextPage(snapshot, context.userId, {
      activity: 'watch',
      memberIds: this.getIds(names),
    });
    return applyToUpNext(entries, getMutations(queue.store.getState()), context.userId).filter(
      (entry) => countRemaining(entry) > 0,
    );
  }

  async fetchEntries({ user, names }) {
    const query = { memberIds: this.getIds(names).join() };
    return (await getUpNext({ client: this.devices[user].context.client, query })).data.entries;
  }

  /** Presses the check of the first row. Returns its mutation and the marks that it should cause. */
  async markFirstEntry(day) {
    const { context, queue } = this.devices[day.user];
    const [entry] = this.listEntries(day);
    if (!entry) return { marks: [] };

    const { id: targetId, title } = entry.item;
    const episode = findNextEpisode(entry);
    const userIds = this.getIds(day.names);
    const isAlone = isUserAlone(context.userId, userIds);
    const mutation = {
      ...(episode ? { kind: 'episode_marks', episodeIds: [episode.id] } : { kind: 'item_mark' }),
      ...(!isAlone && { userIds }),
      targetId,
      title,
      isDone: true,
    };
    await queue.enqueue(mutation);
    const names = (isAlone && GROUPS[title]) || day.names;
    return { mutation, marks: names.map((name) => formatMark(name, title, episode)) };
  }

  async fetchStoredMarks() {
    const marks = [];
    for (const [name, { context }] of Object.entries(this.devices)) {
      const { records } = (await exportAccount({ client: context.client })).data;
      marks.push(
        ...[...records.episodeMarks, ...records.itemMarks].map((mark) => ({ ...mark, name })),
        ...records.managedUserEpisodeMarks,
        ...records.managedUserItemMarks,
      );
    }
    const doneMarks = marks.filter(({ isDone }) => isDone);
    return new Set(doneMarks.map(({ name, title, episode }) => formatMark(name, title, episode)));
  }
}

const simulation = new Simulation();

afterEach(() => Object.values(simulation.devices).forEach((device) => device.terminate()));

it('keeps every member’s progress right through a month that is partly offline', async () => {
  await simulation.start();

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const day = WEEK[dayIndex % WEEK.length];
    const device = simulation.devices[day.user];
    simulation.now = START_INSTANT + milliseconds({ days: dayIndex, hours: 11 });
    simulation.isOnline = day.isOnline;
    if (day.isOnline) {
      await simulation.synchronize();
      for (const selection of day === WEEK[0] ? WEEK : [day]) {
        const serverEntries = await simulation.fetchEntries(selection);
        expect(simulation.listEntries(selection).map(describeEntry)).toEqual(
          serverEntries.map(describeEntry),
        );
      }
    } else {
      await device.restart();
    }

    for (const isUndone of [false, true, false]) {
      const { mutation, marks } = await simulation.markFirstEntry(day);
      if (mutation && isUndone) await device.queue.undo(mutation);
      else marks.forEach((mark) => simulation.expectedMarks.add(mark));
    }
    await device.queue.drain();
  }

  await simulation.synchronize();
  expect(await simulation.fetchStoredMarks()).toEqual(simulation.expectedMarks);
  expect([...simulation.expectedMarks]).toEqual(
    expect.arrayContaining([
      'Leo|Proof & Butter|1|8',
      'Robin|Mile Marker 9|1|6',
      'Ida|Glass City||',
      'Alex|Night Desk|1|8',
    ]),
  );
});
