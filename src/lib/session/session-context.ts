import type { QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';

import type { ApiClient } from '@/lib/api/api-client';
import type { AppServices } from '@/services/app-services';

import type { AccountStorage } from './account-storage';

/** What the parts of a session are built from. Only `services` is shared between accounts. */
export interface SessionContext {
  services: AppServices;
  userId: string;
  client: ApiClient;
  queryClient: QueryClient;
  cachePersister: Persister;
  /** Outlives an expired session, and is destroyed at sign-out. */
  storage: AccountStorage;
}
