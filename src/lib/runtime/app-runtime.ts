import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createPushActionListener } from '@/lib/alerts/push-actions';
import { type ApiClient, createApiClient } from '@/lib/api/api-client';
import { createIdempotentAdapter } from '@/lib/api/idempotency';
import { createSessionManager, type SessionManager } from '@/lib/session/session-manager';
import { refreshDeviceTimeZone } from '@/lib/time-zone';
import { clearWidgetsWhenSignedOut } from '@/lib/widgets/signed-out-widgets';
import type { AppServices } from '@/services/app-services';

import { runBackgroundSync } from './background-sync';
import { createLinkInbox, type LinkInbox } from './link-inbox';

/** The app without its screens. An entry point creates one, for `<App>` and headless handlers. */
export interface AppRuntime {
  services: AppServices;
  /** For the requests that need no session. */
  publicClient: ApiClient;
  sessionManager: SessionManager;
  linkInbox: LinkInbox;
  dispose(): void;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  onlineManager.setEventListener((setOnline) => services.connectivity.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      refreshDeviceTimeZone();
      setFocused(state === 'active');
    });
    return () => subscription.remove();
  });

  const httpAdapter = createIdempotentAdapter(services.httpAdapter);
  const publicClient = createApiClient({ ...services, httpAdapter });
  const sessionManager = createSessionManager(services, publicClient);
  const linkInbox = createLinkInbox(services, sessionManager);
  const unsubscribeFromActions = services.pushGateway.onAction(
    createPushActionListener(sessionManager, linkInbox),
  );
  const unsubscribeFromTask = services.backgroundTask.subscribe(() =>
    runBackgroundSync(sessionManager),
  );
  const stopClearingWidgets = clearWidgetsWhenSignedOut(services, sessionManager);
  return {
    services,
    publicClient,
    sessionManager,
    linkInbox,
    dispose() {
      sessionManager.dispose();
      linkInbox.dispose();
      unsubscribeFromActions();
      unsubscribeFromTask();
      stopClearingWidgets();
    },
  };
}
