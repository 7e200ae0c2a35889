import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { CurrentSessionContext } from '@/hooks/use-session';
import type { Session } from '@/lib/session/session';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  return (
    <CurrentSessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </CurrentSessionContext>
  );
}
