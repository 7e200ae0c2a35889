import { addDays, getZonedInstant } from '../../src/lib/time.js';
import type { ProviderEpisode } from '../../src/providers/entries.js';
import {
  createSlug,
  findImageUrl,
  SAMPLE_TIME_ZONE,
  type SampleOptions,
} from './sample-builder.js';
import type { SampleShow } from './sample-shows.js';

const STILL_NUMBERS = [1, 2, 3, 4];
const SUMMARIES = [
  'A stranger arrives with a question that nobody wants to answer, and an old promise is called in.',
  'A plan that looked simple on paper comes apart before noon. Someone has been keeping a second set of notes.',
  'Two rivals are forced to share a long night, and each learns something that the other meant to hide.',
  'A small mistake from years ago finds its way home. The others must decide how much they saw.',
  'With time running out, an unlikely ally makes an offer that comes with one condition.',
];

export function createSampleEpisodes(options: SampleOptions, show: SampleShow): ProviderEpisode[] {
  const stillUrls = STILL_NUMBERS.map((number) =>
    findImageUrl(options, `stills/${createSlug(show.title)}-${number}.jpg`),
  );
  const minRuntimeMinutes = show.genre === 'Comedy' ? 24 : 48;

  const createEpisode = (
    season: number,
    number: number | null,
    title: string,
    dayOffset: number,
  ): ProviderEpisode => {
    const airDate = addDays(options.today, dayOffset);
    const variantIndex = season + (number ?? 0);
    return {
      providerId: `${season}-${number ?? 'special'}`,
      season,
      number,
      title,
      airDate,
      airsAt: show.airHour ? getZonedInstant(airDate, show.airHour, SAMPLE_TIME_ZONE) : null,
      stillUrl: stillUrls[variantIndex % stillUrls.length],
      runtimeMinutes: minRuntimeMinutes + ((variantIndex * 3) % 8),
      summary: SUMMARIES[variantIndex % SUMMARIES.length],
    };
  };

  const intervalDays = show.isFullSeasonDrop ? 0 : 7;
  const episodes = show.seasons.flatMap(([dayOffset, titles], seasonIndex) =>
    titles
      .split('|')
      .map((title, index) =>
        createEpisode(seasonIndex + 1, index + 1, title, dayOffset + index * intervalDays),
      ),
  );
  if (show.special) {
    episodes.push(createEpisode(1, null, show.special.title, show.special.dayOffset));
  }
  return episodes;
}
