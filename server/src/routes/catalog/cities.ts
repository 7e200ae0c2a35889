import { z } from 'zod';

import { defineRoute, type Route } from '../route.js';
import { findNearestCity, searchCities } from '../../modules/catalog/cities/queries.js';
import {
  cityQuerySchema,
  citySchema,
  coordinatesQuerySchema,
} from '../../modules/catalog/cities/schemas.js';

export const cityRoutes: Route[] = [
  defineRoute({
    operationId: 'searchCities',
    summary: 'Search the bundled gazetteer',
    method: 'get',
    path: '/cities',
    query: cityQuerySchema,
    response: z.object({ cities: z.array(citySchema) }),
    handle: async ({ context: { database }, user, query }) => ({
      cities: await searchCities(database, query.query, user.region),
    }),
  }),
  defineRoute({
    operationId: 'getNearestCity',
    summary: 'Name a position by the nearest city within 200 km',
    method: 'get',
    path: '/cities/nearest',
    query: coordinatesQuerySchema,
    response: z.object({ city: citySchema.nullable() }),
    handle: async ({ context: { database }, query }) => ({
      city: await findNearestCity(database, query),
    }),
  }),
];
