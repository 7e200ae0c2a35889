import { answerCustomItemMatch } from '../../commands/tracking/answer-custom-item-match.js';
import {
  deleteCustomItem,
  putCustomItem,
  updateCustomItem,
} from '../../commands/tracking/edit-custom-items.js';
import { idParamsSchema, mutationSchema } from '../../http/schemas.js';
import {
  customItemMutationSchema,
  customItemUpdateSchema,
  matchAnswerSchema,
} from '../../modules/tracking/custom-items/schemas.js';
import { defineRoute, type Route } from '../route.js';

export const customItemRoutes: Route[] = [
  defineRoute({
    operationId: 'putCustomItem',
    summary: 'Create and follow an item that only the user can see',
    method: 'put',
    path: '/custom-items/{id}',
    params: idParamsSchema,
    body: customItemMutationSchema,
    handle: ({ context, user, params, body }) =>
      putCustomItem(context, { ...params, userId: user.id }, body),
  }),
  defineRoute({
    operationId: 'updateCustomItem',
    summary: 'Change the given fields of a custom item',
    method: 'patch',
    path: '/custom-items/{id}',
    params: idParamsSchema,
    body: customItemUpdateSchema,
    handle: ({ context, user, params, body }) =>
      updateCustomItem(context, { ...params, userId: user.id }, body),
  }),
  defineRoute({
    operationId: 'deleteCustomItem',
    summary: 'Delete a custom item with its follow and marks, if the user still has it',
    method: 'put',
    path: '/custom-items/{id}/deletion',
    params: idParamsSchema,
    body: mutationSchema,
    handle: ({ context, user, params, body }) =>
      deleteCustomItem(context, { ...params, userId: user.id }, body),
  }),
  defineRoute({
    operationId: 'answerCustomItemMatch',
    summary: 'Replace a custom item with the catalog item that was offered for it, or decline that',
    method: 'put',
    path: '/custom-items/{id}/match-answer',
    params: idParamsSchema,
    body: matchAnswerSchema,
    handle: ({ context, viewer, params, body }) =>
      answerCustomItemMatch(context, viewer, params.id, body),
  }),
];
