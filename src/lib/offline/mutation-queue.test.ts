import { notifyManager, onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { SimulatedDevice } from '../../../test/support/simulated-device';
import { getItemQueryKey } from './queries';

const MOVIE = {
  id: 'movie',
  category: 'movie',
  creators: [],
  episodes: [],
  omittedSeasons: [],
  progress: { isLoved: false },
};

const httpAdapter = jest.fn();
const getNow = jest.fn();
let device: SimulatedDevice;

function createLove(targetId = MOVIE.id, isLoved = true) {
  return { kind: 'love', targetId, title: targetId, isLoved };
}

function createResponse(data = '') {
  return { status: 200, data, headers: {} };
}

function createFailure(status?: number, code = 'internal_error') {
  const response = status && { status, data: { code }, headers: {} };
  return new AxiosError('injected failure', undefined, undefined, undefined, response);
}

function listRequestBodies() {
  return httpAdapter.mock.calls.map(([config]) => JSON.parse(config.data));
}

async function enqueueOffline(...mutations) {
  onlineManager.setOnline(false);
  for (const mutation of mutations) await device.queue.enqueue(mutation);
}

async function restoreConnection(elapsedMs = 0) {
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(elapsedMs);
}

// The default scheduler is a timer, which a fake clock would hold back.
notifyManager.setScheduler(queueMicrotask);

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  httpAdapter.mockReset().mockImplementation(async () => createResponse());
  getNow.mockReturnValue(Date.parse('2027-01-08T12:00:00Z'));
  device = new SimulatedDevice({ serverUrl: '', sessionToken: 'token', httpAdapter }, getNow);
  await device.launch();
});

afterEach(() => device.terminate());

it('replays the stored entries in order after a restart', async () => {
  await enqueueOffline(createLove('movie', true), createLove('movie', false));
  await device.restart();

  await restoreConnection();

  expect(listRequestBodies().map((body) => body.isLoved)).toEqual([true, false]);
  expect(device.getEntries()).toEqual([]);
});

it('stores an entry, with the format version, before its request', async () => {
  let storedQueue;
  httpAdapter.mockImplementation(async () => {
    storedQueue = JSON.parse(device.storage.rows.get('mutation-queue'));
    return createResponse();
  });

  await device.queue.enqueue(createLove());
  await device.waitUntilQueueIsEmpty();

  expect(storedQueue).toMatchObject({
    version: 2,
    state: { entries: [{ mutation: createLove() }] },
  });
});

it.each([undefined, 401, 408, 429, 502, 503])(
  'keeps an entry and its id after status %s',
  async (status) => {
    httpAdapter.mockRejectedValue(createFailure(status));
    await enqueueOffline(createLove('first'), createLove('second'));

    await restoreConnection(600_000);

    expect(device.getEntries().map((entry) => entry.status)).toEqual(['pending', 'pending']);
    expect(new Set(listRequestBodies().map((body) => body.mutationId)).size).toBe(1);
  },
);

it('doubles the delay between attempts', async () => {
  httpAdapter.mockRejectedValue(createFailure());
  await enqueueOffline(createLove());

  await restoreConnection(1000 + 2000 + 4000);

  expect(httpAdapter).toHaveBeenCalledTimes(4);
});

it('publishes a refusal once and continues with the next entry', async () => {
  httpAdapter.mockRejectedValueOnce(createFailure(404, 'not_found'));
  await enqueueOffline(createLove('first'), createLove('second'));

  await restoreConnection();

  expect(device.queue.takeRefusals()).toMatchObject([
    { code: 'not_found', entry: { mutation: { targetId: 'first' } } },
  ]);
  expect(device.queue.takeRefusals()).toEqual([]);
  expect(device.getEntries()).toEqual([]);
});

describe('an entry that keeps getting status 500', () => {
  beforeEach(async () => {
    httpAdapter.mockImplementation(async ({ url }) => {
      if (url.includes('failing')) throw createFailure(500);
      return createResponse();
    });
    await enqueueOffline(createLove('failing'), createLove('failing', false), createLove('other'));
    await restoreConnection(600_000);
    httpAdapter.mockReset().mockImplementation(async () => createResponse());
  });

  it('blocks only the later entries of its own target', () => {
    expect(device.getEntries()).toMatchObject([
      { status: 'failed', mutation: { targetId: 'failing' } },
      { status: 'pending', mutation: { targetId: 'failing' } },
    ]);
  });

  it('is sent in its original order on retry', async () => {
    await device.queue.retryFailedEntries();
    await device.waitUntilQueueIsEmpty();

    expect(listRequestBodies().map((body) => body.isLoved)).toEqual([true, false]);
  });

  it('is discarded with the entries that wait for it', async () => {
    await device.queue.discardFailedEntries();

    expect(device.getEntries()).toEqual([]);
    expect(httpAdapter).not.toHaveBeenCalled();
  });
});

it('does not decrease updatedAt when the clock is set back', async () => {
  await enqueueOffline(createLove());
  getNow.mockReturnValue(Date.parse('2027-01-08T11:00:00Z'));

  await enqueueOffline(createLove(MOVIE.id, false));

  expect(device.getEntries()[1].updatedAt).toBe('2027-01-08T12:00:00.000Z');
});

