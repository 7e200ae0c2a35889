import { runInThisContext } from 'node:vm';

import { refreshDeviceTimeZone } from '@/lib/time-zone';

import { createBriefEntry } from '../../../test/support/factories/brief';
import {
  createEpisodeEntry,
  createTimeline,
  LATER_MOVIE,
  TODAY_EPISODE,
} from '../../../test/support/factories/widgets';
import { getCurrentContent } from './timeline';

// Jest gives tests a copy of process.env, and only the original changes the time zone.
const { env: environment } = runInThisContext('process');
const initialTimeZone = environment.TZ;

function setTimeZone(timeZone) {
  environment.TZ = timeZone;
  refreshDeviceTimeZone();
}

afterEach(() => {
  setTimeZone(initialTimeZone);
});

function getContent(timeline, instant) {
  return getCurrentContent(timeline, Date.parse(instant));
}

function listField(timeline, instant, name) {
  return getContent(timeline, instant).releases.map((release) => release[name]);
}

describe('releases', () => {
  it('marks only today and tomorrow as imminent', () => {
    expect(listField(createTimeline(), '2027-01-08T09:00Z', 'isImminent')).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('advances the labels at local midnight', () => {
    const timeline = createTimeline();

    expect(listField(timeline, '2027-01-08T23:59:59Z', 'dayLabel')).toEqual([
      'Today',
      'Tomorrow',
      '22 Jan',
    ]);
    expect(listField(timeline, '2027-01-09T00:00Z', 'dayLabel')).toEqual(['Today', '22 Jan']);
  });

  it('moves a weekly show to its following episode', () => {
    const nextEpisode = createEpisodeEntry('The Salt Line', '2027-01-15T21:00:00Z', {
      itemId: TODAY_EPISODE.itemId,
      episodeNumber: 7,
    });

    const timeline = createTimeline({ releases: [TODAY_EPISODE, nextEpisode] });

    expect(listField(timeline, '2027-01-08T23:00Z', 'detail')).toEqual(['S2 E6']);
    expect(listField(timeline, '2027-01-09T00:00Z', 'detail')).toEqual(['S2 E7']);
  });

  it('shows a fourth item once the first has passed', () => {
    const releases = ['11', '12', '13', '14'].map((day) => createBriefEntry(day, `2027-01-${day}`));

    const timeline = createTimeline({ releases });

    expect(listField(timeline, '2027-01-11T12:00Z', 'title')).toEqual(['11', '12', '13']);
    expect(listField(timeline, '2027-01-12T12:00Z', 'title')).toEqual(['12', '13', '14']);
  });

  it.each(['2027-01-08T09:00Z', '2027-01-15T09:00Z'])(
    'shows a notice after endDate when built at %s',
    (now) => {
      const timeline = createTimeline({ now, endDate: '2027-01-14' });

      expect(getContent(timeline, '2027-01-15T09:00Z')).toMatchObject({
        releases: [],
        notice: { title: 'Open Morrow' },
      });
    },
  );
});

describe('time zones', () => {
  it('re-dates an episode but not a calendar date after a time zone change', () => {
    setTimeZone('Asia/Tokyo');

    const timeline = createTimeline({ releases: [TODAY_EPISODE, LATER_MOVIE] });

    expect(listField(timeline, '2027-01-08T09:00Z', 'dateLabel')).toEqual([
      'Sat 9 Jan, 06:00',
      'Fri 22 Jan',
    ]);
  });

  it('advances at the midnight of the new time zone', () => {
    setTimeZone('America/New_York');

    expect(createTimeline()[1].startsAt).toBe(Date.parse('2027-01-09T05:00Z'));
  });

  it('follows a daylight saving change', () => {
    const timeline = createTimeline({ now: '2027-03-28T00:00Z', endDate: '2027-03-30' });

    expect(timeline[1].startsAt).toBe(Date.parse('2027-03-28T23:00Z'));
  });
});

describe('countdown', () => {
  it('counts the days to the pinned release', () => {
    const timeline = createTimeline({ pinnedRelease: LATER_MOVIE });

    expect(getContent(timeline, '2027-01-09T00:00Z').countdown).toMatchObject({
      title: 'Perihelion',
      count: { value: '13', unit: 'days' },
    });
  });

  it('has a timer for the last 8 hours', () => {
    const timeline = createTimeline({ pinnedRelease: TODAY_EPISODE });

    expect(getContent(timeline, '2027-01-08T12:59Z').countdown).not.toHaveProperty('timer');
    expect(getContent(timeline, '2027-01-08T13:00Z').countdown.timer.endsAt).toBe(
      Date.parse(TODAY_EPISODE.startsAt),
    );
  });

  it('falls back to the next release once the pinned one starts', () => {
    const timeline = createTimeline({ releases: [LATER_MOVIE], pinnedRelease: TODAY_EPISODE });

    expect(getContent(timeline, '2027-01-08T21:00Z').countdown.title).toBe('Perihelion');
  });
});
