import { beforeEach, describe, expect, it, vi } from 'vitest';

import { collectPushesAt, createDeviceUser } from '../alerts.js';
import { createFollowedItem, createItem, createUser, followTarget } from '../factories.js';
import { createTvmazeEpisode, createTvmazeRoutes } from '../provider-fixtures.js';
import { startProvider } from '../provider-server.js';
import { startWithSmtp } from '../smtp-server.js';
import { getBody, startWithUsers } from '../social.js';
import { followFirstResult, getDetails, getTitles, searchCatalog } from '../stub-catalog.js';
import { startTestServer } from '../test-server.js';

describe('while SMTP is down', () => {
  async function startWithSmtpDown() {
    const { smtp, server } = await startWithSmtp();
    smtp.isDown = true;
    return { smtp, user: await createUser(server) };
  }

  it('refuses a sign-in link with mail_unavailable until it recovers', async () => {
    const { smtp, user } = await startWithSmtpDown();
    const requestLink = () => user.api.post('/auth/sign-in-links').send({ email: user.email });

    const failure = await requestLink();
    smtp.isDown = false;
    await requestLink().expect(202);

    expect(failure).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
    expect(smtp.messages).toHaveLength(1);
  });

  it('keeps a release email and sends it once after recovery', async () => {
    const { smtp, user } = await startWithSmtpDown();
    await createFollowedItem(user, { date: '2027-02-02' });
    await user.server.runJobsAt('2027-02-02T08:00:00Z');
    expect(smtp.messages).toEqual([]);

    smtp.isDown = false;
    await user.server.runJobsAt('2027-02-02T09:00:00Z');
    await user.server.runJobsAt('2027-02-02T10:00:00Z');

    expect(smtp.messages.map(({ to }) => to.text)).toEqual([user.email]);
  });

  it.each([
    ['words a release email for the next day', 'book', '2027-02-03', ['Out yesterday: Tides']],
    ['drops a release email after two days', 'book', '2027-02-04', []],
    ['drops the email for an event that is over', 'event', '2027-02-03', []],
  ])('%s', async (_name, category, recoveryDate, expectedSubjects) => {
    const { smtp, user } = await startWithSmtpDown();
    await createFollowedItem(user, { title: 'Tides', category, date: '2027-02-02' });
    await user.server.runJobsAt('2027-02-02T08:00:00Z');

    smtp.isDown = false;
    await user.server.runJobsAt(`${recoveryDate}T07:00:00Z`);

    expect(smtp.messages.map(({ subject }) => subject)).toEqual(expectedSubjects);
  });
});

describe('while a provider fails', () => {
  let timeoutController;

  beforeEach(() => {
    const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => {
      timeoutController = new AbortController();
      return timeoutController.signal;
    });
    return () => timeoutSpy.mockRestore();
  });

  function expireSearchTimeout() {
    timeoutController.abort(new DOMException('The operation timed out', 'TimeoutError'));
    return new Promise(() => undefined);
  }

  async function startWithProvider() {
    const routes = createTvmazeRoutes([createTvmazeEpisode({ name: 'Launch' })]);
    const { provider } = await startProvider('tvmaze', routes);
    return { routes, user: await createDeviceUser({}, { catalogProviders: [provider] }) };
  }

  it.each([
    ['never answers', expireSearchTimeout],
    ['answers with HTML', (_request, response) => response.send('<h1>Maintenance</h1>')],
    ['answers with the wrong JSON type', { results: 7 }],
  ])('reports search_unavailable if it %s, until it recovers', async (_name, failingRoute) => {
    const { routes, user } = await startWithProvider();
    const workingRoute = routes['/search/shows'];

    routes['/search/shows'] = failingRoute;
    const failure = await user.api.get('/search').query({ query: 'low orbit' });
    routes['/search/shows'] = workingRoute;

    expect(failure).toMatchObject({ status: 503, body: { code: 'search_unavailable' } });
    expect(getTitles(await searchCatalog(user, 'low orbit'))).toEqual(['Low Orbit']);
  });

  it('alerts from the stored episodes, and refreshes them after recovery', async () => {
    const { routes, user } = await startWithProvider();
    const show = await followFirstResult(user, 'low orbit');

    routes['/shows/7/episodes'] = { episodes: null };
    const pushes = await collectPushesAt(user, '2027-02-12T08:00:00Z');
    routes['/shows/7/episodes'] = [createTvmazeEpisode({ name: 'Liftoff' })];
    await user.server.runJobsAt('2027-02-12T08:05:00Z');

    expect(pushes).toMatchObject([{ kind: 'release', title: 'Low Orbit' }]);
    expect(getTitles((await getDetails(user, show)).episodes)).toEqual(['Liftoff']);
  });
});

describe.each([
  ['a statement', `SELECT RAISE(ABORT, 'disk I/O error')`],
  ['a whole transaction', `SELECT RAISE(ROLLBACK, 'database or disk is full')`],
  ['COMMIT', `INSERT INTO deferred_references VALUES ('missing')`],
])('while SQLite fails %s', (_name, failingSql) => {
  /** Makes every insert into `table` fail, and returns the function that ends the fault. */
  async function injectWriteFault({ context: { database } }, table) {
    const executeWrite = (sql) =>
      database.runWriteTransaction(() => database.executeStatement(sql));
    await executeWrite(
      'CREATE TABLE deferred_references (user_id REFERENCES users DEFERRABLE INITIALLY DEFERRED)',
    );
    await executeWrite(`CREATE TRIGGER fault AFTER INSERT ON ${table} BEGIN ${failingSql}; END`);
    return () => executeWrite('DROP TRIGGER fault');
  }

  it('stores nothing of a request, and accepts its replay after recovery', async () => {
    const [user] = await startWithUsers('Maya');
    const item = await createItem(user.server);
    const removeFault = await injectWriteFault(user.server, 'applied_mutations');

    const failure = await followTarget(user, item, { mutationId: 'replayed' });

    expect(failure).toMatchObject({ status: 500, body: { code: 'internal_error' } });
    expect((await getBody(user, '/me')).followCount).toBe(0);
    await removeFault();
    await followTarget(user, item, { mutationId: 'replayed' }).expect(204);
    expect((await getBody(user, '/me')).followCount).toBe(1);
  });

  it('sends a due alert once after recovery', async () => {
    const user = await createDeviceUser();
    await createFollowedItem(user, { date: '2027-02-02' });
    const removeFault = await injectWriteFault(user.server, 'alert_jobs');

    expect(await collectPushesAt(user, '2027-02-02T08:00:00Z')).toHaveLength(0);
    await removeFault();
    expect(await collectPushesAt(user, '2027-02-02T08:01:00Z')).toHaveLength(1);
  });
});

it('commits the writes of 200 concurrent users', async () => {
  const server = await startTestServer();
  const { database } = server.context;
  const item = await createItem(server);
  const users = await database.runWriteTransaction(() =>
    Promise.all(Array.from({ length: 200 }, () => createUser(server))),
  );

  await Promise.all(users.map((user) => followTarget(user, item).expect(204)));

  expect(await database.models.Follow.count()).toBe(200);
});