it.each([
  ['corrects', 'a slow clock', '2027-01-08T12:05:00.000Z', 0, '2027-01-08T12:05:00.000Z'],
  ['corrects', 'a fast clock', '2027-01-08T11:55:00.000Z', 0, '2027-01-08T11:55:00.000Z'],
  ['keeps', 'a late response', '2027-01-08T12:00:01.000Z', 60_000, '2027-01-08T12:01:00.000Z'],
])('%s updatedAt for %s', async (_result, _cause, serverTime, latencyMs, expectedUpdatedAt) => {
  httpAdapter.mockImplementation(async (config) => {
    getNow.mockReturnValue(getNow() + latencyMs);
    return { ...createResponse(MOVIE), config, headers: { 'server-time': serverTime } };
  });
  await device.fetchItem(MOVIE.id);
  await device.restart();

  await enqueueOffline(createLove());

  expect(device.getEntries()[0].updatedAt).toBe(expectedUpdatedAt);
});

describe.each(['episode_marks', 'item_mark'])('%s for a person who has been removed', (kind) => {
  async function replayMark(userIds, household) {
    const acceptedBodies = [];
    httpAdapter.mockImplementation(async ({ method, url, data }) => {
      if (method === 'get') {
        return createResponse(url.endsWith('/household') ? { household } : { id: 'maya' });
      }
      if (data.includes('removed')) throw createFailure(403, 'mark_not_allowed');
      acceptedBodies.push(JSON.parse(data));
      return createResponse();
    });
    await enqueueOffline({ kind, targetId: MOVIE.id, episodeIds: [], isDone: true, userIds });
    const [{ mutationId, updatedAt }] = device.getEntries();
    await restoreConnection();
    return { acceptedBodies, identity: { mutationId, updatedAt } };
  }

  it.each([
    ['the other members', { members: [{ id: 'maya' }, { id: 'leo' }] }, ['maya', 'leo']],
    ['a user who has no household left', null, ['maya']],
  ])('still marks %s', async (_description, household, userIds) => {
    const { acceptedBodies, identity } = await replayMark(
      ['maya', 'removed', ...userIds.slice(1)],
      household,
    );

    expect(acceptedBodies).toMatchObject([{ ...identity, userIds }]);
    expect(device.queue.takeRefusals()).toEqual([]);
  });

  it('is refused if it names nobody else', async () => {
    const { acceptedBodies } = await replayMark(['removed'], { members: [{ id: 'maya' }] });

    expect(acceptedBodies).toEqual([]);
    expect(device.queue.takeRefusals()).toMatchObject([{ code: 'mark_not_allowed' }]);
  });
});

describe('at the follow limit', () => {
  const followedIds = new Set();

  function createFollow(targetId, isFollowed) {
    return { kind: 'follow', targetId, summary: { id: targetId, kind: 'artist' }, isFollowed };
  }

  beforeEach(() => {
    followedIds.clear();
    followedIds.add('old');
    httpAdapter.mockImplementation(async ({ url, data }) => {
      const targetId = url.replace('/deletion', '').split('/').at(-1);
      if (!JSON.parse(data).isFollowed) followedIds.delete(targetId);
      else if (followedIds.size === 0) followedIds.add(targetId);
      else throw createFailure(403, 'follow_limit_reached');
      return createResponse();
    });
  });

  it.each([
    createFollow('old', false),
    { kind: 'custom_item_deletion', targetId: 'old', summary: { ...MOVIE, isFollowed: true } },
  ])('sends a follow again after a later $kind that makes room', async (removal) => {
    await enqueueOffline(createFollow('new', true), removal);

    await restoreConnection();

    expect([...followedIds]).toEqual(['new']);
    expect(device.queue.takeRefusals()).toEqual([]);
  });

  it('empties the queue when no unfollow makes room', async () => {
    const follows = [true, false].flatMap((isFollowed) =>
      ['first', 'second'].map((targetId) => createFollow(targetId, isFollowed)),
    );
    await enqueueOffline(...follows);

    await restoreConnection();

    expect([...followedIds]).toEqual(['old']);
    expect(device.getEntries()).toEqual([]);
  });
});

