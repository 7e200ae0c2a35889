import type { Route } from '../route.js';
import { feedRoutes } from './feed.js';
import { friendRoutes } from './friends.js';
import { householdRoutes } from './households.js';
import { inviteRoutes } from './invites.js';
import { moderationRoutes } from './moderation.js';
import { readingGroupRoutes } from './reading-groups.js';
import { recommendationRoutes } from './recommendations.js';
import { viewingGroupRoutes } from './viewing-groups.js';

export const socialAreaRoutes: Route[] = [
  ...feedRoutes,
  ...friendRoutes,
  ...householdRoutes,
  ...inviteRoutes,
  ...moderationRoutes,
  ...readingGroupRoutes,
  ...recommendationRoutes,
  ...viewingGroupRoutes,
];
