import type { CurrentUser } from '@/lib/api/generated';
import type { RootStackParamList, TabParamList } from '@/navigation/types';

import { ApiStub, type Responses } from './api-stub';
import { createDefaultResponses } from './default-responses';
import { createUser } from './factories/accounts';
import { START_INSTANT } from './start-time';
import { TestPhone } from './test-phone';

const TOGETHER_SECTIONS = {
  Household: 'household',
  Friends: 'friends',
  Feed: 'feed',
  ReadingGroups: 'reading',
};

type ScreenName = keyof RootStackParamList | keyof TabParamList | keyof typeof TOGETHER_SECTIONS;

interface ScreenOptions {
  params?: object;
  user?: Partial<CurrentUser>;
  responses?: Responses;
}

const TAB_NAMES = ['Brief', 'UpNext', 'Suggestions', 'CatalogChanges', 'Together'];

let mockInitialState;

jest.mock('@react-navigation/native', () => {
  const library = jest.requireActual('@react-navigation/native');
  return {
    ...library,
    NavigationContainer: (props) => (
      <library.NavigationContainer {...props} initialState={mockInitialState} />
    ),
  };
});

/** A phone whose requests get canned responses. */
class ScreenHarness extends TestPhone {
  serverUrl = 'https://morrow.test';
  api: ApiStub;
  /** The account as the API returns it. `PATCH /me` updates it. */
  user: CurrentUser;

  /** Signs in and mounts only the screen `name`. Its buttons open the app's real other screens. */
  async renderScreen(name: ScreenName, { params, user = {}, responses = {} }: ScreenOptions = {}) {
    const section = TOGETHER_SECTIONS[name];
    const route = section ? { name: 'Together', params: { section } } : { name, params };
    const state = { routes: [route] };
    mockInitialState = TAB_NAMES.includes(route.name)
      ? { routes: [{ name: 'Tabs', state }] }
      : state;
    this.updateUser(user);
    this.api.setResponses(responses);
    await this.signIn();
    await this.launch();
  }

  /** Opens a session for `user` without a screen. */
  async signIn() {
    const { sessionManager } = await this.launchHeadless();
    await sessionManager.signIn('sign-in-token');
  }

  /** Changes the account as another device would, and returns it. */
  updateUser(fields: Partial<CurrentUser>) {
    return Object.assign(this.user, fields);
  }

  async install() {
    this.user = createUser();
    this.api = new ApiStub();
    this.api.setResponses(createDefaultResponses(this.user));
    await this.reset(START_INSTANT, this.api.adapter);
  }
}

/** Call once at the top of a test file. A test fails if one of its requests has no response. */
export function setUpScreens() {
  const app = new ScreenHarness();

  beforeEach(async () => {
    await app.install();
  });
  afterEach(() => {
    app.terminate();
    mockInitialState = undefined;
    const lines = [...new Set(app.api.unansweredLines)];
    if (lines.length > 0) throw new Error(`No response is set for ${lines.join(', ')}`);
  });
  return app;
}
