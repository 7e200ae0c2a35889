import { expect, it } from 'vitest';

import { buildPlay, buildTvTimeFiles, uploadFiles } from '../imports.js';
import { createTvmazeEpisode, TVMAZE_SHOW } from '../provider-fixtures.js';
import { startProviderServer } from '../provider-server.js';
import {
  createProcessSettings,
  createProcessUser,
  startServerProcess,
  waitUntil,
} from '../server-process.js';
import { getBody } from '../social.js';

const SHOW_IDS = [1, 2];
const EPISODE_NUMBERS = Array.from({ length: 2000 }, (_, index) => index + 1);

it('resumes an import that is killed while matching and while applying', async () => {
  let isSecondShowDelayed = true;
  const episodes = EPISODE_NUMBERS.map((number) =>
    createTvmazeEpisode({ id: number, number, airdate: '2020-01-01' }),
  );
  const tvmaze = await startProviderServer({
    '/lookup/shows': ({ query }) => {
      const id = Number(query.thetvdb);
      return id === 2 && isSecondShowDelayed
        ? new Promise(() => {})
        : { ...TVMAZE_SHOW, id, externals: { thetvdb: id } };
    },
    '/shows/1/episodes': episodes,
    '/shows/2/episodes': episodes,
  });
  const account = await createProcessUser();
  const settings = await createProcessSettings(account.server, {
    TVMAZE_BASE_URL: tvmaze.baseUrl,
  });
  let serverProcess = await startServerProcess(settings);
  const plays = SHOW_IDS.flatMap((id) => EPISODE_NUMBERS.map((number) => buildPlay(id, 1, number)));
  const { body } = await uploadFiles(
    serverProcess.connectUser(account),
    buildTvTimeFiles(plays),
  ).expect(202);
  const getImport = () => getBody(serverProcess.connectUser(account), `/imports/${body.id}`);

  await waitUntil(async () => (await getImport()).statusCounts.matched === 1);
  await serverProcess.sendSignal('SIGKILL');
  isSecondShowDelayed = false;
  serverProcess = await startServerProcess(settings);
  await waitUntil(async () => (await getImport()).status === 'ready');
  await serverProcess.connectUser(account).api.post(`/imports/${body.id}/confirmation`).expect(204);
  await waitUntil(async () => (await getImport()).result.episodeCount > 0);
  await serverProcess.sendSignal('SIGKILL');
  serverProcess = await startServerProcess(settings);
  await waitUntil(async () => (await getImport()).status === 'applied');

  const { records } = await getBody(serverProcess.connectUser(account), '/me/export');
  expect((await getImport()).result).toMatchObject({
    followCount: 2,
    episodeCount: plays.length,
  });
  expect(records.episodeMarks).toHaveLength(plays.length);
  expect(tvmaze.requests.filter(({ query }) => query.thetvdb === '1')).toHaveLength(1);
});
