import { onlineManager } from '@tanstack/react-query';

import { createApiClient } from '@/lib/api/api-client';
import { hasErrorCode, isTransientError } from '@/lib/api/api-error';
import { deleteSession } from '@/lib/api/generated';
import { createSerialTask } from '@/lib/offline/serial-task';
import type { AppServices } from '@/services/app-services';

interface TokenRevoker {
  /** Resolves once `sessionToken` is stored for revocation, without waiting for the server. */
  revokeToken(sessionToken: string): Promise<void>;
  dispose(): void;
}

/**
 * Tells the server about each sign-out, if need be after a reconnection or restart. Until then the
 * server counts on this device to show the account's alerts and does not email them.
 */
export function createTokenRevoker(services: AppServices): TokenRevoker {
  const { errorReporter, tokenStore } = services;

  const revokeDiscardedTokens = createSerialTask(async () => {
    for (const sessionToken of await tokenStore.readDiscardedTokens()) {
      try {
        await deleteSession({ client: createApiClient(services, { sessionToken }) });
      } catch (error) {
        if (isTransientError(error) && !hasErrorCode(error, 'unauthenticated')) return;
      }
      const tokens = await tokenStore.readDiscardedTokens();
      await tokenStore.writeDiscardedTokens(tokens.filter((token) => token !== sessionToken));
    }
  });

  function requestRevocation(): void {
    if (onlineManager.isOnline()) revokeDiscardedTokens().catch(errorReporter.reportError);
  }

  requestRevocation();
  return {
    async revokeToken(sessionToken) {
      await tokenStore.writeDiscardedTokens([
        ...(await tokenStore.readDiscardedTokens()),
        sessionToken,
      ]);
      requestRevocation();
    },
    dispose: onlineManager.subscribe(requestRevocation),
  };
}
