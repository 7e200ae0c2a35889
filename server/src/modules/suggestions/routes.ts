import { defineRoute, type Route } from '../../http/route.js';
import { getSuggestions } from './queries.js';
import { suggestionsSchema } from './schemas.js';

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
