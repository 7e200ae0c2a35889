import { createStore } from 'zustand';

import type { ThemeName } from '@/lib/api/generated';
import type { AppRuntime } from '@/lib/runtime/app-runtime';
import { updatePreferences } from '@/lib/session/user-store';

import { DevServerClient } from './dev-server-client';
import type { FakeServices } from './fakes/fake-services';

const MAX_CLOCK_DRIFT_MS = 5000;

/** What the dev menu and the browser tests can do to the running app. */
export class DevControls {
  readonly runtime: AppRuntime;
  readonly fakes: FakeServices;
  readonly devServer: DevServerClient;
  readonly menuStore = createStore(() => ({ isOpen: false, hasButton: true }));

  constructor(runtime: AppRuntime, fakes: FakeServices) {
    this.runtime = runtime;
    this.fakes = fakes;
    this.devServer = new DevServerClient(runtime.services.serverUrl);
    fakes.pushGateway.store.subscribe((state, previousState) => {
      if (state.isPermissionDenied !== previousState.isPermissionDenied)
        void fakes.backgroundTask.runTask();
    });
  }

  async signIn(email: string): Promise<void> {
    const token = await this.devServer.createSignInToken(email);
    this.runtime.linkInbox.dismissSignInLink();
    await this.runtime.sessionManager.signIn(token);
  }

  /** Sets the app's clock to the server's, and refetches what depends on it. */
  async synchronizeClock(): Promise<void> {
    this.fakes.pushGateway.deliverDuePushes();
    const now = await this.devServer.getNow();
    if (Math.abs(now - this.fakes.clock.getNow()) < MAX_CLOCK_DRIFT_MS) return;
    this.fakes.clock.setNow(now);
    const session = await this.runtime.sessionManager.getSession();
    await session?.alertSync.synchronize();
    await session?.queryClient.invalidateQueries();
  }

  async setNow(now: number): Promise<void> {
    await this.devServer.setNow(now);
    await this.synchronizeClock();
  }

  async setTheme(theme: ThemeName): Promise<void> {
    const session = await this.runtime.sessionManager.getSession();
    if (session) updatePreferences(session.userStore, { theme });
  }

  setMenuOpen(isOpen: boolean): void {
    this.menuStore.setState({ isOpen });
  }

  hideMenuButton(): void {
    this.menuStore.setState({ hasButton: false });
  }
}
