import { THEME_COLORS } from '@/lib/theme/colors';
import { createNoticeEntry } from '@/lib/widgets/timeline';

import { createWidgetRenderer } from '../../../test/support/ios-widget-runtime';
import {
  createTimeline,
  createTimerTimeline,
  LATER_MOVIE,
  TODAY_EPISODE,
} from '../../../test/support/factories/widgets';
import { findText, listNodes, listTexts } from '../../../test/support/widget-trees';
import { CountdownActivity } from './countdown-activity';
import { HomeScreenWidget } from './home-screen-widget';
import { LockScreenWidget } from './lock-screen-widget';
import { STYLE_PROPS } from './props';

// A layout is source text that reads these exports as globals of the widget runtime.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const LAYOUTS = {
  systemSmall: HomeScreenWidget,
  systemMedium: HomeScreenWidget,
  accessoryInline: LockScreenWidget,
  accessoryCircular: LockScreenWidget,
  accessoryRectangular: LockScreenWidget,
};
const RELEASE_INSTANT = Date.parse(TODAY_EPISODE.startsAt);
const BUNDLE_TIMEOUT_MS = 180_000;

let renderLayout;
beforeAll(() => {
  renderLayout = createWidgetRenderer();
}, BUNDLE_TIMEOUT_MS);

function renderWidget(widgetFamily, [{ content }], colorScheme = 'dark') {
  return renderLayout(
    LAYOUTS[widgetFamily],
    { ...content, ...STYLE_PROPS },
    { widgetFamily, colorScheme },
  );
}

function renderActivity(environment) {
  const [{ content }] = createTimerTimeline();
  return renderLayout(CountdownActivity, { ...content.countdown, ...STYLE_PROPS }, environment);
}

function listProps(tree, name) {
  return listNodes(tree).flatMap((node) => node.props[name] ?? []);
}

function listTimerEnds(tree) {
  return listProps(tree, 'timerInterval').map((interval) => interval.upper);
}

describe('medium widget', () => {
  it('lists three releases that each open their title', () => {
    const rows = listNodes(renderWidget('systemMedium', createTimeline())).filter(
      (node) => node.type === 'LinkView',
    );

    expect(rows.map((row) => [row.props.destination, ...listTexts(row)])).toEqual([
      ['morrow://titles/salt-line', 'The Salt Line', 'S2 E6', 'Today'],
      ['morrow://titles/slow-weather', 'Slow Weather', 'Juniper Vale', 'Tomorrow'],
      ['morrow://titles/perihelion', 'Perihelion', 'In cinemas', '22 Jan'],
    ]);
  });

  it.each(['dark', 'light'])('shows only today and tomorrow in the %s amber', (colorScheme) => {
    const tree = renderWidget('systemMedium', createTimeline(), colorScheme);

    const amberTexts = listTexts(tree).filter((text) =>
      JSON.stringify(findText(tree, text)).includes(THEME_COLORS[colorScheme].amberText),
    );

    expect(amberTexts).toEqual(['Today', 'Tomorrow']);
  });

  it('shows the category’s symbol in place of a missing cover', () => {
    const tree = renderWidget('systemMedium', createTimeline());

    expect(listProps(tree, 'uiImage')).toEqual([TODAY_EPISODE.coverUrl]);
    expect(listProps(tree, 'systemName')).toEqual(['music.note', 'film.fill']);
  });
});

describe('countdown widgets', () => {
  it.each([
    ['systemSmall', ['14', 'days', 'Perihelion', 'Fri 22 Jan']],
    ['accessoryInline', ['In 14 days: Perihelion']],
    ['accessoryCircular', ['14', 'days']],
    ['accessoryRectangular', ['Perihelion', 'In cinemas', 'In 14 days']],
  ])('%s shows and opens the pinned release', (family, expectedTexts) => {
    const tree = renderWidget(family, createTimeline({ pinnedRelease: LATER_MOVIE }));

    expect(listTexts(tree)).toEqual(expectedTexts);
    expect(tree.props.modifiers).toContainEqual({
      $type: 'widgetURL',
      url: 'morrow://titles/perihelion',
    });
  });

  it.each(['systemSmall', 'accessoryCircular', 'accessoryRectangular'])(
    '%s has a timer in the last hours',
    (family) => {
      expect(listTimerEnds(renderWidget(family, createTimerTimeline()))).toEqual([RELEASE_INSTANT]);
    },
  );
});

describe('states', () => {
  const textFamilies = Object.keys(LAYOUTS).filter((family) => family !== 'accessoryCircular');

  it.each(textFamilies)('%s has an empty state', (family) => {
    expect(listTexts(renderWidget(family, createTimeline({ releases: [] })))).toContain(
      'Nothing coming up',
    );
  });

  it.each(textFamilies)('%s has a signed-out state', (family) => {
    expect(listTexts(renderWidget(family, [createNoticeEntry('signedOut', 0)]))).toContain(
      'Sign in to Morrow',
    );
  });

  it('accessoryCircular shows only a symbol without a release', () => {
    const tree = renderWidget('accessoryCircular', createTimeline({ releases: [] }));

    expect([...listTexts(tree), ...listProps(tree, 'systemName')]).toEqual(['sunrise.fill']);
  });

  it.each(Object.keys(LAYOUTS))(
    '%s has the background that WidgetKit requires of a placeholder',
    (widgetFamily) => {
      const tree = renderLayout(LAYOUTS[widgetFamily], {}, { widgetFamily });

      expect(tree.props.modifiers.map((modifier) => modifier.$type)).toContain(
        'containerBackground',
      );
    },
  );
});

describe('Live Activity', () => {
  it.each(['banner', 'compactTrailing', 'expandedTrailing'])('has a timer in %s', (region) => {
    expect(listTimerEnds(renderActivity({})[region])).toEqual([RELEASE_INSTANT]);
  });

  it.each(['banner', 'expandedCenter'])('names the release in %s', (region) => {
    expect(listTexts(renderActivity({})[region])).toEqual([
      'The Salt Line',
      'S2 E6',
      'Fri 8 Jan, 21:00',
    ]);
  });

  it.each(['compactLeading', 'minimal'])('shows the category’s symbol in %s', (region) => {
    expect(listProps(renderActivity({})[region], 'systemName')).toEqual(['tv.fill']);
  });

  it('replaces the timer once the activity is stale', () => {
    const { banner } = renderActivity({ isStale: true });

    expect(listTimerEnds(banner)).toEqual([]);
    expect(listTexts(banner)).toContain('Out now');
  });
});
