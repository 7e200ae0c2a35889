import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { hideItem } from '../../commands/lists/hide-item.js';
import { setFollow, setFollowOptions } from '../../commands/tracking/edit-follows.js';
import {
  answerWatchPrompt,
  markEpisodes,
  markItem,
  setLove,
} from '../../commands/tracking/edit-progress.js';
import { undoMutation } from '../../commands/tracking/undo-mutation.js';
import { HttpError } from '../../http/errors.js';
import { mutationSchema, type Mutation } from '../../http/schemas.js';
import { PROMPT_REPEAT_DELAY_DAYS } from '../../lib/shared-limits.js';
import { formatInstant } from '../../lib/time.js';
import { watchPromptAnswerSchema } from '../../modules/alerts/watch-prompts/schemas.js';
import { getCoViewersByItemId } from '../../modules/social/viewing-groups/queries.js';
import { alertModeSchema, followTargetSchema } from '../../modules/tracking/follows/schemas.js';
import { getItem } from '../../modules/tracking/items/queries.js';
import {
  episodeMarksMutationSchema,
  itemMarkMutationSchema,
} from '../../modules/tracking/progress/schemas.js';
import { requireProfile, type Page, type PageInput, type PageView } from '../page.js';
import { createPath, readPathId, readReturnPath } from '../paths.js';
import { formatNames } from '../views/people.js';

const followFormSchema = z.object({
  isFollowed: z.stringbool(),
  isConfirmed: z.stringbool().default(false),
});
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

/**
 * Declares a form post that runs `write` as a mutation made now. `write` returns the text of a toast,
 * which the form's page then shows with Undo, or else a page that asks for confirmation first.
 */
export function defineMutationPage(
  path: string,
  write: (input: PageInput, mutation: Mutation) => Promise<string | PageView>,
): Page {
  const handle = requireProfile(async (input) => {
    const returnTo = readReturnPath(input.request.body);
    const mutationId = randomUUID();
    const updatedAt = formatInstant(input.context.clock.getNow());
    try {
      const result = await write(input, { mutationId, updatedAt });
      if (typeof result !== 'string') return result;
      return { redirectTo: returnTo, flash: { text: result, mutationId } };
    } catch (error) {
      if (!(error instanceof HttpError && error.code === 'follow_limit_reached')) throw error;
      return { redirectTo: createPath('/plus', { returnTo }) };
    }
  });
  return { method: 'post', path, handle };
}

/** Returns null unless the user shares `itemId` with a group. */
async function createGroupExitView(
  { context: { database }, request, user }: PageInput,
  itemId: string,
): Promise<PageView | null> {
  const { [itemId]: coViewers } = await getCoViewersByItemId(database, user.id, [itemId]);
  if (!coViewers) return null;
  return {
    template: 'leave-group',
    title: 'Unfollow and leave the group?',
    data: {
      itemTitle: (await getItem(database, itemId)).title,
      coViewerNames: formatNames(coViewers),
      formPath: `/follows/item/${itemId}`,
      returnTo: readReturnPath(request.body),
    },
  };
}

function describeEpisodeMarks(episodeCount: number, isDone: boolean): string {
  const subject = episodeCount === 1 ? 'Episode' : `${episodeCount} episodes`;
  return `${subject} marked as ${isDone ? 'watched' : 'not watched'}`;
}

const undoPage: Page = {
  method: 'post',
  path: '/mutations/:mutationId/undo',
  handle: requireProfile(async ({ context, request, user }) => {
    const mutationId = mutationSchema.shape.mutationId.parse(request.params.mutationId);
    await undoMutation(context, user.id, mutationId);
    return { redirectTo: readReturnPath(request.body), flash: { text: 'Change undone' } };
  }),
};

export const mutationPages: Page[] = [
  undoPage,
  defineMutationPage('/follows/:targetType/:id', async (input, mutation) => {
    const { context, request, user } = input;
    const target = followTargetSchema.parse(request.params);
    const { isFollowed, isConfirmed } = followFormSchema.parse(request.body);
    const confirmation =
      !isFollowed && !isConfirmed && (await createGroupExitView(input, target.id));
    if (confirmation) return confirmation;

    await setFollow(context, user.id, target, { ...mutation, isFollowed });
    return isFollowed ? 'Added to My List' : 'Removed from My List';
  }),
  defineMutationPage('/titles/:id/alerts', async ({ context, request, user }, mutation) => {
    const fields = { ...mutation, ...alertsFormSchema.parse(request.body) };
    const id = readPathId(request);
    await setFollowOptions(context, user.id, { targetType: 'item', id }, fields);
    return fields.isMuted ? 'Alerts muted' : 'Alerts updated';
  }),
  defineMutationPage('/titles/:id/hidden', async ({ context, request, user }, mutation) => {
    await hideItem(context, user.id, readPathId(request), mutation);
    return 'Hidden from Up Next';
  }),
  defineMutationPage('/titles/:id/love', async ({ context, request, user }, mutation) => {
    const fields = { ...mutation, ...loveFormSchema.parse(request.body) };
    await setLove(context, user.id, readPathId(request), fields);
    return fields.isLoved ? 'Marked as loved' : 'No longer loved';
  }),
  defineMutationPage('/titles/:id/mark', async ({ context, request, user }, mutation) => {
    const fields = { ...mutation, ...markFormSchema.parse(request.body) };
    await markItem(context, user.id, readPathId(request), itemMarkMutationSchema.parse(fields));
    return fields.isDone ? 'Marked as finished' : 'Marked as not finished';
  }),
  defineMutationPage('/titles/:id/episode-marks', async (input, mutation) => {
    const { context, request, viewer } = input;
    const fields = { ...mutation, ...episodeMarksFormSchema.parse(request.body) };
    const marks = episodeMarksMutationSchema.parse(fields);
    await markEpisodes(context, viewer, readPathId(request), marks);
    return describeEpisodeMarks(marks.episodeIds.length, marks.isDone);
  }),
  defineMutationPage('/titles/:id/watch-prompt-answer', async (input, mutation) => {
    const { context, request, user } = input;
    const fields = { ...answerFormSchema.parse(request.body), ...mutation };
    const answer = watchPromptAnswerSchema.parse(fields);
    await answerWatchPrompt(context, user, readPathId(request), answer);
    if (answer.isWatched) return describeEpisodeMarks(1, true);
    return answer.isRepeat
      ? 'We won’t ask again'
      : `We’ll ask again in ${PROMPT_REPEAT_DELAY_DAYS} days`;
  }),
];
