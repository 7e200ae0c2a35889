import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';

import { GAME_PLATFORMS } from '../lib/release-preferences.js';
import { API_BASE_PATH } from './api-router.js';
import { ERROR_REASONS, ERROR_STATUSES } from '../http/errors.js';
import { CATEGORIES, CATEGORY_BY_CREATOR_KIND, CREDITED_CATEGORIES } from '../lib/catalog-enums.js';
import * as sharedLimits from '../lib/shared-limits.js';
import { FREE_ALERT_KINDS } from '../lib/user-enums.js';
import { RELEASE_TYPE_LABELS } from '../modules/catalog/releases/labels.js';
import { LIST_GROUPS } from '../modules/lists/my-list/schemas.js';
import { ACTIVITIES, UP_NEXT_SECTIONS } from '../modules/lists/up-next/schemas.js';
import type { Route } from './route.js';

/** Values that the app needs without a request. Its generated `constants.gen.ts` exports them. */
const SHARED_CONSTANTS = {
  ...sharedLimits,
  CATEGORIES,
  CATEGORY_BY_CREATOR_KIND,
  CREDITED_CATEGORIES,
  FREE_ALERT_KINDS,
  GAME_PLATFORMS,
  LIST_GROUPS,
  RELEASE_TYPE_LABELS,
  ACTIVITIES,
  UP_NEXT_SECTIONS,
};

const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    reason: z.enum(ERROR_REASONS).optional(),
  })
  .meta({ id: 'ErrorBody' });

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{ sessionToken: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: route.body && {
      required: true,
      content: {
        [route.hasUploads ? 'multipart/form-data' : 'application/json']: { schema: route.body },
      },
    },
    responses: {
      [route.status]: {
        description: 'Success',
        content: route.response && { 'application/json': { schema: route.response } },
      },
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Morrow API',
      version: '1',
      description:
        'A write that is repeated within 15 minutes with the same Idempotency-Key header gets the response of its first success.',
    },
    servers: [{ url: API_BASE_PATH }],
    components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    paths,
    'x-constants': SHARED_CONSTANTS,
  });
}
