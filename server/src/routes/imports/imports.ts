import { z } from 'zod';

import {
  cancelImport,
  confirmImport,
  keepImportEntry,
  matchImportEntry,
  retryImport,
  updateFollowSelection,
  skipImportEntry,
  undoImport,
} from '../../commands/imports/review-import.js';
import { startImport } from '../../commands/imports/start-import.js';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import {
  listImportEntries,
  listImportProblems,
} from '../../modules/imports/records/entry-queries.js';
import { listImportFollows } from '../../modules/imports/records/follow-queries.js';
import { getImport, getStoredImport, listImports } from '../../modules/imports/records/queries.js';
import {
  entryCategorySchema,
  entryMatchSchema,
  entryPageSchema,
  entryParamsSchema,
  entryQuerySchema,
  followPageSchema,
  followQuerySchema,
  followSelectionSchema,
  importSchema,
  importUploadSchema,
  problemPageSchema,
} from '../../modules/imports/records/schemas.js';
import { defineRoute, type Route } from '../route.js';

export const importRoutes: Route[] = [
  defineRoute({
    operationId: 'createImport',
    summary: 'Parse the files of other trackers or pasted lines, and start matching their titles',
    method: 'post',
    path: '/imports',
    body: importUploadSchema,
    hasUploads: true,
    response: idParamsSchema,
    status: 202,
    handle: async ({ context, viewer, body }) => ({ id: await startImport(context, viewer, body) }),
  }),
  defineRoute({
    operationId: 'listImports',
    summary: 'List the user’s recent imports, newest first',
    method: 'get',
    path: '/imports',
    response: z.object({ imports: z.array(importSchema) }),
    handle: async ({ context, viewer }) => ({
      imports: await listImports(context.database, viewer),
    }),
  }),
  defineRoute({
    operationId: 'getImport',
    summary: 'Get the progress, preview or result of an import',
    method: 'get',
    path: '/imports/{id}',
    params: idParamsSchema,
    response: importSchema,
    handle: ({ context, viewer, params }) => getImport(context.database, viewer, params.id),
  }),
  defineRoute({
    operationId: 'cancelImport',
    summary: 'Cancel an import that is not confirmed',
    method: 'delete',
    path: '/imports/{id}',
    params: idParamsSchema,
    handle: ({ context, viewer, params }) => cancelImport(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'listImportEntries',
    summary: 'List the titles in the files of an import, also during matching',
    method: 'get',
    path: '/imports/{id}/entries',
    params: idParamsSchema,
    query: entryQuerySchema,
    response: entryPageSchema,
    handle: async ({ context: { database }, user, viewer, params, query }) =>
      listImportEntries(
        database,
        viewer,
        await getStoredImport(database, user.id, params.id),
        query,
      ),
  }),
  defineRoute({
    operationId: 'matchImportEntry',
    summary: 'Choose the item or creator of an entry',
    method: 'put',
    path: '/imports/{id}/entries/{entryId}/match',
    params: entryParamsSchema,
    body: entryMatchSchema,
    handle: ({ context, viewer, params, body }) => matchImportEntry(context, viewer, params, body),
  }),
  defineRoute({
    operationId: 'keepImportEntry',
    summary: 'Keep an entry as a custom item, which confirming the import creates',
    method: 'put',
    path: '/imports/{id}/entries/{entryId}/custom-item',
    params: entryParamsSchema,
    body: entryCategorySchema,
    handle: ({ context, viewer, params, body }) =>
      keepImportEntry(context, viewer, params, body.category),
  }),
  defineRoute({
    operationId: 'skipImportEntry',
    summary: 'Leave an entry out of the import',
    method: 'delete',
    path: '/imports/{id}/entries/{entryId}/match',
    params: entryParamsSchema,
    handle: ({ context, viewer, params }) => skipImportEntry(context, viewer, params),
  }),
  defineRoute({
    operationId: 'listImportFollows',
    summary: 'List the titles or authors that an import offers to follow',
    method: 'get',
    path: '/imports/{id}/follows',
    params: idParamsSchema,
    query: followQuerySchema,
    response: followPageSchema,
    handle: async ({ context: { database }, user, viewer, params, query }) =>
      listImportFollows(
        database,
        viewer,
        await getStoredImport(database, user.id, params.id),
        query,
      ),
  }),
  defineRoute({
    operationId: 'selectImportFollows',
    summary: 'Select or deselect offered follows, within the plan’s limit',
    method: 'patch',
    path: '/imports/{id}/follows',
    params: idParamsSchema,
    body: followSelectionSchema,
    handle: ({ context, viewer, params, body }) =>
      updateFollowSelection(context, viewer, params.id, body),
  }),
  defineRoute({
    operationId: 'listImportProblems',
    summary: 'List the rows, dates and episodes that an import leaves out, with the reason',
    method: 'get',
    path: '/imports/{id}/problems',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: problemPageSchema,
    handle: async ({ context: { database }, user, params, query }) =>
      listImportProblems(database, await getStoredImport(database, user.id, params.id), query),
  }),
  defineRoute({
    operationId: 'retryImport',
    summary: 'Match the entries again that a provider failed to answer',
    method: 'post',
    path: '/imports/{id}/retry',
    params: idParamsSchema,
    handle: ({ context, viewer, params }) => retryImport(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'confirmImport',
    summary: 'Start applying the matched entries and the selected follows',
    method: 'post',
    path: '/imports/{id}/confirmation',
    params: idParamsSchema,
    handle: ({ context, viewer, params }) => confirmImport(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'undoImport',
    summary: 'Start removing what an import added, except the values changed since',
    method: 'post',
    path: '/imports/{id}/undo',
    params: idParamsSchema,
    handle: ({ context, viewer, params }) => undoImport(context, viewer, params.id),
  }),
];
