import { z } from 'zod';

import { definePublicRoute, type Route } from '../route.js';
import type { ProviderCredit } from '../../providers/catalog-provider.js';
import { creditSchema } from '../../modules/lists/search/schemas.js';

const GEONAMES_CREDIT: ProviderCredit = {
  name: 'GeoNames',
  url: 'https://www.geonames.org',
  notice: 'City names and positions come from GeoNames, licensed under CC BY 4.0.',
};

export const creditRoutes: Route[] = [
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
];
