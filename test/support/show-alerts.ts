import { getSession, SHOW_TITLE } from './alerts';
import { createAlert, createWatchPrompt } from './factories/alerts';
import { createBrief, createItemEntry } from './factories/brief';
import { createEpisode, createShow } from './factories/catalog';
import { createItemResponses } from './item-responses';
import { waitForSync } from './tracking-screens';

const EPISODE = createEpisode(3, 1, 1);

/** A followed show whose S3 E1 airs tomorrow at 21:00. */
export const ALERTED_SHOW = createShow(SHOW_TITLE, [EPISODE], { isFollowed: true });
export const RELEASE_ALERT = createAlert('release', ALERTED_SHOW, 1, {
  alertModes: ['episodes', 'premieres'],
});
export const WATCH_PROMPT = createWatchPrompt(ALERTED_SHOW, EPISODE, 2);

export const ANSWER_OPERATION = `PUT /items/${ALERTED_SHOW.id}/watch-prompt-answer`;

export function createPromptResponses(watchPrompts) {
  return {
    'GET /alerts': { alerts: [RELEASE_ALERT, ...watchPrompts.map(({ alert }) => alert)] },
    'GET /watch-prompts': { watchPrompts },
  };
}

/** Renders My Brief with `RELEASE_ALERT` and `WATCH_PROMPT` scheduled. An answer closes the prompt. */
export async function renderBriefWithAlerts(app, responses = {}) {
  app.api.setResponsesAfter(ANSWER_OPERATION, createPromptResponses([]));
  await app.renderScreen('Brief', {
    user: { followCount: 1 },
    responses: {
      ...createItemResponses([ALERTED_SHOW]),
      ...createPromptResponses([WATCH_PROMPT]),
      'GET /brief': createBrief({ upcomingReleases: [createItemEntry(ALERTED_SHOW)] }),
      ...responses,
    },
  });
  await getSession(app).alertSync.synchronize();
  await waitForSync(app);
}