describe('undo', () => {
  function listRequestUrls() {
    return httpAdapter.mock.calls.map(([config]) => config.url.replace('/api/v1', ''));
  }

  beforeEach(async () => {
    httpAdapter.mockResolvedValueOnce(createResponse(MOVIE));
    await device.fetchItem(MOVIE.id);
    httpAdapter.mockClear();
  });

  it('removes an entry that was never sent', async () => {
    const love = createLove();
    await enqueueOffline(love);

    await device.queue.undo(love);

    expect(device.getEntries()).toEqual([]);
  });

  it('follows an entry whose response was lost with a request', async () => {
    const love = createLove();
    httpAdapter.mockRejectedValueOnce(createFailure());
    await enqueueOffline(love);
    await device.queue.drain();
    const [{ mutationId }] = device.getEntries();

    await device.queue.undo(love);
    expect(device.getDisplayedItem(MOVIE.id).progress.isLoved).toBe(false);
    await restoreConnection();

    expect(listRequestUrls().at(-1)).toBe(`/mutations/${mutationId}/undo`);
    expect(device.getDisplayedItem(MOVIE.id).progress.isLoved).toBe(false);
  });

  it('shows the state without a synced mutation while offline, also after a restart', async () => {
    const love = createLove();
    await enqueueOffline(love);
    await restoreConnection();
    await enqueueOffline({ kind: 'item_mark', targetId: MOVIE.id, isDone: true });
    await restoreConnection();
    onlineManager.setOnline(false);

    await device.queue.undo(love);
    await device.restart();

    expect(device.getDisplayedItem(MOVIE.id).progress).toEqual({
      isLoved: false,
      isFinished: true,
    });
  });

  it.each([
    ['arrives', () => createResponse()],
    ['is lost', () => Promise.reject(createFailure())],
  ])('reverts a read that had the mutation before its response %s', async (_, getResponse) => {
    const love = createLove();
    httpAdapter.mockImplementationOnce(async () => {
      httpAdapter.mockResolvedValueOnce(createResponse({ ...MOVIE, progress: { isLoved: true } }));
      await device.fetchItem(MOVIE.id);
      return getResponse();
    });
    await enqueueOffline(love);
    await restoreConnection();
    onlineManager.setOnline(false);

    await device.queue.undo(love);

    expect(device.getDisplayedItem(MOVIE.id).progress.isLoved).toBe(false);
  });

  it('is dropped with a mutation that the server refuses', async () => {
    const love = createLove();
    httpAdapter.mockRejectedValueOnce(createFailure());
    await enqueueOffline(love);
    await device.queue.drain();
    await device.queue.undo(love);
    httpAdapter.mockRejectedValue(createFailure(404, 'not_found'));

    await restoreConnection();

    expect(device.getEntries()).toEqual([]);
    expect(device.queue.takeRefusals()).toEqual([]);
  });

  it('invalidates the responses that it restored if the server refuses the mutation', async () => {
    const love = createLove();
    httpAdapter.mockImplementationOnce(async () => {
      await device.queue.undo(love);
      throw createFailure(404, 'not_found');
    });
    await enqueueOffline(love);

    await restoreConnection();

    const { isInvalidated } = device.context.queryClient.getQueryState(getItemQueryKey(MOVIE.id));
    expect(isInvalidated).toBe(true);
  });
});

it('refuses an entry past the size limit and keeps the others', async () => {
  await enqueueOffline(createLove());

  const result = device.queue.enqueue({ ...createLove(), title: 'x'.repeat(1_000_000) });

  await expect(result).rejects.toThrow('exceeds limit');
  expect(device.getEntries()).toHaveLength(1);
});

describe('an acknowledged mutation', () => {
  beforeEach(async () => {
    httpAdapter.mockResolvedValueOnce(createResponse(MOVIE));
    await device.fetchItem(MOVIE.id);
  });

  it('is still shown after a restart that precedes the refetch', async () => {
    await device.queue.enqueue(createLove());
    await device.waitUntilQueueIsEmpty();

    await device.restart();

    expect(device.getDisplayedItem(MOVIE.id).progress.isLoved).toBe(true);
  });

  it('is not overwritten by an older read that was in flight', async () => {
    httpAdapter.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 5000, createResponse(MOVIE))),
    );
    const read = device.fetchItem(MOVIE.id);
    await jest.advanceTimersByTimeAsync(0);
    await device.queue.enqueue(createLove());

    await jest.advanceTimersByTimeAsync(5000);
    await read;

    expect(device.getEntries()).toEqual([]);
    expect(device.getDisplayedItem(MOVIE.id).progress.isLoved).toBe(true);
  });

  it('invalidates only the queries that its kind names', async () => {
    const { queryClient } = device.context;
    queryClient.setQueryData(['item', 'other'], { ...MOVIE, id: 'other' });

    await device.queue.enqueue(createLove());
    await device.waitUntilQueueIsEmpty();

    expect(queryClient.getQueryState(['item', MOVIE.id]).isInvalidated).toBe(true);
    expect(queryClient.getQueryState(['item', 'other']).isInvalidated).toBe(false);
  });

  it('is published to listeners, unlike a refused one', async () => {
    const listener = jest.fn();
    device.queue.subscribeToAcknowledgements(listener);
    httpAdapter.mockRejectedValueOnce(createFailure(404, 'not_found'));
    await enqueueOffline(createLove('refused'), createLove());

    await restoreConnection();

    expect(listener.mock.calls).toEqual([[[createLove()]]]);
  });

  it('updates isFollowed in a cached search', async () => {
    const { queryClient } = device.context;
    const creator = { id: 'creator', kind: 'artist', isFollowed: false };
    queryClient.setQueryData(['search', 'vale'], { results: [creator] });

    await device.queue.enqueue({
      kind: 'follow',
      targetId: creator.id,
      summary: creator,
      isFollowed: true,
    });
    await device.waitUntilQueueIsEmpty();

    expect(queryClient.getQueryData(['search', 'vale']).results[0].isFollowed).toBe(true);
  });
});
