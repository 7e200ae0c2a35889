import { defineRoute, type Route } from '../route.js';
import { getSuggestions } from '../../modules/lists/suggestions/queries.js';
import { suggestionsSchema } from '../../modules/lists/suggestions/schemas.js';

export const suggestionRoutes: Route[] = [
  defineRoute({
    operationId: 'getSuggestions',
    summary: 'Get the items suggested to the user, grouped by reason',
    method: 'get',
    path: '/suggestions',
    response: suggestionsSchema,
    handle: ({ context, viewer }) => getSuggestions(context.database, viewer),
  }),
];
