import { z } from 'zod';

import { searchCatalog } from '../../catalog-sync/search-catalog.js';
import { findNearestCity, searchCities } from '../../modules/catalog/cities/queries.js';
import {
  cityQuerySchema,
  citySchema,
  coordinatesQuerySchema,
} from '../../modules/catalog/cities/schemas.js';
import { listCatalogChanges } from '../../modules/lists/catalog-changes/queries.js';
import {
  catalogChangePageSchema,
  catalogChangeQuerySchema,
} from '../../modules/lists/catalog-changes/schemas.js';
import {
  creditSchema,
  searchQuerySchema,
  searchResultsSchema,
} from '../../modules/lists/search/schemas.js';
import type { ProviderCredit } from '../../providers/catalog-provider.js';
import { definePublicRoute, defineRoute, type Route } from '../route.js';

const GEONAMES_CREDIT: ProviderCredit = {
  name: 'GeoNames',
  url: 'https://www.geonames.org',
  notice: 'City names and positions come from GeoNames, licensed under CC BY 4.0.',
};

export const catalogRoutes: Route[] = [
  defineRoute({
    operationId: 'listCatalogChanges',
    summary: 'List the catalog changes to the user’s follows',
    method: 'get',
    path: '/catalog-changes',
    query: catalogChangeQuerySchema,
    response: catalogChangePageSchema,
    handle: ({ context, viewer, query }) => listCatalogChanges(context.database, viewer, query),
  }),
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
  definePublicRoute({
    operationId: 'listCredits',
    summary: 'List the attributions that the enabled providers and the gazetteer require',
    method: 'get',
    path: '/credits',
    response: z.object({ credits: z.array(creditSchema) }),
    handle: ({ context }) => ({
      credits: [...context.catalogProviders.flatMap(({ credits }) => credits), GEONAMES_CREDIT],
    }),
  }),
  defineRoute({
    operationId: 'searchCatalog',
    summary: 'Search items and creators by text or by a pasted link',
    method: 'get',
    path: '/search',
    query: searchQuerySchema,
    response: searchResultsSchema,
    handle: ({ context, user, query, signal }) => searchCatalog(context, user, query, signal),
  }),
];
