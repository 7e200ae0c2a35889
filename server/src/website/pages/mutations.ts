import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { setFollow, setFollowOptions } from '../../commands/tracking/edit-follows.js';
import {
  answerWatchPrompt,
  markEpisodes,
  markItem,
  setLove,
} from '../../commands/tracking/edit-progress.js';
import { HttpError } from '../../http/errors.js';
import type { Mutation } from '../../http/schemas.js';
import { formatInstant } from '../../lib/time.js';
import { watchPromptAnswerSchema } from '../../modules/alerts/watch-prompts/schemas.js';
import { alertModeSchema, followTargetSchema } from '../../modules/tracking/follows/schemas.js';
import {
  episodeMarksMutationSchema,
  itemMarkMutationSchema,
} from '../../modules/tracking/progress/schemas.js';
import { requireProfile, type Page, type PageInput } from '../page.js';
import { createPath, readPathId, readReturnPath } from '../paths.js';

const followFormSchema = z.object({ isFollowed: z.stringbool() });
const alertsFormSchema = z.object({
  isMuted: z.stringbool(),
  alertMode: alertModeSchema.optional(),
});
const loveFormSchema = z.object({ isLoved: z.stringbool() });
const markFormSchema = z.object({ isDone: z.stringbool() });
const episodeMarksFormSchema = markFormSchema.extend({
  episodeIds: z.string().transform((ids) => ids.split(',')),
  isPersonal: z.stringbool().optional(),
});
const answerFormSchema = z.looseObject({ isWatched: z.stringbool(), isRepeat: z.stringbool() });

/** Declares a form post that runs `write` as a mutation made now, then returns to the form's page. */
function defineMutationPage(
  path: string,
  write: (input: PageInput, mutation: Mutation) => Promise<void>,
): Page {
  const handle = requireProfile(async (input) => {
    const returnTo = readReturnPath(input.request.body);
    const updatedAt = formatInstant(input.context.clock.getNow());
    try {
      await write(input, { mutationId: randomUUID(), updatedAt });
    } catch (error) {
      if (!(error instanceof HttpError && error.code === 'follow_limit_reached')) throw error;
      return { redirectTo: createPath('/plus', { returnTo }) };
    }
    return { redirectTo: returnTo };
  });
  return { method: 'post', path, handle };
}

export const mutationPages: Page[] = [
  defineMutationPage('/follows/:targetType/:id', ({ context, request, user }, mutation) => {
    const fields = { ...mutation, ...followFormSchema.parse(request.body) };
    return setFollow(context, user.id, followTargetSchema.parse(request.params), fields);
  }),
  defineMutationPage('/titles/:id/alerts', ({ context, request, user }, mutation) => {
    const fields = { ...mutation, ...alertsFormSchema.parse(request.body) };
    return setFollowOptions(
      context,
      user.id,
      { targetType: 'item', id: readPathId(request) },
      fields,
    );
  }),
  defineMutationPage('/titles/:id/love', ({ context, request, user }, mutation) => {
    const fields = { ...mutation, ...loveFormSchema.parse(request.body) };
    return setLove(context, user.id, readPathId(request), fields);
  }),
  defineMutationPage('/titles/:id/mark', ({ context, request, user }, mutation) => {
    const fields = { ...mutation, ...markFormSchema.parse(request.body) };
    return markItem(context, user.id, readPathId(request), itemMarkMutationSchema.parse(fields));
  }),
  defineMutationPage('/titles/:id/episode-marks', ({ context, request, viewer }, mutation) => {
    const fields = { ...mutation, ...episodeMarksFormSchema.parse(request.body) };
    const marks = episodeMarksMutationSchema.parse(fields);
    return markEpisodes(context, viewer, readPathId(request), marks);
  }),
  defineMutationPage('/titles/:id/watch-prompt-answer', ({ context, request, user }, mutation) => {
    const fields = { ...answerFormSchema.parse(request.body), ...mutation };
    const answer = watchPromptAnswerSchema.parse(fields);
    return answerWatchPrompt(context, user, readPathId(request), answer);
  }),
];
