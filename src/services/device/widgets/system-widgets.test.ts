import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AppRegistry, Platform } from 'react-native';

import { THEME_COLORS } from '@/lib/theme/colors';
import { createNoticeEntry } from '@/lib/widgets/timeline';

import appJson from '../../../../app.json';
import { setAppState } from '../../../../test/support/device';
import {
  createTimeline,
  createTimerTimeline,
  LATER_MOVIE,
  TODAY_EPISODE,
} from '../../../../test/support/factories/widgets';
import {
  cropImage,
  fileUris,
  liveActivities,
  startActivity,
  timelinesByName,
  treesByName,
} from '../../../../test/support/widget-native-mocks';
import { listNodes, listTexts } from '../../../../test/support/widget-trees';
import { createSystemWidgets } from './system-widgets';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async (_algorithm, text) => encodeURIComponent(text),
}));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../../../test/support/widget-native-mocks').fileSystemMock,
);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('../../../../test/support/widget-native-mocks').imageManipulatorMock,
);
jest.mock(
  'expo-widgets',
  () => jest.requireActual('../../../../test/support/widget-native-mocks').expoWidgetsMock,
);

const SIGNED_OUT_TIMELINE = [createNoticeEntry('signedOut', 0)];
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const getNow = jest.spyOn(Date, 'now');
let widgets;

beforeEach(async () => {
  await AsyncStorage.clear();
  for (const collection of [fileUris, liveActivities, timelinesByName, treesByName])
    collection.clear();
  setAppState('active');
  getNow.mockReturnValue(Date.parse('2027-01-08T09:00Z'));
  Image.loadAsync.mockReset().mockResolvedValue({ width: 1024, height: 576 });
  widgets = createSystemWidgets(AsyncStorage);
});

/** Returns what each widget received from the platform's library, by widget name. */
function getPublishedData() {
  return Object.fromEntries(Platform.OS === 'ios' ? timelinesByName : treesByName);
}

it('updates every widget that app.json declares', async () => {
  const pluginName = Platform.OS === 'ios' ? 'expo-widgets' : 'react-native-android-widget';
  const [, options] = appJson.expo.plugins.find(([name]) => name === pluginName);

  await widgets.setTimeline(createTimeline());

  expect(Object.keys(getPublishedData()).sort()).toEqual(
    options.widgets.map(({ name }) => name).sort(),
  );
});

describe('thumbnails', () => {
  it('downloads a cover once', async () => {
    await widgets.setTimeline(createTimeline());
    await widgets.setTimeline(createTimeline());

    expect(Image.loadAsync.mock.calls.map(([url]) => url)).toEqual([TODAY_EPISODE.coverUrl]);
  });

  it('limits the decoded size of a cover', async () => {
    await widgets.setTimeline(createTimeline());

    expect(Image.loadAsync.mock.lastCall[1]).toEqual({ maxWidth: 512, maxHeight: 512 });
  });

  it('crops a landscape cover to its center', async () => {
    await widgets.setTimeline(createTimeline());

    expect(cropImage).toHaveBeenLastCalledWith({
      originX: 320,
      originY: 0,
      width: 384,
      height: 576,
    });
  });

  it('shows a release whose cover does not load', async () => {
    Image.loadAsync.mockRejectedValue(new Error('404'));

    await widgets.setTimeline(createTimeline());

    expect(JSON.stringify(getPublishedData())).toContain('The Salt Line');
    expect(JSON.stringify(getPublishedData())).not.toMatch(/\.jpg|data:image/);
  });

  it('deletes the files at sign-out', async () => {
    await widgets.setTimeline(createTimeline());
    expect(fileUris.size).toBe(1);

    await widgets.setTimeline(SIGNED_OUT_TIMELINE);

    expect(fileUris.size).toBe(0);
  });

  it('publishes a sign-out while a download is pending', async () => {
    Image.loadAsync.mockReturnValue(new Promise(() => {}));
    void widgets.setTimeline(createTimeline());
    await waitFor(() => expect(Image.loadAsync).toHaveBeenCalled());

    void widgets.setTimeline(SIGNED_OUT_TIMELINE);

    await waitFor(() => expect(JSON.stringify(getPublishedData())).toContain('Sign in to Morrow'));
  });
});

