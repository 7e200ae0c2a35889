import { describe, expect, it } from 'vitest';

import { RecordingPushGateway } from '../../dev/recording-push-gateway.js';
import { alertJobs } from '../../src/jobs/alert-jobs.js';
import { createJobRunner } from '../../src/jobs/job-runner.js';
import { DAY_MS, formatInstant, getLocalDateTime, HOUR_MS } from '../../src/lib/time.js';
import { addDeviceUser } from '../alerts.js';
import {
  buildWeeklyEpisodes,
  createItem,
  createShow,
  createUser,
  followTarget,
  markEpisodes,
} from '../factories.js';
import { createTvmazeEpisode, createTvmazeRoutes } from '../provider-fixtures.js';
import { startProviderServer } from '../provider-server.js';
import {
  createProcessSettings,
  createProcessUser,
  spawnEntryPoint,
  startServerProcess,
  waitUntil,
} from '../server-process.js';
import { startSmtpServer } from '../smtp-server.js';
import { getBody } from '../social.js';
import { startTestServer } from '../test-server.js';

/** Returns users who follow a book whose alert is due by the system clock: it is noon for them. */
async function createUsersWithDueAlert(createAccount) {
  const server = await startTestServer({ now: formatInstant(Date.now() - 2 * DAY_MS) });
  const offsetHours = new Date().getUTCHours() - 12;
  const timeZone = `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
  const book = await createItem(server, { date: getLocalDateTime(Date.now(), timeZone).date });
  const users = await Promise.all(
    Array.from({ length: 8 }, () => createAccount(server, { timeZone })),
  );
  for (const user of users) await followTarget(user, book).expect(204);
  return { server, users };
}

function reopenDatabase({ DATABASE_PATH }, dependencies = {}) {
  return startTestServer({ settings: { DATABASE_PATH }, ...dependencies });
}

describe('after SIGKILL and a restart', () => {
  it('has every acknowledged write and no partial one', async () => {
    const user = await createProcessUser();
    const show = await createShow(user.server, buildWeeklyEpisodes('2020-01-01', 60));
    await followTarget(user, show).expect(204);
    const settings = await createProcessSettings(user.server);
    const serverProcess = await startServerProcess(settings);
    const acknowledgedIds = [];

    await Promise.allSettled(
      show.episodes.map(async (episode) => {
        await markEpisodes(serverProcess.connectUser(user), [episode], {
          mutationId: episode.id,
        }).expect(204);
        if (acknowledgedIds.push(episode.id) === 10) await serverProcess.sendSignal('SIGKILL');
      }),
    );

    const { database } = (await reopenDatabase(settings)).context;
    const markedIds = (await database.models.EpisodeMark.findAll()).map((mark) => mark.episodeId);
    const where = { mutationId: show.episodes.map((episode) => episode.id) };
    expect(await serverProcess.exit).toMatchObject({ signal: 'SIGKILL' });
    expect(markedIds).toEqual(expect.arrayContaining(acknowledgedIds));
    expect(await database.models.AppliedMutation.count({ where })).toBe(markedIds.length);
    expect(await database.selectRows('SELECT * FROM pragma_integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ]);
  });

  it('completes an interrupted refresh', async () => {
    const user = await createProcessUser();
    const show = await createShow(user.server, [], { provider: 'tvmaze' });
    const { database } = user.server.context;
    await database.runWriteTransaction(() =>
      database.executeStatement(
        `INSERT INTO external_ids (source, type, external_id, target_type, target_id)
         VALUES ('tvmaze', 'show', '7', 'item', $id)`,
        { id: show.id },
      ),
    );
    await followTarget(user, show).expect(204);
    const routes = createTvmazeRoutes(() => new Promise(() => undefined));
    const { baseUrl, requests } = await startProviderServer(routes);
    const settings = await createProcessSettings(user.server, {
      CATALOG_PROVIDERS: 'tvmaze',
      TVMAZE_BASE_URL: baseUrl,
    });
    const serverProcess = await startServerProcess(settings);
    await waitUntil(() => requests.some((request) => request.path === '/shows/7/episodes'));

    await serverProcess.sendSignal('SIGKILL');
    routes['/shows/7/episodes'] = [createTvmazeEpisode({ name: 'Launch' })];
    const restartedUser = (await startServerProcess(settings)).connectUser(user);

    const { Episode } = (await reopenDatabase(settings)).context.database.models;
    await waitUntil(() => Episode.count());
    expect((await getBody(restartedUser, `/items/${show.id}`)).episodes).toMatchObject([
      { title: 'Launch' },
    ]);
  });

  it('pushes every alert of an interrupted dispatch, and repeats one only under its dedupeKey', async () => {
    const { server, users } = await createUsersWithDueAlert(addDeviceUser);
    const settings = await createProcessSettings(server);
    const crash = await spawnEntryPoint('test/faults/crashing-dispatcher.ts', settings).exit;
    const pushGateway = new RecordingPushGateway();

    const restartedServer = await reopenDatabase(settings, { pushGateway });
    await restartedServer.runJobsAt(formatInstant(Date.now()));

    const getTokens = (devices) => devices.map(({ pushToken }) => pushToken).sort();
    expect(crash.signal).toBe('SIGKILL');
    expect(getTokens(pushGateway.pushes)).toEqual(getTokens(users));
    expect(pushGateway.pushes).toContainEqual(expect.objectContaining(JSON.parse(crash.stdout)));
  });

  it('emails every user of an interrupted batch, and repeats only the unconfirmed Message-ID', async () => {
    const { server, users } = await createUsersWithDueAlert(createUser);
    server.setNow(formatInstant(Date.now()));
    await createJobRunner(server.context, alertJobs).runAllJobs();
    const smtp = await startSmtpServer();
    smtp.beforeAccept = () => smtp.messages.length === users.length && new Promise(() => undefined);
    const settings = await createProcessSettings(server, { SMTP_URL: smtp.url });
    const { context, runJobsAt, sentMail } = await reopenDatabase(settings);
    const serverProcess = await startServerProcess(settings);
    await waitUntil(() => smtp.messages.length === users.length);
    await waitUntil(() =>
      context.database.selectJson('SELECT count(*) = 1 AS json FROM mail_outbox'),
    );

    await serverProcess.sendSignal('SIGKILL');
    await runJobsAt(formatInstant(Date.now() + HOUR_MS));

    expect(smtp.messages.map(({ to }) => to.text).sort()).toEqual(
      users.map(({ email }) => email).sort(),
    );
    expect(sentMail).toMatchObject([{ messageId: smtp.messages.at(-1).messageId }]);
  });
});
