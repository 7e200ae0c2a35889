import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { AxiosError, getAdapter } from 'axios';
import {
  array,
  assert,
  asyncProperty,
  boolean,
  constant,
  constantFrom,
  nat,
  oneof,
  record,
  uniqueArray,
} from 'fast-check';

import { getItem } from '@/lib/api/generated';
import { createFollowMutation, getMutationTarget } from '@/lib/offline/mutations';
import { createPersistOptions } from '@/lib/session/query-persistence';

import { createAccount } from './support/accounts';
import { startServerProcess } from './support/server-process';
import { SimulatedDevice } from './support/simulated-device';
import { START_INSTANT } from './support/start-time';
import { followItem } from './support/tracking';

const SHOW_TITLE = 'Dry Country';
const MOVIE_TITLE = 'Heist at Noon';
const TITLES = [SHOW_TITLE, MOVIE_TITLE];

const actionArbitrary = oneof(
  record({
    type: constantFrom('follow', 'love'),
    title: constantFrom(...TITLES),
    value: boolean(),
  }),
  record({ type: constant('item_mark'), title: constant(MOVIE_TITLE), value: boolean() }),
  record({
    type: constant('episode_marks'),
    title: constant(SHOW_TITLE),
    value: boolean(),
    episodeIndexes: uniqueArray(nat(5), { minLength: 1 }),
  }),
  record({
    type: constant('network'),
    mode: constantFrom('online', 'offline', 'duplicate_requests', 'lose_responses'),
  }),
  record({ type: constantFrom('restart', 'drain', 'refetch') }),
);
const stepsArbitrary = array(record({ deviceIndex: nat(1), action: actionArbitrary }), {
  minLength: 20,
  maxLength: 50,
});

let server;
let itemIds;

beforeAll(async () => {
  server = await startServerProcess({});
  // The jobs refresh an item and its credits after its first follow, which would race with a comparison.
  const { client } = await createAccount(server.url);
  itemIds = await Promise.all(TITLES.map(async (title) => (await followItem(client, title)).id));
  await server.runJobs();
});
afterAll(() => server?.stop());

function createFaultyAdapter(network, getServerTime) {
  const sendRequest = getAdapter('http');
  return async (config) => {
    const { mode } = network;
    if (mode === 'duplicate_requests' || mode === 'lose_responses') await sendRequest(config);
    if (mode === 'offline' || mode === 'lose_responses')
      throw new AxiosError(mode, AxiosError.ERR_NETWORK);
    const response = await sendRequest(config);
    response.headers.set('server-time', new Date(getServerTime()).toISOString());
    return response;
  };
}

/** Returns the mutation of `action` and the names of the fields that it sets. */
function createWrite({ type, value, episodeIndexes }, item) {
  const target = { kind: type, ...getMutationTarget(item) };
  if (type === 'episode_marks') {
    const episodeIds = episodeIndexes.map((index) => item.episodes[index].id);
    return { mutation: { ...target, episodeIds, isDone: value }, fieldNames: episodeIds };
  }
  const mutations = {
    follow: createFollowMutation(item, value),
    love: { ...target, isLoved: value },
    item_mark: { ...target, isDone: value },
  };
  return { mutation: mutations[type], fieldNames: [`${type}:${item.id}`] };
}

function getFields(items) {
  return Object.fromEntries(
    items.flatMap(({ id, category, isFollowed, progress, episodes }) => [
      [`follow:${id}`, isFollowed],
      [`love:${id}`, progress.isLoved],
      [`item_mark:${id}`, category !== 'tv' && progress.isFinished],
      ...episodes.map((episode) => [episode.id, episode.isDone]),
    ]),
  );
}

/** Two devices of one account, and the last write to each field, which is the expected winner. */
class Simulation {
  // In the past, so that the server clamps no updatedAt.
  now = START_INSTANT - 3_600_000;
  networks = [{ mode: 'online' }, { mode: 'online' }];
  clockErrorsMs = [0, -300_000];
  lastWrites = new Map();

  async start() {
    this.client = (await createAccount(server.url)).client;
    this.items = await this.fetchServerItems();
    const connection = { serverUrl: server.url, sessionToken: this.client.getConfig().auth };
    this.devices = this.networks.map(
      (network, index) =>
        new SimulatedDevice(
          { ...connection, httpAdapter: createFaultyAdapter(network, () => this.now) },
          () => this.now + this.clockErrorsMs[index],
        ),
    );
    for (const device of this.devices) {
      await device.launch();
      await this.refetchItems(device);
      await persistQueryClientSave(createPersistOptions(device.context));
    }
  }

  fetchServerItems() {
    return Promise.all(
      itemIds.map(async (id) => (await getItem({ client: this.client, path: { id } })).data),
    );
  }

  refetchItems(device) {
    return Promise.allSettled(this.items.map(({ id }) => device.fetchItem(id)));
  }

  getDisplayedItems(device) {
    return this.items.map(({ id }) => device.getDisplayedItem(id));
  }

  /** Returns the expected fields; with `device`, only those that it wrote last. */
  getExpectedFields(device?) {
    const writes = [...this.lastWrites].filter(([, write]) => !device || write.device === device);
    return Object.fromEntries(writes.map(([fieldName, { value }]) => [fieldName, value]));
  }

  async runStep({ deviceIndex, action }) {
    const device = this.devices[deviceIndex];
    this.now += 1000;
    if (action.type === 'network') this.networks[deviceIndex].mode = action.mode;
    else if (action.type === 'restart') await device.restart();
    else if (action.type === 'drain') await device.queue.drain();
    // Not awaited, so that the read races with the following steps.
    else if (action.type === 'refetch') void this.refetchItems(device);
    else {
      const { mutation, fieldNames } = createWrite(
        action,
        this.items.find(({ title }) => title === action.title),
      );
      for (const fieldName of fieldNames)
        this.lastWrites.set(fieldName, { device, value: action.value });
      await device.queue.enqueue(mutation);
    }
  }

  async syncDevices() {
    for (const network of this.networks) network.mode = 'online';
    for (const device of this.devices) {
      await device.queue.drain();
      await device.waitUntilQueueIsEmpty();
    }
    for (const device of this.devices) {
      await device.context.queryClient.cancelQueries();
      await this.refetchItems(device);
    }
  }
}

async function checkConvergence(steps) {
  const simulation = new Simulation();
  await simulation.start();
  try {
    for (const step of steps) {
      await simulation.runStep(step);
      for (const device of simulation.devices) {
        expect(getFields(simulation.getDisplayedItems(device))).toMatchObject(
          simulation.getExpectedFields(device),
        );
      }
    }

    await simulation.syncDevices();

    const serverItems = await simulation.fetchServerItems();
    expect(getFields(serverItems)).toEqual({
      ...getFields(simulation.items),
      ...simulation.getExpectedFields(),
    });
    for (const device of simulation.devices) {
      expect(simulation.getDisplayedItems(device)).toEqual(serverItems);
      expect(device.reportError).not.toHaveBeenCalled();
    }
  } finally {
    simulation.devices.forEach((device) => device.terminate());
  }
}

it('converges two devices on the last write of every field', async () => {
  await assert(asyncProperty(stepsArbitrary, checkConvergence), {
    seed: 20270108,
    numRuns: 25,
    endOnFailure: true,
  });
});
