import { screen } from '@testing-library/react-native';
import { getAdapter } from 'axios';

import type { UserUpdate } from '@/lib/api/generated';

import { DevServerClient } from '../../dev/dev-server-client';
import { createAccount, signInAccount } from './accounts';
import { startServerProcess } from './server-process';
import { START_INSTANT } from './start-time';
import { TestPhone } from './test-phone';

/** A phone that runs the app against a real server. */
class AppHarness extends TestPhone {
  devServer: DevServerClient;
  /** The system time at which the server's clock showed `START_INSTANT`. */
  serverStartedAt: number;
  private isClockChanged = false;

  createAccount(update?: UserUpdate) {
    return createAccount(this.serverUrl, update);
  }

  /** Returns an API session of a sample account, or of any other address, beside the app's own. */
  getAccount(email: string) {
    return signInAccount(this.serverUrl, email);
  }

  /** Starts the app on My Brief as `email`, or as a new account, and returns that account. */
  async launchSignedIn(email?: string) {
    const account = await (email ? this.getAccount(email) : this.createAccount());
    const token = await this.devServer.createSignInToken(account.email);
    const { sessionManager } = await this.launchHeadless();
    await sessionManager.signIn(token);
    await this.launch();
    await screen.findAllByText('My Brief', { includeHiddenElements: true });
    return account;
  }

  /** Sets both clocks until the end of the test. The server runs its due jobs first. */
  async setClock(now: string | number | Date) {
    this.isClockChanged = true;
    await this.devServer.setNow(new Date(now).getTime());
    await super.setClock(now);
  }

  async install() {
    // Time keeps running across tests, because an earlier write would lose to a stored one.
    const now = START_INSTANT + (Date.now() - this.serverStartedAt);
    if (this.isClockChanged) await this.devServer.setNow(now);
    this.isClockChanged = false;
    await this.reset(now, getAdapter('http'));
  }
}

/** Call once at the top of a test file. Its tests share one server and one database. */
export function setUpApp(serverEnvironment: Record<string, string> = {}) {
  const app = new AppHarness();
  let server;

  beforeAll(async () => {
    server = await startServerProcess(serverEnvironment);
    app.serverStartedAt = Date.now();
    app.serverUrl = server.url;
    app.devServer = new DevServerClient(server.url);
  });
  beforeEach(async () => {
    await app.install();
  });
  afterEach(() => app.terminate());
  afterAll(() => server?.stop());
  return app;
}
