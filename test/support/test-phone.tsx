import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';

import { App } from '@/app';
import { type AppRuntime, createAppRuntime } from '@/lib/runtime/app-runtime';
import type { AppServices } from '@/services/app-services';
import { nativeTheme } from '@/services/device/native-theme';

import { FakeServices } from '../../dev/fakes/fake-services';
import { TEST_LOCALE } from './accounts';
import { RequestInterceptor } from './request-interceptor';

/** React captures a stack for each element in development, at a cost for every frame. */
const RENDER_STACK_TRACE_LIMIT = Number(process.env.STACK_TRACE_LIMIT ?? 3);

/** A phone that runs the app on the dev fakes. Screen tests and journeys extend it. */
export class TestPhone {
  readonly requests = new RequestInterceptor();
  serverUrl: string;
  /** Replace a service before the launch to test another implementation of it. */
  services: AppServices & FakeServices;
  runtime: AppRuntime | null = null;
  private unmount: (() => void) | null = null;
  private installCount = 0;

  /** Starts the process without a screen, as a notification action or background task does. */
  async launchHeadless() {
    this.runtime ??= createAppRuntime(this.services);
    await this.runtime.sessionManager.getSession();
    return this.runtime;
  }

  /** Starts the app with whatever its storage holds. */
  async launch() {
    const runtime = await this.launchHeadless();
    Error.stackTraceLimit = RENDER_STACK_TRACE_LIMIT;
    this.unmount = render(<App runtime={runtime} />).unmount;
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

  /** Sets the phone's clock until the end of the test. */
  async setClock(now: string | number | Date) {
    act(() => this.services.clock.setNow(new Date(now).getTime()));
  }

  /** Empties the storage and replaces the services. `serverAdapter` answers the requests. */
  protected async reset(now: number, serverAdapter: AxiosAdapter) {
    const installNumber = ++this.installCount;
    await AsyncStorage.clear();
    this.requests.reset();

    const fakes = new FakeServices();
    fakes.clock.setNow(now);
    this.services = {
      ...fakes,
      serverUrl: this.serverUrl,
      appVersion: '1.0.0',
      browser: {
        openUrl: jest.fn().mockResolvedValue(undefined),
        openExternalUrl: jest.fn().mockResolvedValue(undefined),
      },
      deviceLocale: { getLocale: jest.fn(() => TEST_LOCALE) },
      errorReporter: { reportError: jest.fn(console.error), setUserId: jest.fn() },
      httpAdapter: fakes.connectivity.wrapAdapter(this.requests.wrapAdapter(serverAdapter)),
      SheetTextInput: BottomSheetTextInput,
      systemTheme: nativeTheme,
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
