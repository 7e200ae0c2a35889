import { createContext, use } from 'react';

import type { ApiClient } from '@/lib/api/api-client';
import type { Session } from '@/lib/session/session';

export const CurrentSessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(CurrentSessionContext);
  if (!session) throw new Error('useSession was called outside CurrentSessionContext');
  return session;
}

export function useApiClient(): ApiClient {
  return useSession().client;
}
