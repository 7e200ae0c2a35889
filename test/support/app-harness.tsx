import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/app';
import type { UserUpdate } from '@/lib/api/generated';
import { type AppRuntime, createAppRuntime } from '@/lib/runtime/app-runtime';
import type { AppServices } from '@/services/app-services';

import { DevServerClient } from '../../dev/dev-server-client';
import { FakeServices } from '../../dev/fakes/fake-services';
import { createAccount, signInAccount, TEST_LOCALE } from './accounts';
import { RequestInterceptor } from './request-interceptor';
import { startServerProcess } from './server-process';
import { START_INSTANT } from './start-time';

/** One phone that runs the whole `<App>` against a real server. Each test gets a fresh install. */
class AppHarness {
  readonly requests = new RequestInterceptor();
  serverUrl: string;
  devServer: DevServerClient;
  /** Replace a service before `launch` to test another implementation of it. */
  services: AppServices & FakeServices;
  runtime: AppRuntime | null = null;
  private unmount: (() => void) | null = null;
  private isClockChanged = false;
  private installCount = 0;
  private readonly createdAt = Date.now();

  createAccount(update?: UserUpdate) {
    return createAccount(this.serverUrl, update);
  }

  /** Returns an API session of a sample account, or of any other address, beside the app's own. */
  getAccount(email: string) {
    return signInAccount(this.serverUrl, email);
  }

  /** Starts the process without a screen, as a notification action or background task does. */
  async launchHeadless() {
    this.runtime ??= createAppRuntime(this.services);
    await this.runtime.sessionManager.getSession();
    return this.runtime;
  }

  /** Starts the app with whatever its storage holds. */
  async launch() {
    const runtime = await this.launchHeadless();
    this.unmount = render(<App runtime={runtime} />).unmount;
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

  /** Ends the process. Storage, the services and the connection state stay as they are. */
  terminate() {
    this.unmount?.();
    this.unmount = null;
    this.runtime?.dispose();
    this.runtime = null;
  }

  async restart() {
    this.terminate();
    await this.launch();
  }

  /** Opens `url` in the running app, or makes it the launch URL of the next start. */
  openLink(url: string) {
    act(() => this.services.incomingLinks.openUrl(url));
  }

  setOnline(isOnline: boolean) {
    act(() => this.services.connectivity.setOnline(isOnline));
  }

  /** Sets both clocks until the end of the test. The server runs its due jobs first. */
  async setClock(now: string | number | Date) {
    const instant = new Date(now).getTime();
    this.isClockChanged = true;
    await this.devServer.setNow(instant);
    act(() => this.services.clock.setNow(instant));
  }

  async install() {
    const installNumber = ++this.installCount;
    await AsyncStorage.clear();
    // Time keeps running across tests, because an earlier write would lose to a stored one.
    const now = START_INSTANT + (Date.now() - this.createdAt);
    if (this.isClockChanged) await this.devServer.setNow(now);
    this.isClockChanged = false;
    this.requests.reset();

    const fakes = new FakeServices();
    fakes.clock.setNow(now);
    this.services = {
      ...fakes,
      serverUrl: this.serverUrl,
      appVersion: '1.0.0',
      browser: { openUrl: jest.fn().mockResolvedValue(undefined) },
      deviceLocale: { getLocale: jest.fn(() => TEST_LOCALE) },
      errorReporter: { reportError: jest.fn(console.error), setUserId: jest.fn() },
      httpAdapter: fakes.connectivity.wrapAdapter(this.requests.adapter),
      storage: {
        ...AsyncStorage,
        // A response that arrives after its test has ended must not write into the next install.
        setItem: async (key, value) => {
          if (installNumber === this.installCount) await AsyncStorage.setItem(key, value);
        },
      },
    };
  }
}

/** Call once at the top of a test file. Its tests share one server and one database. */
export function setUpApp(serverEnvironment: Record<string, string> = {}) {
  const app = new AppHarness();
  let server;

  beforeAll(async () => {
    server = await startServerProcess(serverEnvironment);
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