if (Platform.OS === 'ios') {
  it('stores no value that a property list rejects', async () => {
    const values = [];
    await widgets.setTimeline(createTimerTimeline());

    JSON.stringify(getPublishedData(), (_key, value) => values.push(value) && value);

    expect(values).toContainEqual(expect.stringMatching(/^file:\/\/\/app-group\//));
    expect(values.filter((value) => value === null || value === undefined)).toEqual([]);
  });

  describe('Live Activity', () => {
    it('starts once and becomes stale at the release', async () => {
      await widgets.setTimeline(createTimerTimeline());
      await widgets.setTimeline(createTimerTimeline());

      expect([...liveActivities]).toMatchObject([
        { url: 'morrow://titles/salt-line', staleDate: new Date(TODAY_EPISODE.startsAt) },
      ]);
    });

    it('follows a moved time', async () => {
      const startsAt = '2027-01-08T22:00:00Z';
      await widgets.setTimeline(createTimerTimeline());

      await widgets.setTimeline(createTimerTimeline({ ...TODAY_EPISODE, startsAt }));

      expect([...liveActivities]).toMatchObject([
        { props: { timer: { endsAt: Date.parse(startsAt) } } },
      ]);
    });

    it('ends when the countdown is removed', async () => {
      await widgets.setTimeline(createTimerTimeline());

      await widgets.setTimeline(createTimeline());

      expect(liveActivities.size).toBe(0);
    });

    it('waits for the foreground', async () => {
      setAppState('background');
      await widgets.setTimeline(createTimerTimeline());
      expect(liveActivities.size).toBe(0);

      setAppState('active');
      await widgets.setTimeline(createTimerTimeline());

      expect(liveActivities.size).toBe(1);
    });

    it('does not restart after the user dismissed it', async () => {
      await widgets.setTimeline(createTimerTimeline());
      liveActivities.clear();

      await widgets.setTimeline(createTimerTimeline());

      expect(liveActivities.size).toBe(0);
    });

    it('does not reject when Live Activities are disabled', async () => {
      startActivity.mockImplementationOnce(() => {
        throw Object.assign(new Error(), { code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED' });
      });

      await expect(widgets.setTimeline(createTimerTimeline())).resolves.toBeUndefined();
    });
  });
}

if (Platform.OS === 'android') {
  async function runWidgetTask(widgetInfo) {
    const task = registerHeadlessTask.mock.lastCall[1]();
    await task({ widgetAction: 'WIDGET_UPDATE', width: 340, height: 170, ...widgetInfo });
    return treesByName.get(widgetInfo.widgetName).dark;
  }

  function listLinks(tree) {
    return listNodes(tree)
      .filter((node) => node.props.clickAction === 'OPEN_URI')
      .map((node) => [node.props.clickActionData.uri, ...listTexts(node)]);
  }

  describe('widget trees', () => {
    it('lists three releases with a cover or an initial, which each open their title', async () => {
      await widgets.setTimeline(createTimeline());

      expect(listLinks(treesByName.get('UpcomingWidget').dark)).toEqual([
        ['morrow://titles/salt-line', 'The Salt Line', 'S2 E6', 'Today'],
        ['morrow://titles/slow-weather', 'S', 'Slow Weather', 'Juniper Vale', 'Tomorrow'],
        ['morrow://titles/perihelion', 'P', 'Perihelion', 'In cinemas', '22 Jan'],
      ]);
    });

    it.each(['dark', 'light'])('shows only today and tomorrow in the %s amber', async (theme) => {
      await widgets.setTimeline(createTimeline());

      const amberNodes = listNodes(treesByName.get('UpcomingWidget')[theme]).filter(
        (node) => node.props.color === THEME_COLORS[theme].amberText,
      );
      expect(amberNodes.flatMap(listTexts)).toEqual(['Today', 'Tomorrow']);
    });

    it('counts the days to the pinned release after midnight, from storage', async () => {
      await widgets.setTimeline(createTimeline({ pinnedRelease: LATER_MOVIE }));
      createSystemWidgets(AsyncStorage);
      getNow.mockReturnValue(Date.parse('2027-01-09T00:10Z'));

      expect(listLinks(await runWidgetTask({ widgetName: 'CountdownWidget' }))).toEqual([
        ['morrow://titles/perihelion', 'P', '13', 'days', 'Perihelion', 'Fri 22 Jan'],
      ]);
    });

    it('drops the row that does not fit the minimum height', async () => {
      await widgets.setTimeline(createTimeline());

      expect(
        listLinks(await runWidgetTask({ widgetName: 'UpcomingWidget', height: 110 })),
      ).toHaveLength(2);
    });

    it.each(['CountdownWidget', 'UpcomingWidget'])('%s has an empty state', async (widgetName) => {
      await widgets.setTimeline(createTimeline({ releases: [] }));

      expect(listTexts(treesByName.get(widgetName).dark)).toContain('Nothing coming up');
    });

    it.each(['CountdownWidget', 'UpcomingWidget'])(
      '%s asks to sign in before the first launch',
      async (widgetName) => {
        expect(listTexts(await runWidgetTask({ widgetName }))).toContain('Sign in to Morrow');
      },
    );
  });
}
