import { markEpisodes } from '../../commands/tracking/mark-episodes.js';
import { markItem } from '../../commands/tracking/mark-item.js';
import { setLove } from '../../commands/tracking/set-love.js';
import { defineRoute, type Route } from '../route.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  episodeMarksMutationSchema,
  itemMarkMutationSchema,
  loveMutationSchema,
} from '../../modules/tracking/progress/schemas.js';

export const progressRoutes: Route[] = [
  defineRoute({
    operationId: 'markEpisodes',
    summary: 'Mark or unmark episodes of a show',
    method: 'put',
    path: '/items/{id}/episode-marks',
    params: idParamsSchema,
    body: episodeMarksMutationSchema,
    handle: ({ context, viewer, params, body }) => markEpisodes(context, viewer, params.id, body),
  }),
  defineRoute({
    operationId: 'markItem',
    summary: 'Mark or unmark an item other than a show as finished',
    method: 'put',
    path: '/items/{id}/mark',
    params: idParamsSchema,
    body: itemMarkMutationSchema,
    handle: ({ context, user, params, body }) => markItem(context, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'setLove',
    summary: 'Love an item or take that back',
    method: 'put',
    path: '/items/{id}/love',
    params: idParamsSchema,
    body: loveMutationSchema,
    handle: ({ context, user, params, body }) => setLove(context, user.id, params.id, body),
  }),
];
