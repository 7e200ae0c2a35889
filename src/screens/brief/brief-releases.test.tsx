import { screen } from '@testing-library/react-native';

import { createBrief, createBriefEntry } from '../../../test/support/factories/brief';
import { createPerson } from '../../../test/support/factories/social';
import { findButton, pressButton, pressControl } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { getLocalDate, getLocalInstant } from '../../../test/support/start-time';
import { waitForSync } from '../../../test/support/tracking-screens';

const CHECK_NAME = 'Watched: Night Desk S2 E6';

const app = setUpScreens();

function createEpisodeEntry(dayOffset, episodeNumbers, fields = {}) {
  return createBriefEntry('Night Desk', getLocalDate(dayOffset), {
    itemId: 'night-desk',
    category: 'tv',
    type: 'episode',
    season: 2,
    episodeNumber: episodeNumbers[0],
    episodeCount: episodeNumbers.length,
    episodes: episodeNumbers.map((number) => ({
      id: `e${number}`,
      season: 2,
      number,
      isDone: false,
    })),
    ...fields,
  });
}

function renderBrief(fields) {
  return app.renderScreen('Brief', {
    responses: {
      'GET /brief': createBrief(fields),
      'PUT /items/{id}/episode-marks': null,
      'PUT /items/{id}/mark': null,
    },
  });
}

function findCheck(checked, name = CHECK_NAME) {
  return screen.findByRole('checkbox', { name, checked });
}

describe('today’s episode', () => {
  beforeEach(async () => {
    const fields = { time: '21:00', subtitle: 'Harbour One', coViewers: [createPerson('Sam')] };
    await renderBrief({ recentReleases: [createEpisodeEntry(0, [6], fields)] });
    await findCheck(false);
  });

  it('names its time, network and co-viewers', () => {
    expect(screen.getByText('S2 E6 at 21:00 on Harbour One')).toBeOnTheScreen();
    expect(screen.getByLabelText('With Sam')).toBeOnTheScreen();
  });

  it('stays checked after the mark has synced', async () => {
    await pressControl('checkbox', CHECK_NAME);

    await app.api.waitForRequest('PUT /items/night-desk/episode-marks', { episodeIds: ['e6'] });
    await waitForSync(app);
    expect(await findCheck(true)).toBeOnTheScreen();
  });

  it('is unchecked by an offline Undo of a synced mark', async () => {
    await pressControl('checkbox', CHECK_NAME);
    await app.api.waitForRequest('PUT /items/night-desk/episode-marks');
    await waitForSync(app);
    app.setOnline(false);

    await pressButton('Undo');

    expect(await findCheck(false)).toBeOnTheScreen();
  });

  it('is checked and undone offline', async () => {
    app.setOnline(false);
    await pressControl('checkbox', CHECK_NAME);
    await findCheck(true);

    await pressButton('Undo');

    expect(await findCheck(false)).toBeOnTheScreen();
  });
});

it('marks the episodes of one day one at a time', async () => {
  await renderBrief({ recentReleases: [createEpisodeEntry(0, [6, 7])] });

  await pressControl('checkbox', CHECK_NAME);

  expect(await findCheck(false, 'Watched: Night Desk S2 E7')).toBeOnTheScreen();
  expect(screen.getByText('Seen 1 of 2')).toBeOnTheScreen();
});

it('marks today’s book as read', async () => {
  await renderBrief({ recentReleases: [createBriefEntry('Ember', getLocalDate(0))] });

  await pressControl('checkbox', 'Read: Ember');

  await app.api.waitForRequest('PUT /items/Ember/mark', { isDone: true });
  expect(await findCheck(true, 'Read: Ember')).toBeOnTheScreen();
});

it('shows which earlier releases are done', async () => {
  const book = createBriefEntry('Ember', getLocalDate(-1), { isFinished: true });
  await renderBrief({ recentReleases: [book, createEpisodeEntry(-2, [6])] });

  expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Watched')).not.toBeOnTheScreen();
});

describe('undated titles', () => {
  const fields = {
    upcomingReleases: [createEpisodeEntry(3, [6])],
    laterReleases: [createBriefEntry('Frost', null), createBriefEntry('Modular', null)],
  };

  it('are listed once their group is opened', async () => {
    await renderBrief(fields);
    await findButton(/2 titles/);
    expect(screen.queryByText('Frost')).not.toBeOnTheScreen();

    await pressButton(/2 titles/);

    expect(await screen.findByText('Frost')).toBeOnTheScreen();
  });

  it('are counted without loading their later pages', async () => {
    const totalCounts = { recentReleases: 0, upcomingReleases: 1, laterReleases: 70 };
    await renderBrief({ ...fields, totalCounts, nextOffset: 2 });

    await findButton(/70 titles/);

    expect(app.requests.lines.filter((line) => line.startsWith('GET /brief'))).toHaveLength(1);
  });
});

it('names an event’s performer, place and coming sale', async () => {
  const nextSale = { name: null, startsAt: new Date(getLocalInstant(1, 10)).toISOString() };
  const event = createBriefEntry('Slow Weather Tour', getLocalDate(40), {
    category: 'event',
    type: 'event',
    subtitle: 'Albert Hall, Manchester',
    event: {
      performerName: 'Juniper Vale',
      venueName: 'Albert Hall',
      city: 'Manchester',
      nextSale,
    },
  });

  await renderBrief({ upcomingReleases: [event] });

  expect(await findButton(/Slow Weather Tour/)).toHaveTextContent(
    /Juniper ValeAlbert Hall, ManchesterTickets on sale tomorrow 10:00/,
  );
});

it('asks for a place while a followed creator has live dates', async () => {
  await renderBrief({ isEventLocationMissing: true });

  await pressButton('Add a place');

  expect(await screen.findByText('Use my location')).toBeOnTheScreen();
});
