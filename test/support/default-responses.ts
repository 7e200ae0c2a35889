import { randomUUID } from 'node:crypto';

import type { CurrentUser } from '@/lib/api/generated';
import { applyUserUpdate } from '@/lib/session/user-store';

import type { Responses } from './api-stub';
import { createSubscription } from './factories/accounts';
import { createBrief, createWidgetSchedule } from './factories/brief';
import { createEventLocations } from './factories/catalog';
import { createReadingOverview } from './factories/groups';
import { createCatalogChangePage, createMyListPage, createSuggestions } from './factories/lists';
import {
  createFeedPage,
  createInvitePreview,
  createItemFriends,
  createPerson,
} from './factories/social';
import { createUpNextPage } from './factories/up-next';

/** Returns the responses that a session needs, and each list of an account without data. */
export function createDefaultResponses(user: CurrentUser): Responses {
  return {
    'POST /auth/sessions': () => ({ sessionToken: randomUUID(), user }),
    'DELETE /auth/sessions/current': null,
    'POST /mutations/{id}/undo': null,
    'GET /me': user,
    'PATCH /me': ({ body }) => Object.assign(user, applyUserUpdate(user, body)),
    'PUT /devices/{pushToken}': null,

    'GET /alerts': { alerts: [] },
    'GET /auth/invite-preview': createInvitePreview(createPerson('Priya')),
    'GET /blocks': { blockedUsers: [] },
    'GET /brief': () => createBrief({ followCount: user.followCount }),
    'GET /calendar/events': { events: [] },
    'GET /calendar/months/{month}': ({ params }) => ({ month: params.month, releases: [] }),
    'GET /calendar/subscriptions/current': { id: null },
    'GET /catalog-changes': createCatalogChangePage([]),
    'GET /countdown': { release: null },
    'GET /credits': { credits: [] },
    'GET /event-locations': createEventLocations([]),
    'GET /feed': createFeedPage([]),
    'GET /feed/unseen-count': { unseenCount: 0 },
    'GET /finished-follows': { items: [] },
    'GET /friends': { friends: [] },
    'GET /household': { household: null },
    'GET /household/backlogs': { backlogs: [] },
    'GET /invites': { invites: [] },
    'GET /items/{id}/completion-date': { date: null },
    'GET /items/{id}/episode-details': { episodes: [] },
    'GET /items/{id}/friends': createItemFriends(),
    'GET /items/{id}/viewing-group/earlier-marks': { coViewers: [], episodeIds: [] },
    'GET /my-list': createMyListPage([]),
    'GET /popular-items': { items: [] },
    'GET /reading-groups': createReadingOverview(),
    'GET /share-link': { shareLink: null },
    'GET /subscription': createSubscription(),
    'GET /suggestions': createSuggestions(),
    'GET /up-next': createUpNextPage([]),
    'GET /up-next/snapshot': { candidates: [] },
    'GET /watch-prompts': { watchPrompts: [] },
    'GET /widget-schedule': createWidgetSchedule([]),
  };
}
